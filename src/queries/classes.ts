import {
  keepPreviousData,
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type {
  ClassesPreviewResponse,
  ClassResponse,
  ListClassesData,
  ListClassesResponse,
  PreviewClassesData,
} from '@/api/generated';
import {
  createClassesMutation,
  deleteClassMutation,
  getClassOptions,
  listBookedClassesOptions,
  listClassesOptions,
  previewClassesOptions,
  updateClassMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { addDays, DAYS_PER_WEEK, getWeekStart, type IsoDate } from '@/lib/dates';

import { POLL_INTERVAL_MS } from './queryClient';
import type { ApiMutation } from './types';

const MAX_RANGE_DAYS = 93;

const meta = { invalidates: ['schedule'] };

function getWeekRange(date: IsoDate): ListClassesData['query'] {
  const startDate = getWeekStart(date);
  return { startDate, endDate: addDays(startDate, DAYS_PER_WEEK - 1) };
}

/** Returns every class of the gym in the week of `date`, in time order. */
export function useWeekClasses(date: IsoDate): UseQueryResult<ClassResponse[]> {
  return useQuery({
    ...listClassesOptions({ query: getWeekRange(date) }),
    select: (week) => week.items,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the classes of one day, from the same request as `useWeekClasses`. */
export function useDayClasses(date: IsoDate): UseQueryResult<ClassResponse[]> {
  return useQuery({
    ...listClassesOptions({ query: getWeekRange(date) }),
    select: (week) => week.items.filter((classSession) => classSession.date === date),
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Returns the classes from `startDate` on, for the longest range that the server allows. */
export function useClassesFrom(startDate: IsoDate): UseQueryResult<ClassResponse[]> {
  return useQuery({
    ...listClassesOptions({ query: { startDate, endDate: addDays(startDate, MAX_RANGE_DAYS) } }),
    select: (list) => list.items,
    meta: { storage: 'never' },
  });
}

/** Caches the week after that of `date`, so that it opens at once and is readable offline. */
export function usePrefetchNextWeek(date: IsoDate): void {
  const queryClient = useQueryClient();
  const nextWeekStart = addDays(getWeekStart(date), DAYS_PER_WEEK);
  useEffect(() => {
    void queryClient.prefetchQuery(listClassesOptions({ query: getWeekRange(nextWeekStart) }));
  }, [queryClient, nextWeekStart]);
}

function findCachedClass(queryClient: QueryClient, classId: string): ClassResponse | undefined {
  return queryClient
    .getQueriesData<ListClassesResponse>({ queryKey: [{ _id: 'listClasses' }] })
    .flatMap(([, week]) => week?.items ?? [])
    .find((classSession) => classSession.id === classId);
}

export function useClass(classId: string): UseQueryResult<ClassResponse> {
  const queryClient = useQueryClient();
  return useQuery({
    ...getClassOptions({ path: { id: classId } }),
    initialData: () => findCachedClass(queryClient, classId),
    initialDataUpdatedAt: 0,
    refetchInterval: POLL_INTERVAL_MS,
    // The cached week is refreshed more often, so each visit starts from it.
    gcTime: 0,
    meta: { storage: 'never' },
  });
}

/** Returns the classes from today on in which the user or one of their children has a spot. */
export function useBookedClasses(): UseQueryResult<ClassResponse[]> {
  return useQuery({ ...listBookedClassesOptions(), select: (list) => list.items });
}

export function useClassesPreview(
  query: PreviewClassesData['query'],
  enabled: boolean,
): UseQueryResult<ClassesPreviewResponse> {
  return useQuery({
    ...previewClassesOptions({ query }),
    enabled,
    placeholderData: keepPreviousData,
    meta: { storage: 'never' },
  });
}

export function useCreateClasses(): ApiMutation<typeof createClassesMutation> {
  return useMutation({
    ...createClassesMutation(),
    meta: { invalidates: ['schedule', 'dashboard'] },
  });
}

export function useUpdateClass(): ApiMutation<typeof updateClassMutation> {
  return useMutation({ ...updateClassMutation(), meta });
}

export function useDeleteClass(): ApiMutation<typeof deleteClassMutation> {
  return useMutation({ ...deleteClassMutation(), meta });
}
