import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FamilyChildResponse, GymChildResponse } from '@/api/generated';
import {
  createChildMutation,
  deleteChildMutation,
  listChildrenOptions,
  listGymChildrenInfiniteOptions,
  setChildRankMutation,
  updateChildMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { POLL_INTERVAL_MS } from './queryClient';
import type { ApiMutation } from './types';

// Classes and rosters hold the names, belts and reservations of children.
const meta = { invalidates: ['children', 'schedule'] };

/** The only query with a parent's belt progress, so one refetch removes it from every screen. */
export function useChildren(): UseQueryResult<FamilyChildResponse[]> {
  return useQuery({
    ...listChildrenOptions(),
    select: (list) => list.items,
    refetchInterval: POLL_INTERVAL_MS,
    meta: { storage: 'always' },
  });
}

/** Returns the children of every parent in the coach's gym. */
export function useGymChildren(search = ''): PagedQuery<GymChildResponse> {
  return useInfiniteQuery({
    ...listGymChildrenInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useCreateChild(): ApiMutation<typeof createChildMutation> {
  return useMutation({ ...createChildMutation(), meta });
}

export function useUpdateChild(): ApiMutation<typeof updateChildMutation> {
  return useMutation({ ...updateChildMutation(), meta });
}

export function useDeleteChild(): ApiMutation<typeof deleteChildMutation> {
  return useMutation({ ...deleteChildMutation(), meta });
}

export function useSetChildRank(): ApiMutation<typeof setChildRankMutation> {
  return useMutation({ ...setChildRankMutation(), meta });
}
