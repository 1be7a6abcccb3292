import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { PersonResponse } from '@/api/generated';
import {
  blockMemberMutation,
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

export function useUnblockMember(): ApiMutation<typeof unblockMemberMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...unblockMemberMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
