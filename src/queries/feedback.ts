import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { FeedbackResponse } from '@/api/generated';
import {
  getFeedbackOptions,
  listFeedbackInfiniteOptions,
  requestAdviceMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

const POLL_INTERVAL_MS = 2000;

function getPollInterval(items: FeedbackResponse[]): number | false {
  return items.some((feedback) => feedback.adviceStatus === 'generating') && POLL_INTERVAL_MS;
}

export function useFeedbackList(): PagedQuery<FeedbackResponse> {
  return useInfiniteQuery({
    ...listFeedbackInfiniteOptions({ query: { limit: 10 } }),
    ...cursorPagination,
    select: flattenPages,
    refetchInterval: ({ state }) => getPollInterval(state.data ? flattenPages(state.data) : []),
  });
}

export function useFeedback(logId: string): UseQueryResult<FeedbackResponse> {
  return useQuery({
    ...getFeedbackOptions({ path: { id: logId } }),
    refetchInterval: ({ state }) => getPollInterval(state.data ? [state.data] : []),
  });
}

export function useRequestAdvice(): ApiMutation<typeof requestAdviceMutation> {
  return useMutation({ ...requestAdviceMutation(), meta: { invalidates: ['feedback'] } });
}
