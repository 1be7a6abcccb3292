import { MutationCache, QueryCache, QueryClient } from '@tanstack/react-query';

import { isTransientError, parseApiError } from '@/api/ApiError';

declare module '@tanstack/react-query' {
  interface Register {
    /** `invalidates` lists the OpenAPI tags whose queries the mutation makes stale. */
    mutationMeta: { invalidates?: string[] };
    /** `storage` overrides the default, which stores recent queries other than searches. */
    queryMeta: { storage?: 'always' | 'never' };
  }
}

/** The `refetchInterval` of data that other people change without sending a notification. */
export const POLL_INTERVAL_MS = 30_000;

const STALE_TIME_MS = 10_000;
const MAX_RETRY_COUNT = 1;

export async function invalidateTags(queryClient: QueryClient, tags: string[] = []): Promise<void> {
  await Promise.all(
    tags.map((tag) => queryClient.invalidateQueries({ queryKey: [{ tags: [tag] }] })),
  );
}

export function createQueryClient(): QueryClient {
  const queryClient: QueryClient = new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // Unused queries stay in memory so that they remain readable offline.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isTransientError(error),
      },
      // The default mode pauses an offline mutation and runs it later, unannounced.
      mutations: { networkMode: 'always' },
    },
    queryCache: new QueryCache({
      // The user was removed or the gym closed. The refetched account leads to onboarding.
      onError: (error) => {
        if (parseApiError(error).code === 'gym_required') {
          void invalidateTags(queryClient, ['me']);
        }
      },
    }),
    mutationCache: new MutationCache({
      // Awaited, so that a button stays busy until the screen shows the change.
      onSuccess: (_data, _variables, _result, _mutation, { client, meta }) =>
        invalidateTags(client, meta?.invalidates),
      // A refusal usually means that the screen showed outdated data.
      onError: (error, _variables, _result, _mutation, { client, meta }) => {
        if (!isTransientError(error)) {
          void invalidateTags(client, meta?.invalidates);
        }
      },
    }),
  });
  return queryClient;
}
