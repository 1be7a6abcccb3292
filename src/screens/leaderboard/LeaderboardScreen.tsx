import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import {
  type LeaderboardEntryResponse,
  LeaderboardPeriod,
  type LeaderboardResponse,
} from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Belt } from '@/components/Belt';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Badge,
  Card,
  CardSkeleton,
  Column,
  EmptyState,
  getDisplayableData,
  Icon,
  ProgressRing,
  QueryList,
  Row,
  SegmentedControl,
  Text,
} from '@/components/ui';
import { useFormatter } from '@/hooks/useFormatter';
import { useHasRowPictures } from '@/hooks/useUnscaledWidth';
import { useLeaderboard } from '@/queries/dashboard';
import { spacing } from '@/theme';

import { Podium } from './Podium';

const PODIUM_SIZE = 3;

function LockedCard({
  leaderboard: { gymXp, unlockXp },
}: {
  leaderboard: LeaderboardResponse;
}): ReactNode {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card highlighted gap="lg" style={styles.lockedCard}>
      <Column align="center">
        <ProgressRing size={180} strokeWidth={13} fraction={gymXp / unlockXp}>
          <Icon name="lock-closed" size={26} color="xp" />
          <Text variant="title" maxFontSizeMultiplier={1.2}>
            {formatter.formatNumber(gymXp)}
          </Text>
          <Text variant="secondary" color="muted" maxFontSizeMultiplier={1.2}>
            {t('leaderboard.outOf', { xp: unlockXp })}
          </Text>
        </ProgressRing>
      </Column>
      <Text role="heading" variant="heading" align="center">
        {t('leaderboard.lockedTitle', { xp: unlockXp - gymXp })}
      </Text>
      <Text color="muted" align="center">
        {t('leaderboard.lockedMessage')}
      </Text>
    </Card>
  );
}

function EntryCard({ entry }: { entry: LeaderboardEntryResponse }): ReactNode {
  const { t } = useTranslation();
  const hasPicture = useHasRowPictures();
  return (
    <Card accessible>
      <Row gap="md">
        <Text variant="section" color="muted" align="center" style={styles.rank}>
          {entry.rank}
        </Text>
        {hasPicture && <Avatar person={entry} />}
        <Column flex gap="xxs">
          <Text variant="bodyStrong" numberOfLines={2}>
            {entry.displayName}
          </Text>
          {entry.belt && <Belt belt={entry.belt} stripes={entry.stripes} />}
        </Column>
        <Badge icon="flash" color="xp" label={t('progress.xpTotal', { xp: entry.xp })} />
      </Row>
    </Card>
  );
}

export function LeaderboardScreen(): ReactNode {
  const { t } = useTranslation();
  const [period, setPeriod] = useState<LeaderboardPeriod>('week');
  const leaderboardQuery = useLeaderboard(period);
  const leaderboard = getDisplayableData(leaderboardQuery);
  const entries = leaderboard?.items;

  function renderHeader(): ReactNode {
    if (leaderboard && !leaderboard.isUnlocked) {
      return <LockedCard leaderboard={leaderboard} />;
    }
    return (
      <>
        <SegmentedControl
          label={t('progress.period')}
          options={Object.values(LeaderboardPeriod)}
          getOptionLabel={(option) => t(`leaderboard.periods.${option}`)}
          value={period}
          onChange={setPeriod}
        />
        {entries &&
          (entries.length > 0 ? (
            <Podium entries={entries} />
          ) : (
            <EmptyState
              icon="trophy"
              title={t('leaderboard.emptyTitle')}
              message={t('leaderboard.emptyMessage')}
            />
          ))}
      </>
    );
  }

  return (
    <Screen header={<StackHeader title={t('leaderboard.title')} />}>
      <QueryList
        query={{ ...leaderboardQuery, data: entries?.slice(PODIUM_SIZE) }}
        header={renderHeader()}
        skeleton={<CardSkeleton heights={[240, 72, 72]} />}
        renderItem={(entry) => <EntryCard entry={entry} />}
        emptyState={null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  lockedCard: { paddingVertical: 2 * spacing.lg },
  rank: { minWidth: spacing.xl },
});
