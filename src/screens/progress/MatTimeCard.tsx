import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { WeekStatistics } from '@/api/generated';
import { Card, GradientFill, Row, SectionHeader, Text } from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { sumBy } from '@/lib/arrays';
import { colors, radii } from '@/theme';

const CHART_HEIGHT = 96;
const TOTAL_GAP_WIDTH = 80;

/** `weeks` has one item per week, oldest first, and ends with the current week. */
export function MatTimeCard({ weeks }: { weeks: WeekStatistics[] }): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const longestDuration = Math.max(1, ...weeks.map((week) => week.durationMin));
  const total = [
    formatter.formatDuration(sumBy(weeks, (week) => week.durationMin)),
    t('training.sessionCount', { count: sumBy(weeks, (week) => week.sessionCount) }),
  ].join(' · ');
  const firstWeek = weeks[0];
  const currentWeek = weeks.at(-1);

  return (
    <Card>
      <SectionHeader title={t('progress.matTime')} detail={total} />
      <Row align="flex-end" style={{ height: CHART_HEIGHT, gap: TOTAL_GAP_WIDTH / weeks.length }}>
        {weeks.map((week) => (
          <View
            key={week.weekStart}
            accessible
            role="img"
            aria-label={t('progress.weekMatTime', {
              date: formatter.formatDate(week.weekStart, 'monthDayLong'),
              duration: formatter.formatDuration(week.durationMin),
            })}
            style={[styles.bar, { height: (week.durationMin / longestDuration) * CHART_HEIGHT }]}
          >
            {week.durationMin > 0 && (
              <GradientFill
                name={week === currentWeek ? 'chartBarActive' : 'chartBar'}
                radius={radii.bar}
              />
            )}
          </View>
        ))}
      </Row>
      {firstWeek && currentWeek && (
        <Row justify="space-between">
          <Text variant="secondary" color="muted">
            {formatter.formatDate(firstWeek.weekStart, 'monthDayYear')}
          </Text>
          <Text
            variant="secondary"
            color="muted"
            align="right"
          >{`${t('format.thisWeek')} · ${formatter.formatDuration(currentWeek.durationMin)}`}</Text>
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1, minHeight: 4, borderRadius: radii.bar, backgroundColor: colors.track },
});
