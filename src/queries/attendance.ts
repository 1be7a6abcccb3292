import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ClassRosterResponse } from '@/api/generated';
import {
  listClassRostersOptions,
  markAttendanceMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IsoDate } from '@/lib/dates';

import { POLL_INTERVAL_MS } from './queryClient';
import type { ApiMutation } from './types';

export function useClassRosters(date: IsoDate): UseQueryResult<ClassRosterResponse[]> {
  return useQuery({
    ...listClassRostersOptions({ query: { date } }),
    select: (list) => list.items,
    refetchInterval: POLL_INTERVAL_MS,
  });
}

/** Marks run in the order in which they were made. `onError` also runs after an unmount. */
export function useMarkAttendance(
  onError?: (error: Error) => void,
): ApiMutation<typeof markAttendanceMutation> {
  return useMutation({
    ...markAttendanceMutation(),
    meta: { invalidates: ['schedule', 'children'] },
    scope: { id: 'attendance' },
    onError,
  });
}
