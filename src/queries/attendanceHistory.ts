import { useInfiniteQuery } from '@tanstack/react-query';

import type { AttendanceResponse } from '@/api/generated';
import { listAttendanceInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';

/** `id` is a user id or a child id. */
export function useAttendance(id: string): PagedQuery<AttendanceResponse> {
  return useInfiniteQuery({
    ...listAttendanceInfiniteOptions({ path: { id } }),
    ...cursorPagination,
    initialPageParam: { path: { id } },
    select: flattenPages,
  });
}
