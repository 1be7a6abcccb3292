import { keepPreviousData, useInfiniteQuery, useMutation } from '@tanstack/react-query';

import type { PersonResponse } from '@/api/generated';
import {
  createGymMutation,
  joinGymMutation,
  replaceInviteCodeMutation,
  listMembersInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

export function useCreateGym(): ApiMutation<typeof createGymMutation> {
  return useMutation({ ...createGymMutation(), meta: { invalidates: ['me'] } });
}

export function useJoinGym(): ApiMutation<typeof joinGymMutation> {
  return useMutation({ ...joinGymMutation(), meta: { invalidates: ['me'] } });
}

export function useMembers(search = ''): PagedQuery<PersonResponse> {
  return useInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: search ? { storage: 'never' } : undefined,
  });
}

export function useReplaceInviteCode(): ApiMutation<typeof replaceInviteCodeMutation> {
  return useMutation({ ...replaceInviteCodeMutation(), meta: { invalidates: ['me'] } });
}
