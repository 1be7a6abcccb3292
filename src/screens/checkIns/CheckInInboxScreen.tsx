import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { InboxCheckInResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import { Button, Card, EmptyState, QueryList, RowContent, SectionHeader } from '@/components/ui';
import { useNow } from '@/hooks/useClock';
import { useFormatter } from '@/hooks/useFormatter';
import { getMood } from '@/lib/moods';
import type { ScreenProps } from '@/navigation/types';
import { useCheckInInbox } from '@/queries/checkIns';

import { CheckInThread } from './CheckInThread';
import { MoodFace } from './MoodFace';
import { ReplySheet } from './ReplySheet';

interface InboxCardProps {
  checkIn: InboxCheckInResponse;
  onReply: () => void;
}

function InboxCard({ checkIn, onReply }: InboxCardProps): ReactNode {
  const { author, mood, createdAt, repliedAt } = checkIn;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const now = useNow();
  return (
    <Card>
      <RowContent
        leading={<Avatar person={author} />}
        title={author.displayName}
        subtitle={`${t(`checkIns.moods.${getMood(mood).name}`)} · ${formatter.formatTimeAgo(createdAt, now)}`}
        trailing={<MoodFace mood={mood} />}
      />
      <CheckInThread checkIn={checkIn} replyLabel={t('checkIns.ownReply')} />
      <Button
        size="small"
        variant={repliedAt ? 'secondary' : 'primary'}
        label={repliedAt ? t('checkIns.editReply') : t('checkIns.reply')}
        onPress={onReply}
      />
    </Card>
  );
}

export function CheckInInboxScreen({ route }: ScreenProps<'CheckInInbox'>): ReactNode {
  const { t } = useTranslation();
  const inboxQuery = useCheckInInbox(route.params?.studentId);
  const [checkInToAnswer, setCheckInToAnswer] = useState<InboxCheckInResponse | null>(null);

  function getSectionTitle(checkIn: InboxCheckInResponse): string {
    return checkIn.repliedAt ? t('checkIns.answered') : t('checkIns.unanswered');
  }

  return (
    <Screen header={<StackHeader title={t('checkIns.inbox')} />}>
      <QueryList
        query={inboxQuery}
        renderItem={(checkIn, previousCheckIn) => (
          <>
            {(!previousCheckIn ||
              getSectionTitle(previousCheckIn) !== getSectionTitle(checkIn)) && (
              <SectionHeader variant="label" title={getSectionTitle(checkIn)} />
            )}
            <InboxCard checkIn={checkIn} onReply={() => setCheckInToAnswer(checkIn)} />
          </>
        )}
        emptyState={
          <EmptyState
            icon="pulse"
            title={t('checkIns.emptyInboxTitle')}
            message={t('checkIns.emptyInboxMessage')}
          />
        }
      />
      {checkInToAnswer && (
        <ReplySheet checkIn={checkInToAnswer} onClose={() => setCheckInToAnswer(null)} />
      )}
    </Screen>
  );
}
