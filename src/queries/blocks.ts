import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { PersonResponse } from '@/api/generated';
import {
  blockMemberMutation,
  blockPostAuthorMutation,
  listBlockedMembersInfiniteOptions,
  unblockMemberMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

export function useBlockedMembers(): PagedQuery<PersonResponse> {
  return useInfiniteQuery({
    ...listBlockedMembersInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
  });
}

/** Invalidates every query, since a block filters the member's content in every feature. */
export function useBlockMember(): ApiMutation<typeof blockMemberMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...blockMemberMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}

/** `onBlocked` runs before the refetch, whose 404 would unmount the post's screen. */
export function useBlockPostAuthor(
  onBlocked: () => void,
): ApiMutation<typeof blockPostAuthorMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...blockPostAuthorMutation(),
    onSuccess: () => {
      onBlocked();
      return queryClient.invalidateQueries();
    },
  });
}

export function useUnblockMember(): ApiMutation<typeof unblockMemberMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...unblockMemberMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
