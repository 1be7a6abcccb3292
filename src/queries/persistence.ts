import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import type { DehydratedState, InfiniteData } from '@tanstack/react-query';
import type {
  PersistedClient,
  PersistQueryClientOptions,
} from '@tanstack/react-query-persist-client';
import Constants from 'expo-constants';

import { isTransientError } from '@/api/ApiError';
import { QUERY_CACHE_KEY, useAuthStore } from '@/stores/authSession';

// Android cannot read an AsyncStorage value above 2 MB, and the cache shares a 6 MB database with
// the outbox and the drafts.
const MAX_SIZE_BYTES = 1_500_000;
const MAX_RECENT_QUERY_COUNT = 60;
const MAX_PAGE_COUNT = 2;

type StoredQuery = DehydratedState['queries'][number];

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === 'object' && data !== null && 'pageParams' in data;
}

/** A generated query key holds the request's query parameters. */
function isSearchResult({ queryKey: [request] }: StoredQuery): boolean {
  return Boolean((request as { query?: { search?: string } }).query?.search);
}

function truncatePages(data: unknown): unknown {
  if (!isInfiniteData(data)) {
    return data;
  }
  return {
    pages: data.pages.slice(0, MAX_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT),
  };
}

/** Keeps the last good data and marks it stale. Errors are dropped because they hold the token. */
function resetQueryState(query: StoredQuery): StoredQuery {
  return {
    ...query,
    state: {
      ...query.state,
      data: truncatePages(query.state.data),
      status: 'success',
      error: null,
      fetchFailureReason: null,
      isInvalidated: true,
    },
  };
}

/** Returns those of `queries` that fit in MAX_SIZE_BYTES together, preferring the earlier ones. */
function limitTotalSize(queries: StoredQuery[]): StoredQuery[] {
  const keptQueries: StoredQuery[] = [];
  let remainingBytes = MAX_SIZE_BYTES;
  for (const query of queries) {
    const sizeBytes = new TextEncoder().encode(JSON.stringify(query)).length;
    if (sizeBytes <= remainingBytes) {
      keptQueries.push(query);
      remainingBytes -= sizeBytes;
    }
  }
  return keptQueries;
}

function serializeClient(client: PersistedClient): string {
  const { queries } = client.clientState;
  const requiredQueries = queries.filter((query) => query.meta?.storage === 'always');
  const recentQueries = queries
    .filter((query) => query.meta?.storage === undefined && !isSearchResult(query))
    .sort((first, second) => second.state.dataUpdatedAt - first.state.dataUpdatedAt)
    .slice(0, MAX_RECENT_QUERY_COUNT);
  const storedQueries = limitTotalSize([...requiredQueries, ...recentQueries].map(resetQueryState));
  return JSON.stringify({ ...client, clientState: { mutations: [], queries: storedQueries } });
}

export function createPersistOptions(
  userId: string,
): Omit<PersistQueryClientOptions, 'queryClient'> {
  // Writes are throttled, so one can arrive after sign-out has removed the cache.
  async function setItemWhileSignedIn(key: string, value: string): Promise<void> {
    if (useAuthStore.getState().session?.userId === userId) {
      await AsyncStorage.setItem(key, value);
    }
  }

  return {
    persister: createAsyncStoragePersister({
      key: QUERY_CACHE_KEY,
      storage: { ...AsyncStorage, setItem: setItemWhileSignedIn },
      serialize: serializeClient,
    }),
    maxAge: Infinity,
    // A cache that another account or another release wrote is dropped.
    buster: `${userId}:${Constants.expoConfig?.version}`,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ state }) =>
        state.data !== undefined && (!state.error || isTransientError(state.error)),
    },
  };
}
