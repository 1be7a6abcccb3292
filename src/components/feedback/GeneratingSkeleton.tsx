import type { ReactNode } from 'react';

import { Skeleton, SkeletonBlock } from '@/components/ui';

export function GeneratingSkeleton(): ReactNode {
  return (
    <Skeleton>
      <SkeletonBlock />
      <SkeletonBlock width="85%" />
      <SkeletonBlock width="55%" />
    </Skeleton>
  );
}
