import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeekStatistics } from '@/api/generated';
import { BarChart, Card, SectionHeader } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { sumBy } from '@/lib/arrays';

/** `weeks` has one item per week, oldest first, and ends with the current week. */
export function MatTimeCard({ weeks }: { weeks: WeekStatistics[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const total = [
    formatter.formatDuration(sumBy(weeks, (week) => week.durationMin)),
    t('training.sessionCount', { count: sumBy(weeks, (week) => week.sessionCount) }),
  ].join(' · ');
  const firstWeek = weeks[0];
  const currentWeek = weeks.at(-1);

  return (
    <Card>
      <SectionHeader title={t('progress.matTime')} detail={total} />
      {firstWeek && currentWeek && (
        <BarChart
          bars={weeks.map((week) => ({
            value: week.durationMin,
            accessibilityLabel: t('progress.weekMatTime', {
              date: formatter.formatDate(week.weekStart, 'monthDayLong'),
              duration: formatter.formatDuration(week.durationMin),
            }),
          }))}
          startLabel={formatter.formatDate(firstWeek.weekStart, 'monthDayYear')}
          endLabel={`${t('format.thisWeek')} · ${formatter.formatDuration(currentWeek.durationMin)}`}
        />
      )}
    </Card>
  );
}
