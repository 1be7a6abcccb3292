import { useInfiniteQuery, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { SummaryParticipantResponse, SummaryPeriod, SummaryResponse } from '@/api/generated';
import {
  getSummaryOptions,
  listSummariesInfiniteOptions,
  listSummaryParticipantsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';

export function useSummaries(period: SummaryPeriod): PagedQuery<SummaryResponse> {
  return useInfiniteQuery({
    ...listSummariesInfiniteOptions({ query: { period } }),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useSummary(id: string): UseQueryResult<SummaryResponse> {
  return useQuery(getSummaryOptions({ path: { id } }));
}

export function useSummaryParticipants(id: string): PagedQuery<SummaryParticipantResponse> {
  return useInfiniteQuery({
    ...listSummaryParticipantsInfiniteOptions({ path: { id } }),
    ...cursorPagination,
    initialPageParam: { path: { id } },
    select: flattenPages,
  });
}
