import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationResponse, PersonResponse } from '@/api/generated';
import { Avatar } from '@/components/Avatar';
import { BlockMemberSheet } from '@/components/BlockMemberSheet';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Badge,
  Card,
  Icon,
  ListRow,
  QueryList,
  RowContent,
  ScrollContent,
  SectionHeader,
} from '@/components/ui';
import { getFirstName } from '@/lib/text';
import type { ScreenProps } from '@/navigation/types';
import { useConversation, useParticipants } from '@/queries/conversations';
import { useMe } from '@/queries/me';

import { ConversationSummary } from './ConversationSummary';
import { AddParticipantsSheet, LeaveGroupSheet, RenameGroupSheet } from './GroupSheets';
import { type ParticipantSelection, ParticipantSheet } from './ParticipantSheet';
import { useMemberSubtitle } from './useMemberSubtitle';

function GroupDetail({ group }: { group: ConversationResponse }): ReactNode {
  const { t } = useTranslation();
  const me = useMe();
  const getSubtitle = useMemberSubtitle();
  const participantsQuery = useParticipants(group.id);
  const participants = participantsQuery.data;
  const [openSheet, setOpenSheet] = useState<'add' | 'leave' | 'rename' | null>(null);
  const [selection, setSelection] = useState<ParticipantSelection | null>(null);
  const sheetProps = { group, onClose: () => setOpenSheet(null) };

  function renderParticipant(participant: PersonResponse): ReactNode {
    const isMe = participant.id === me.id;
    return (
      <Card onPress={isMe ? undefined : () => setSelection({ participant, sheet: 'actions' })}>
        <RowContent
          leading={<Avatar person={participant} />}
          title={participant.displayName}
          subtitle={getSubtitle(participant)}
          trailing={
            isMe ? (
              <Badge label={t('chat.you')} />
            ) : (
              <Icon name="ellipsis-horizontal" color="muted" />
            )
          }
        />
      </Card>
    );
  }

  return (
    <>
      <QueryList
        compact
        query={participantsQuery}
        header={
          <>
            <ConversationSummary
              conversation={group}
              subtitle={participants && t('chat.memberCount', { count: participants.length })}
            >
              <ListRow
                icon="person-add-outline"
                title={t('chat.addMembers')}
                onPress={() => setOpenSheet('add')}
              />
              <ListRow
                icon="create-outline"
                title={t('chat.rename')}
                onPress={() => setOpenSheet('rename')}
              />
              <ListRow
                icon="exit-outline"
                color="danger"
                title={t('chat.leave')}
                trailing={null}
                onPress={() => setOpenSheet('leave')}
              />
            </ConversationSummary>
            <SectionHeader title={t('chat.members')} />
          </>
        }
        renderItem={renderParticipant}
        emptyState={null}
      />
      {openSheet === 'add' && <AddParticipantsSheet {...sheetProps} />}
      {openSheet === 'leave' && <LeaveGroupSheet {...sheetProps} />}
      {openSheet === 'rename' && <RenameGroupSheet {...sheetProps} />}
      {selection && (
        <ParticipantSheet
          {...selection}
          group={group}
          onOpenSheet={(sheet) => setSelection({ ...selection, sheet })}
          onClose={() => setSelection(null)}
        />
      )}
    </>
  );
}

interface DirectDetailProps {
  conversation: ConversationResponse;
  peer: PersonResponse;
}

function DirectDetail({ conversation, peer }: DirectDetailProps): ReactNode {
  const { t } = useTranslation();
  const getSubtitle = useMemberSubtitle();
  const [openSheet, setOpenSheet] = useState<'block' | 'unblock' | null>(null);
  const blockAction = conversation.sendRestriction === 'blocked' ? 'unblock' : 'block';
  return (
    <ScrollContent>
      <ConversationSummary conversation={conversation} subtitle={getSubtitle(peer)}>
        <ListRow
          icon="ban-outline"
          color={blockAction === 'block' ? 'danger' : undefined}
          title={t(`blocks.${blockAction}.action`, { name: getFirstName(peer.displayName) })}
          trailing={null}
          onPress={() => setOpenSheet(blockAction)}
        />
      </ConversationSummary>
      {openSheet && (
        <BlockMemberSheet action={openSheet} member={peer} onClose={() => setOpenSheet(null)} />
      )}
    </ScrollContent>
  );
}

export function ConversationDetailScreen({ route }: ScreenProps<'ConversationDetail'>): ReactNode {
  const { t } = useTranslation();
  const conversationQuery = useConversation(route.params.conversationId);
  const header = <StackHeader title={t('chat.details')} />;
  return (
    <QueryScreen query={conversationQuery} fallbackHeader={header}>
      {(conversation) => (
        <Screen header={header}>
          {conversation.peer ? (
            <DirectDetail conversation={conversation} peer={conversation.peer} />
          ) : (
            <GroupDetail group={conversation} />
          )}
        </Screen>
      )}
    </QueryScreen>
  );
}
