import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelRing } from '@/components/LevelRing';
import { TrainedDays } from '@/components/TrainedDays';
import { Badge, Card, Column, Row, Text } from '@/components/ui';
import { useNow, useToday } from '@/hooks/useClock';
import { getFirstName } from '@/lib/text';
import { calculateLevel, calculateStreakDays, calculateXpToNextLevel } from '@/lib/trainingRules';
import type { Progress } from '@/outbox/logPreview';
import { useMe } from '@/queries/me';

function getDayPeriod(now: number): 'morning' | 'afternoon' | 'evening' {
  const hour = new Date(now).getHours();
  if (hour >= 4 && hour < 12) {
    return 'morning';
  }
  return hour >= 12 && hour < 17 ? 'afternoon' : 'evening';
}

export function ProgressCard({ progress: { xp, logDates } }: { progress: Progress }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const name = getFirstName(useMe().displayName);
  const today = useToday();
  const now = useNow();
  const streakDays = calculateStreakDays(logDates, today);
  return (
    <Card
      highlighted
      accessibilityHint={t('home.openProgress')}
      onPress={() => navigation.navigate('Progress')}
    >
      <Row gap="md">
        <LevelRing xp={xp} />
        <Column flex gap="xs">
          <Column>
            <Text variant="secondary" color="muted">
              {t(`home.greetings.${getDayPeriod(now)}`)}
            </Text>
            <Text variant="heading" numberOfLines={2}>
              {logDates.includes(today)
                ? t('home.trainedToday', { name })
                : t('home.readyToTrain', { name })}
            </Text>
          </Column>
          <Row wrap gap="xs">
            <Badge
              icon="flame"
              color={streakDays > 0 ? 'streak' : 'muted'}
              label={t('progress.streak', { count: streakDays })}
            />
            <Badge icon="flash" color="xp" label={t('progress.xpTotal', { xp })} />
          </Row>
          <Text variant="secondary" color="muted">
            {t('progress.xpToNextLevel', {
              xp: calculateXpToNextLevel(xp),
              level: calculateLevel(xp) + 1,
            })}
          </Text>
        </Column>
      </Row>
      <TrainedDays logDates={logDates} />
    </Card>
  );
}
