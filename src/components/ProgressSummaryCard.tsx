import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useToday } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import {
  calculateBestStreakDays,
  calculateStreakDays,
  calculateStreakWeeks,
  countSessionsInWeek,
} from '@/lib/trainingRules';
import type { Progress } from '@/outbox/logPreview';

import { LevelRing } from './LevelRing';
import { Card, Column, ProgressBar, Row, StatRow, Text } from './ui';

interface ProgressSummaryCardProps {
  progress: Progress;
  weeklyGoal: number;
}

export function ProgressSummaryCard({
  progress: { xp, logDates },
  weeklyGoal,
}: ProgressSummaryCardProps): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const today = useToday();
  const streakDays = calculateStreakDays(logDates, today);
  const streakWeeks = calculateStreakWeeks(logDates, today);
  const sessionCount = countSessionsInWeek(logDates, today);
  return (
    <Card highlighted>
      <Row wrap justify="center">
        <LevelRing xp={xp} />
        <Column gap="sm" style={styles.stats}>
          <StatRow
            stats={[
              { value: formatter.formatNumber(xp), label: t('progress.xp'), color: 'xp' },
              {
                value: streakDays,
                label: t('progress.streakLabel', { count: streakDays }),
                color: 'streak',
              },
              {
                value: streakWeeks,
                label: t('progress.weeksLabel', { count: streakWeeks }),
                color: 'success',
              },
            ]}
          />
          <Text variant="secondary" color="muted" align="center">
            {t('progress.bestStreak', { count: calculateBestStreakDays(logDates) })}
          </Text>
        </Column>
      </Row>
      <Column gap="sm">
        <Row justify="space-between">
          <Text variant="bodyStrong">
            {sessionCount >= weeklyGoal ? t('progress.goalMet') : t('progress.weeklyGoal')}
          </Text>
          <Text variant="secondary" color="muted" align="right">
            {t('progress.goalThisWeek', { sessionCount, weeklyGoal })}
          </Text>
        </Row>
        <ProgressBar label={t('progress.weeklyGoal')} fraction={sessionCount / weeklyGoal} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  stats: { flexGrow: 1, flexBasis: 200 },
});
