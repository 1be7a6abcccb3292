import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { SummaryResponse } from '@/api/generated';
import { BarChart, Card, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { sumBy } from '@/lib/arrays';

const MIN_BAR_COUNT = 4;
const MAX_BAR_COUNT = 14;

/** Charts the session counts of the latest `summaries`, which are newest first. */
export function SessionTrendCard({ summaries }: { summaries: SummaryResponse[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const periods = summaries
    .slice(0, MAX_BAR_COUNT)
    .reverse()
    .map(({ periodStart, sessionCount }) => ({
      date: formatter.formatDate(periodStart, 'monthDay'),
      sessionCount,
    }));
  const firstPeriod = periods[0];
  const lastPeriod = periods.at(-1);
  if (!firstPeriod || !lastPeriod || periods.length < MIN_BAR_COUNT) {
    return null;
  }
  const totalCount = sumBy(periods, (period) => period.sessionCount);
  return (
    <Card>
      <SectionHeader
        title={t('summaries.trend')}
        detail={t('training.sessionCount', { count: totalCount })}
      />
      <BarChart
        bars={periods.map(({ date, sessionCount }) => ({
          value: sessionCount,
          accessibilityLabel: `${date}, ${t('training.sessionCount', { count: sessionCount })}`,
        }))}
        startLabel={firstPeriod.date}
        endLabel={lastPeriod.date}
      />
    </Card>
  );
}
