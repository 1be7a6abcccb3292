import { useNavigation } from '@react-navigation/native';
import {
  keepPreviousData,
  type QueryClient,
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ConversationResponse,
  createConversation,
  type PersonResponse,
} from '@/api/generated';
import {
  addParticipantsMutation,
  countUnreadMessagesOptions,
  createConversationMutation,
  getConversationOptions,
  getConversationQueryKey,
  listConversationsInfiniteOptions,
  listParticipantsOptions,
  markConversationReadMutation,
  removeParticipantMutation,
  updateConversationMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

const meta = { invalidates: ['conversations'] };

/** Lets the Conversation screen render its header before any request. */
export function cacheConversation(
  queryClient: QueryClient,
  conversation: ConversationResponse,
): void {
  queryClient.setQueryData(
    getConversationQueryKey({ path: { id: conversation.id } }),
    conversation,
  );
}

export function useConversations(search: string): PagedQuery<ConversationResponse> {
  return useInfiniteQuery({
    ...listConversationsInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: { storage: search ? 'never' : 'always' },
  });
}

export function useConversation(id: string): UseQueryResult<ConversationResponse> {
  return useQuery(getConversationOptions({ path: { id } }));
}

export function useParticipants(id: string): UseQueryResult<PersonResponse[]> {
  return useQuery({ ...listParticipantsOptions({ path: { id } }), select: ({ items }) => items });
}

export function useUnreadMessageCount(): number {
  return useQuery(countUnreadMessagesOptions()).data?.unreadCount ?? 0;
}

export function useCreateConversation(): ApiMutation<typeof createConversationMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...createConversationMutation(),
    meta,
    onSuccess: (conversation) => cacheConversation(queryClient, conversation),
  });
}

/** `mutate(memberId)` finds or creates the direct conversation, and navigates to it. */
export function useOpenDirectConversation(): UseMutationResult<
  ConversationResponse,
  Error,
  string
> {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (memberId: string) =>
      (await createConversation({ body: { memberIds: [memberId] } })).data,
    onSuccess: (conversation) => {
      cacheConversation(queryClient, conversation);
      navigation.navigate('Conversation', { conversationId: conversation.id });
    },
  });
}

export function useUpdateConversation(): ApiMutation<typeof updateConversationMutation> {
  return useMutation({
    ...updateConversationMutation(),
    meta,
    scope: { id: 'updateConversation' },
  });
}

export function useMarkConversationRead(): ApiMutation<typeof markConversationReadMutation> {
  return useMutation({ ...markConversationReadMutation(), meta });
}

export function useAddParticipants(): ApiMutation<typeof addParticipantsMutation> {
  return useMutation({ ...addParticipantsMutation(), meta });
}

export function useRemoveParticipant(): ApiMutation<typeof removeParticipantMutation> {
  return useMutation({ ...removeParticipantMutation(), meta });
}

/** Calls `onLeft` before the refetch, whose 404 would otherwise show on the group's screens. */
export function useLeaveGroup(onLeft: () => void): ApiMutation<typeof removeParticipantMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...removeParticipantMutation(),
    onSuccess: () => {
      onLeft();
      void invalidateTags(queryClient, meta.invalidates);
    },
  });
}
