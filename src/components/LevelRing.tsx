import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { calculateLevel, calculateLevelFraction } from '@/lib/trainingRules';

import { Column, ProgressRing, Text } from './ui';

export function LevelRing({ xp }: { xp: number }): ReactNode {
  const { t } = useTranslation();
  return (
    <ProgressRing size={98} fraction={calculateLevelFraction(xp)}>
      <Column accessible align="center">
        <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
          {t('progress.level')}
        </Text>
        <Text variant="title" maxFontSizeMultiplier={1.2}>
          {calculateLevel(xp)}
        </Text>
      </Column>
    </ProgressRing>
  );
}
