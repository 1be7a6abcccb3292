import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import { getReportStream, type ReportResponse, type StreamResponse } from '@/api/generated';
import {
  createReportMutation,
  listReportsInfiniteOptions,
  resolveReportMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

export function useReports(): PagedQuery<ReportResponse> {
  return useInfiniteQuery({
    ...listReportsInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
  });
}

export async function fetchReportStream(id: string): Promise<StreamResponse> {
  return (await getReportStream({ path: { id } })).data;
}

export function useCreateReport(): ApiMutation<typeof createReportMutation> {
  return useMutation({
    ...createReportMutation(),
    meta: { invalidates: ['reports', 'dashboard', 'notifications'] },
  });
}

/** Invalidates every query, since the removed content can belong to any of several features. */
export function useResolveReport(): ApiMutation<typeof resolveReportMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...resolveReportMutation(),
    onSuccess: () => queryClient.invalidateQueries(),
  });
}
