import { useIsFocused } from '@react-navigation/native';
import { focusManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useSyncExternalStore } from 'react';

import type {
  ConversationResponse,
  MessageResponse,
  SocketAcknowledgements,
} from '@/api/generated';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useMarkConversationRead } from '@/queries/conversations';
import { useMe } from '@/queries/me';
import { invalidateTags } from '@/queries/queryClient';
import { useSocket } from '@/queries/SocketContext';
import { removeUnsentMessage, useUnsentMessages } from '@/stores/chat';

type History = MessageResponse[] | undefined;

/** Joins once the history has loaded, and refetches if the server refuses or is ahead of it. */
function useJoinConversation(conversationId: string, history: History): void {
  const socket = useSocket();
  const queryClient = useQueryClient();
  const canJoin = useIsOnline() && history !== undefined;

  const handleAcknowledgement = useEffectEvent(
    ({ result }: SocketAcknowledgements['conversation:join']) => {
      if (!result || result.lastSequence > (history?.[0]?.sequence ?? 0)) {
        void invalidateTags(queryClient, ['conversations', 'messages']);
      }
    },
  );

  useEffect(() => {
    if (canJoin) {
      socket.emitEvent('conversation:join', { conversationId }).then(
        (acknowledgement) => handleAcknowledgement(acknowledgement),
        // The connection is down. Reconnecting refetches the history.
        () => undefined,
      );
    }
  }, [socket, conversationId, canJoin]);
}

/** Marks incoming messages as read while the thread is on screen. */
function useMarkReadWhileVisible(
  { id, lastReadSequence }: ConversationResponse,
  history: History,
): void {
  const me = useMe();
  const { mutate: markRead } = useMarkConversationRead();
  const isOnline = useIsOnline();
  const isScreenFocused = useIsFocused();
  const isAppFocused = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const sequence = history?.find(({ sender }) => sender.id !== me.id)?.sequence ?? 0;
  const shouldMarkRead = isOnline && isScreenFocused && isAppFocused && sequence > lastReadSequence;

  useEffect(() => {
    if (shouldMarkRead) {
      markRead({ path: { id }, body: { sequence } });
    }
  }, [markRead, id, sequence, shouldMarkRead]);
}

/** Removes unsent messages that the server stored, but whose acknowledgement was lost. */
function useRemoveDeliveredMessages(conversationId: string, history: History): void {
  const unsentMessages = useUnsentMessages(useMe().id, conversationId);
  useEffect(() => {
    for (const message of unsentMessages) {
      if (history?.some(({ id }) => id === message.id)) {
        removeUnsentMessage(message);
      }
    }
  }, [unsentMessages, history]);
}

/** Keeps an open thread and the server in agreement. `history` runs from newest to oldest. */
export function useThreadSync(conversation: ConversationResponse, history: History): void {
  useJoinConversation(conversation.id, history);
  useMarkReadWhileVisible(conversation, history);
  useRemoveDeliveredMessages(conversation.id, history);
}
