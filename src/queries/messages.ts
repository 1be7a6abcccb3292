import {
  onlineManager,
  useInfiniteQuery,
  useMutation,
  useMutationState,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { MessageResponse } from '@/api/generated';
import {
  deleteMessageMutation,
  listMessagesInfiniteOptions,
  setMessageReactionMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { addUnsentMessage, removeUnsentMessage, type UnsentMessage } from '@/stores/chat';
import { showToast } from '@/stores/toast';

import { cacheMessage, truncateHistory } from './messageCache';
import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import { useSocket } from './SocketContext';
import type { ApiMutation } from './types';

const SEND_MUTATION_KEY = ['sendMessage'];

/** Returns a conversation's history, from newest to oldest. */
export function useMessages(conversationId: string): PagedQuery<MessageResponse> {
  const queryClient = useQueryClient();
  useEffect(
    () => () => truncateHistory(queryClient, conversationId),
    [queryClient, conversationId],
  );
  const path = { id: conversationId };
  return useInfiniteQuery({
    ...listMessagesInfiniteOptions({ path }),
    ...cursorPagination,
    initialPageParam: { path },
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

/** Returns a function that sends or retries a message, which is stored until it is accepted. */
export function useSendMessage(): (message: UnsentMessage) => void {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const socket = useSocket();
  return useMutation({
    mutationKey: SEND_MUTATION_KEY,
    mutationFn: async ({ id, conversationId, body, replyTo }: UnsentMessage) => {
      if (!onlineManager.isOnline()) {
        throw new Error(`Message ${id} cannot be sent offline`);
      }
      return socket.emitEvent('message:send', {
        id,
        conversationId,
        body,
        replyToId: replyTo?.id ?? null,
      });
    },
    onMutate: addUnsentMessage,
    onSuccess: ({ result, error }, message) => {
      if (result) {
        cacheMessage(queryClient, result);
        removeUnsentMessage(message);
      } else if (error) {
        showToast(t(`errors.${error.code}`), 'danger');
        void invalidateTags(queryClient, ['conversations']);
      }
    },
  }).mutate;
}

/** Returns the ids of the messages that await an acknowledgement. */
export function useSendingMessageIds(): string[] {
  return useMutationState({
    filters: { mutationKey: SEND_MUTATION_KEY, status: 'pending' },
    select: (mutation) => (mutation.state.variables as UnsentMessage).id,
  });
}

export function useDeleteMessage(): ApiMutation<typeof deleteMessageMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteMessageMutation(),
    meta: { invalidates: ['conversations'] },
    onSuccess: (message) => cacheMessage(queryClient, message),
  });
}

export function useSetMessageReaction(): ApiMutation<typeof setMessageReactionMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...setMessageReactionMutation(),
    scope: { id: 'setMessageReaction' },
    onSuccess: (message) => cacheMessage(queryClient, message),
  });
}
