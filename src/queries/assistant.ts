import { useInfiniteQuery, useMutation, useQueryClient } from '@tanstack/react-query';

import type { AssistantExchangeResponse } from '@/api/generated';
import {
  askAssistantMutation,
  clearAssistantExchangesMutation,
  listAssistantExchangesInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery, prependIfMissing } from './pagination';
import type { ApiMutation } from './types';

// The server gives the model 30 seconds.
const QUESTION_TIMEOUT_MS = 33_000;

/** Returns the conversation, newest exchange first. */
export function useAssistantExchanges(): PagedQuery<AssistantExchangeResponse> {
  return useInfiniteQuery({
    ...listAssistantExchangesInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useAskAssistant(): ApiMutation<typeof askAssistantMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...askAssistantMutation({ timeout: QUESTION_TIMEOUT_MS }),
    onSuccess: (exchange) => {
      const { queryKey } = listAssistantExchangesInfiniteOptions();
      queryClient.setQueryData(queryKey, (list) => list && prependIfMissing(list, exchange));
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}

export function useClearAssistantExchanges(): ApiMutation<typeof clearAssistantExchangesMutation> {
  return useMutation({
    ...clearAssistantExchangesMutation(),
    meta: { invalidates: ['assistant'] },
  });
}
