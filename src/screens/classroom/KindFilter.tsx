import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { VideoKind } from '@/api/generated';
import { Chip, ChipGroup } from '@/components/ui';

interface KindFilterProps {
  value: VideoKind | undefined;
  onChange: (kind: VideoKind | undefined) => void;
}

export function KindFilter({ value, onChange }: KindFilterProps): ReactNode {
  const { t } = useTranslation();
  return (
    <ChipGroup scrollable>
      {[undefined, ...Object.values(VideoKind)].map((kind) => (
        <Chip
          key={kind ?? 'all'}
          role="radio"
          label={t(`classroom.kindFilters.${kind ?? 'all'}`)}
          isSelected={kind === value}
          onPress={() => onChange(kind)}
        />
      ))}
    </ChipGroup>
  );
}
