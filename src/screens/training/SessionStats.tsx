import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { StatRow } from '@/components/ui';
import type { TrainingLog } from '@/outbox/logPreview';

export function SessionStats({ log }: { log: TrainingLog }): ReactNode {
  const { t } = useTranslation();
  return (
    <StatRow
      stats={[
        { value: log.durationMin, label: t('training.minuteLabel', { count: log.durationMin }) },
        { value: log.rolls.length, label: t('training.rollLabel', { count: log.rolls.length }) },
        { value: log.games.length, label: t('games.countLabel', { count: log.games.length }) },
      ]}
    />
  );
}
