import * as Haptics from 'expo-haptics';
import { type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Screen } from '@/components/Screen';
import { SyncBadge } from '@/components/SyncBadge';
import {
  Button,
  Card,
  Column,
  ProgressRing,
  QueryView,
  Row,
  ScrollContent,
  Text,
} from '@/components/ui';
import { useCountUp } from '@/hooks/useCountUp';
import { useHasDelayElapsed } from '@/hooks/useHasDelayElapsed';
import {
  calculateLevel,
  calculateLevelFraction,
  calculateLogXp,
  calculateXpToNextLevel,
} from '@/lib/trainingRules';
import type { ScreenProps } from '@/navigation/types';
import { useProgress } from '@/queries/progress';
import { useTrainingLog } from '@/queries/trainingLogs';
import { spacing } from '@/theme';

import { LevelUpConfetti } from './LevelUpConfetti';
import { RejectionNotice } from './RejectionNotice';
import { SessionFeedback } from './SessionFeedback';
import { SessionStats } from './SessionStats';
import { StreakCard } from './StreakCard';

const RING_SIZE = 180;
// Done has the position of Save, so it would receive the second tap of a double tap.
const DONE_DELAY_MS = 400;

function XpCounter({ earnedXp }: { earnedXp: number }): ReactNode {
  const { t } = useTranslation();
  const displayedXp = useCountUp(earnedXp);
  return (
    <Column accessible align="center">
      <Text variant="display" color="xp" maxFontSizeMultiplier={1.2}>{`+${displayedXp}`}</Text>
      <Text variant="label" color="muted" maxFontSizeMultiplier={1.2}>
        {t('training.xpEarned')}
      </Text>
    </Column>
  );
}

interface XpSummaryProps {
  earnedXp: number;
  /** Includes `earnedXp`. Undefined if the progress has never loaded on this device. */
  totalXp: number | undefined;
}

function XpSummary({ earnedXp, totalXp }: XpSummaryProps): ReactNode {
  const { t } = useTranslation();
  const xp = totalXp ?? earnedXp;
  const level = calculateLevel(xp);
  const hasLeveledUp = level > calculateLevel(Math.max(0, xp - earnedXp));
  const nextLevelText = t('progress.xpToNextLevel', {
    xp: calculateXpToNextLevel(xp),
    level: level + 1,
  });
  return (
    <Column gap="xs" align="center">
      <View style={styles.ring}>
        {hasLeveledUp && <LevelUpConfetti radius={RING_SIZE / 2 + spacing.lg} />}
        <ProgressRing size={RING_SIZE} strokeWidth={13} fraction={calculateLevelFraction(xp)}>
          <XpCounter earnedXp={earnedXp} />
        </ProgressRing>
      </View>
      <Text role="heading" variant="title" align="center">
        {hasLeveledUp ? t('training.levelUp', { level }) : t('training.logged')}
      </Text>
      {totalXp !== undefined && (
        <Text
          variant="secondary"
          color="muted"
          align="center"
          style={styles.level}
        >{`${t('progress.levelNumber', { level })} · ${nextLevelText}`}</Text>
      )}
    </Column>
  );
}

export function SessionSavedScreen({ navigation, route }: ScreenProps<'SessionSaved'>): ReactNode {
  const { t } = useTranslation();
  const logQuery = useTrainingLog(route.params.logId);
  const progress = useProgress().data;
  const canClose = useHasDelayElapsed(DONE_DELAY_MS);

  useEffect(() => {
    void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  }, []);

  return (
    <Screen
      header={
        <Row justify="flex-end" style={styles.header}>
          <SyncBadge syncStatus={logQuery.data?.syncStatus} />
        </Row>
      }
      footer={<Button label={t('common.done')} disabled={!canClose} onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <QueryView compact query={logQuery}>
          {(log) => (
            <>
              {log.rejection ? (
                <RejectionNotice log={log} />
              ) : (
                <XpSummary earnedXp={calculateLogXp(log.rolls.length)} totalXp={progress?.xp} />
              )}
              {progress && <StreakCard logDates={progress.logDates} />}
              <Card>
                <SessionStats log={log} />
              </Card>
              <SessionFeedback log={log} />
            </>
          )}
        </QueryView>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { minHeight: 36, paddingHorizontal: spacing.lg },
  ring: { marginVertical: spacing.xl },
  level: { marginBottom: spacing.sm },
});
