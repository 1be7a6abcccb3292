import type { ReactNode } from 'react';

import type { PathSummary } from '@/api/generated';
import { PathRing } from '@/components/PathRing';
import { Cover } from '@/components/ui';
import { deriveHue } from '@/lib/hue';

interface PathCoverProps {
  path: Pick<PathSummary, 'title' | 'system' | 'stepCount' | 'completedStepCount'>;
  label: string;
  compact?: boolean;
}

export function PathCover({ path, label, compact }: PathCoverProps): ReactNode {
  return (
    <Cover
      hue={deriveHue(path.system)}
      label={label}
      title={path.title}
      compact={compact}
      accessory={
        <PathRing
          size={compact ? 'small' : 'large'}
          completedStepCount={path.completedStepCount}
          stepCount={path.stepCount}
        />
      }
    />
  );
}
