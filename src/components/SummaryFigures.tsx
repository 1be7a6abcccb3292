import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '@/api/generated';
import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';

import { StatRow, Text } from './ui';

export function useSummaryTitle({ period, periodStart }: SummaryResponse): string {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  return period === 'week'
    ? t('focus.weekOf', { date: formatter.formatDate(periodStart, 'monthDay') })
    : formatter.formatRelativeDate(periodStart, today);
}

/** The main figures of a summary and its sentence, for use inside a Card. */
export function SummaryFigures({ summary }: { summary: SummaryResponse }): ReactNode {
  const { sessionCount, rollCount, checkInCount, participantCount, durationMin, topStruggle } =
    summary;
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (sessionCount === 0) {
    return <Text color="muted">{t('summaries.noSessions')}</Text>;
  }
  const sentences = [
    t('summaries.matTime', {
      count: participantCount,
      duration: formatter.formatDuration(durationMin),
    }),
    topStruggle &&
      t('summaries.topStruggle', {
        system: t(`systems.${topStruggle.system}`),
        count: topStruggle.studentCount,
      }),
  ];
  return (
    <>
      <StatRow
        stats={[
          {
            value: formatter.formatNumber(sessionCount),
            label: t('training.sessionLabel', { count: sessionCount }),
          },
          {
            value: formatter.formatNumber(rollCount),
            label: t('training.rollLabel', { count: rollCount }),
          },
          {
            value: formatter.formatNumber(checkInCount),
            label: t('summaries.checkInLabel', { count: checkInCount }),
            color: 'xp',
          },
        ]}
      />
      <Text variant="secondary">{sentences.filter(Boolean).join('\n')}</Text>
    </>
  );
}
