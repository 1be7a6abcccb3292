import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RollResult, type WeekStatistics } from '@/api/generated';
import { Card, Row, SectionHeader, Text } from '@/components/ui';
import { sumBy } from '@/lib/arrays';
import { colors, radii, rollResultColors } from '@/theme';

export function RollResultsCard({ weeks }: { weeks: WeekStatistics[] }): ReactNode {
  const { t } = useTranslation();
  const totals = Object.values(RollResult).map((result) => ({
    result,
    count: sumBy(weeks, (week) => week.rollCounts[result]),
  }));
  const rollCount = sumBy(totals, (total) => total.count);
  return (
    <Card>
      <SectionHeader
        title={t('training.rolls')}
        detail={t('training.rollCount', { count: rollCount })}
      />
      <Row aria-hidden gap="xs">
        {rollCount === 0 && <View style={styles.segment} />}
        {totals
          .filter(({ count }) => count > 0)
          .map(({ result, count }) => (
            <View
              key={result}
              style={[
                styles.segment,
                { flex: count, backgroundColor: colors[rollResultColors[result]] },
              ]}
            />
          ))}
      </Row>
      <Row wrap justify="space-between">
        {totals.map(({ result, count }) => (
          <Text key={result} variant="secondary" color={rollResultColors[result]}>
            {t(`progress.resultCounts.${result}`, { count })}
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  segment: {
    flex: 1,
    minWidth: 10,
    height: 10,
    borderRadius: radii.pill,
    backgroundColor: colors.track,
  },
});
