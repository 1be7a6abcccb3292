import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { ChildResponse, GymChildResponse } from '@/api/generated';
import {
  listChildrenOptions,
  listGymChildrenInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';

export function useChildren(): UseQueryResult<ChildResponse[]> {
  return useQuery({ ...listChildrenOptions(), select: (list) => list.items });
}

/** Returns the children of every parent in the coach's gym. */
export function useGymChildren(search = ''): PagedQuery<GymChildResponse> {
  return useInfiniteQuery({
    ...listGymChildrenInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: search ? { storage: 'never' } : undefined,
  });
}
