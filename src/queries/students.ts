import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ListStudentsData,
  StudentDetailResponse,
  StudentResponse,
  TrainingLogResponse,
} from '@/api/generated';
import {
  getStudentOptions,
  listStudentIdsOptions,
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
  });
}

/** Returns the id of everyone in the roster, which `useStudents` loads only by page and filter. */
export function useStudentIds(): UseQueryResult<string[]> {
  return useQuery({
    ...listStudentIdsOptions(),
    select: (list) => list.items,
    meta: { storage: 'never' },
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

export function useRemoveMember(onSuccess: () => void): ApiMutation<typeof removeMemberMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...removeMemberMutation(),
    // Leaves the member's screen first, since its query now answers 404.
    onSuccess: () => {
      onSuccess();
      void queryClient.invalidateQueries();
    },
  });
}
