import {
  keepPreviousData,
  matchMutation,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import type {
  ListStudentsData,
  StudentDetailResponse,
  StudentResponse,
  TrainingLogResponse,
  RemoveMemberData,
} from '@/api/generated';
import {
  getStudentOptions,
  listStudentLogsInfiniteOptions,
  listStudentsInfiniteOptions,
  removeMemberMutation,
  setStudentRankMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

export function useStudents(
  query: NonNullable<ListStudentsData['query']>,
): PagedQuery<StudentResponse> {
  return useInfiniteQuery({
    ...listStudentsInfiniteOptions({ query }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    meta: query.search ? { storage: 'never' } : undefined,
  });
}

export function useStudent(id: string): UseQueryResult<StudentDetailResponse> {
  return useQuery(getStudentOptions({ path: { id } }));
}

export function useStudentLogs(id: string): PagedQuery<TrainingLogResponse> {
  return useInfiniteQuery({
    ...listStudentLogsInfiniteOptions({ path: { id } }),
    ...cursorPagination,
    initialPageParam: { path: { id } },
    select: flattenPages,
  });
}

export function useSetStudentRank(): ApiMutation<typeof setStudentRankMutation> {
  return useMutation({ ...setStudentRankMutation(), meta: { invalidates: ['dashboard', 'gyms'] } });
}

const REMOVE_MEMBER_KEY = ['removeMember'];

export function useRemoveMember(onSuccess: () => void): ApiMutation<typeof removeMemberMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...removeMemberMutation(),
    mutationKey: REMOVE_MEMBER_KEY,
    // Leaves the member's screen first, since its query now answers 404.
    onSuccess: () => {
      onSuccess();
      void queryClient.invalidateQueries();
    },
  });
}

/** Calls `onRemoved` after `useRemoveMember` succeeds on any screen. */
export function useMemberRemovalListener(onRemoved: (memberId: string) => void): void {
  const mutationCache = useQueryClient().getMutationCache();
  const handleRemoved = useEffectEvent(onRemoved);
  useEffect(
    () =>
      mutationCache.subscribe(({ type, mutation }) => {
        if (
          type === 'updated' &&
          matchMutation({ mutationKey: REMOVE_MEMBER_KEY, status: 'success' }, mutation)
        ) {
          handleRemoved((mutation.state.variables as RemoveMemberData).path.id);
        }
      }),
    [mutationCache],
  );
}
