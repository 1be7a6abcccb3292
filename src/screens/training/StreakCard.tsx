import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TrainedDays } from '@/components/TrainedDays';
import { Card, Column, IconTile, Row, Text } from '@/components/ui';
import { useToday } from '@/hooks/useClock';
import type { IsoDate } from '@/lib/dates';
import {
  calculateStreakDays,
  calculateStreakWeeks,
  countSessionsInWeek,
} from '@/lib/trainingRules';
import { useMe } from '@/queries/me';

export function StreakCard({ logDates }: { logDates: IsoDate[] }): ReactNode {
  const { t } = useTranslation();
  const { weeklyGoal } = useMe();
  const today = useToday();
  const sessionCount = countSessionsInWeek(logDates, today);
  const goalText =
    sessionCount >= weeklyGoal
      ? t('progress.goalMet')
      : t('progress.goalThisWeek', { sessionCount, weeklyGoal });
  const weeksText = t('progress.weeksInARow', { count: calculateStreakWeeks(logDates, today) });
  return (
    <Card highlighted>
      <Row gap="md">
        <IconTile name="flame" color="streak" />
        <Column flex>
          <Text variant="heading">
            {t('progress.streak', { count: calculateStreakDays(logDates, today) })}
          </Text>
          <Text variant="secondary" color="muted">{`${goalText} · ${weeksText}`}</Text>
        </Column>
      </Row>
      <TrainedDays logDates={logDates} />
    </Card>
  );
}
