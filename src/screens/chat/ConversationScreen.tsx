import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { ConversationResponse, MessageResponse } from '@/api/generated';
import { KeyboardSpacer } from '@/components/KeyboardSpacer';
import { QueryScreen } from '@/components/QueryScreen';
import { Screen } from '@/components/Screen';
import { StackHeader } from '@/components/StackHeader';
import {
  Column,
  EmptyState,
  getDisplayableData,
  IconButton,
  QueryView,
  ScrollContent,
  Skeleton,
  SkeletonBlock,
} from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useConversation } from '@/queries/conversations';
import { useMe } from '@/queries/me';
import { useMessages } from '@/queries/messages';
import { useUnsentMessages } from '@/stores/chat';
import { radii } from '@/theme';

import { getConversationTitle } from './conversationTitle';
import { MessageList } from './MessageList';
import { type MessageSelection, MessageSheet } from './MessageSheet';
import { ThreadFooter } from './ThreadFooter';
import { buildThreadRows, type ThreadMessage } from './threadRows';
import { useThreadSync } from './useThreadSync';

const SKELETON_WIDTHS = ['72%', '55%', '48%', '64%', '40%', '60%'] as const;

function ThreadSkeleton(): ReactNode {
  return (
    <Skeleton>
      {SKELETON_WIDTHS.map((width, index) => (
        <Column key={width} align={index % 3 === 2 ? 'flex-end' : 'flex-start'}>
          <SkeletonBlock width={width} height={56} radius={radii.card} />
        </Column>
      ))}
    </Skeleton>
  );
}

function Thread({ conversation }: { conversation: ConversationResponse }): ReactNode {
  const { id: conversationId, peer, sendRestriction } = conversation;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const messagesQuery = useMessages(conversationId);
  const history = getDisplayableData(messagesQuery);
  const unsentMessages = useUnsentMessages(useMe().id, conversationId);
  const [selection, setSelection] = useState<MessageSelection | null>(null);
  const [replyTo, setReplyTo] = useState<MessageResponse | null>(null);
  // Fixed when the thread opens, so that the separator stays after the messages are marked read.
  const [lastReadSequence] = useState(
    conversation.unreadCount > 0 ? conversation.lastReadSequence : undefined,
  );
  const rows = useMemo(
    () => (history ? buildThreadRows(history, unsentMessages, lastReadSequence) : []),
    [history, unsentMessages, lastReadSequence],
  );
  useThreadSync(conversation, history);

  function getLatestVersion(message: ThreadMessage): ThreadMessage {
    return history?.find(({ id }) => id === message.id) ?? message;
  }

  return (
    <Screen
      header={
        <StackHeader
          title={getConversationTitle(conversation, t)}
          action={
            <IconButton
              icon={peer ? 'person-outline' : 'people-outline'}
              label={t('chat.details')}
              onPress={() => navigation.navigate('ConversationDetail', { conversationId })}
            />
          }
        />
      }
      footer={
        <ThreadFooter
          conversation={conversation}
          isHistoryLoaded={history !== undefined}
          replyTo={replyTo}
          onClearReply={() => setReplyTo(null)}
        />
      }
    >
      {rows.length > 0 ? (
        <MessageList rows={rows} query={messagesQuery} isGroup={!peer} onSelect={setSelection} />
      ) : (
        <ScrollContent>
          <QueryView query={messagesQuery} skeleton={<ThreadSkeleton />}>
            {() => (
              <EmptyState
                icon="chatbubbles"
                title={sendRestriction ? t('chat.noMessages') : t('chat.emptyThreadTitle')}
                message={t('chat.emptyThreadMessage')}
              />
            )}
          </QueryView>
        </ScrollContent>
      )}
      <KeyboardSpacer />
      {selection && (
        <MessageSheet
          message={getLatestVersion(selection.message)}
          sheet={selection.sheet}
          onReply={sendRestriction ? undefined : setReplyTo}
          onOpenSheet={(sheet) => setSelection({ ...selection, sheet })}
          onClose={() => setSelection(null)}
        />
      )}
    </Screen>
  );
}

export function ConversationScreen({ route }: ScreenProps<'Conversation'>): ReactNode {
  const { t } = useTranslation();
  const conversationQuery = useConversation(route.params.conversationId);
  return (
    <QueryScreen query={conversationQuery} fallbackHeader={<StackHeader title={t('tabs.chat')} />}>
      {(conversation) => <Thread key={conversation.id} conversation={conversation} />}
    </QueryScreen>
  );
}
