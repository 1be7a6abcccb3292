import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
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
  listStudentLogsInfiniteOptions,
  listStudentsInfiniteOptions,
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
