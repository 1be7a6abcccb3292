import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { SyncBadge } from '@/components/SyncBadge';
import { Card, EmptyState, Notice, QueryList, RowContent, SectionHeader } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getMood } from '@/lib/moods';
import { type CheckIn, useCheckIns } from '@/queries/checkIns';
import { useMe } from '@/queries/me';

import { checkInDraft, CheckInForm } from './CheckInForm';
import { CheckInThread } from './CheckInThread';
import { MoodFace } from './MoodFace';

function OwnCheckInCard({ checkIn }: { checkIn: CheckIn }): ReactNode {
  const { id, mood, note, createdAt, syncStatus, rejection } = checkIn;
  const { t } = useTranslation();
  const me = useMe();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Card>
      <RowContent
        leading={<MoodFace mood={mood} />}
        title={t(`checkIns.moods.${getMood(mood).name}`)}
        subtitle={formatter.formatTimeAgo(createdAt, now)}
        trailing={<SyncBadge syncStatus={syncStatus} />}
      />
      <CheckInThread checkIn={checkIn} replyLabel={t('checkIns.coachReply')} />
      {rejection && (
        <Notice
          tone="danger"
          message={t(`errors.${rejection}`)}
          action={{
            label: t('common.edit'),
            onPress: () => checkInDraft.setValue(me.id, { id, mood, note }),
          }}
        />
      )}
    </Card>
  );
}

export function CheckInScreen(): ReactNode {
  const { t } = useTranslation();
  const checkInsQuery = useCheckIns();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <Screen header={<StackHeader title={t('checkIns.title')} />}>
        <QueryList
          compact
          query={checkInsQuery}
          header={
            <>
              <CheckInForm />
              <SectionHeader title={t('checkIns.earlier')} />
            </>
          }
          renderItem={(checkIn) => <OwnCheckInCard checkIn={checkIn} />}
          emptyState={
            <EmptyState
              compact
              icon="pulse"
              title={t('checkIns.emptyTitle')}
              message={t('checkIns.emptyMessage')}
            />
          }
        />
      </Screen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
