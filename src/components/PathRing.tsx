import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressRing, Text } from './ui';

const SIZES = {
  small: { diameter: 52, strokeWidth: 5, variant: 'tabStrong' },
  large: { diameter: 76, strokeWidth: 8, variant: 'bodyStrong' },
} as const;

interface PathRingProps {
  completedStepCount: number;
  stepCount: number;
  size: keyof typeof SIZES;
}

export function PathRing({ size, ...counts }: PathRingProps): ReactNode {
  const { t } = useTranslation();
  const { diameter, strokeWidth, variant } = SIZES[size];
  return (
    <ProgressRing
      fraction={counts.completedStepCount / counts.stepCount}
      size={diameter}
      strokeWidth={strokeWidth}
    >
      <Text variant={variant} maxFontSizeMultiplier={1.1} aria-label={t('paths.progress', counts)}>
        {t('paths.fraction', counts)}
      </Text>
    </ProgressRing>
  );
}
