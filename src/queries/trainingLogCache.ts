import type { InfiniteData, QueryClient } from '@tanstack/react-query';

import type { ListTrainingLogsResponse, TrainingLogResponse } from '@/api/generated';
import {
  getTrainingLogQueryKey,
  listTrainingLogsInfiniteQueryKey,
} from '@/api/generated/@tanstack/react-query.gen';

import { flattenPages, prependIfMissing } from './pagination';

type CachedList = InfiniteData<ListTrainingLogsResponse>;

export function findCachedLog(
  queryClient: QueryClient,
  logId: string,
): TrainingLogResponse | undefined {
  return queryClient
    .getQueriesData<CachedList>({ queryKey: listTrainingLogsInfiniteQueryKey() })
    .flatMap(([, list]) => (list ? flattenPages(list) : []))
    .find((log) => log.id === logId);
}

/** Returns the cached pages of the unfiltered history, newest first. */
export function listRecentCachedLogs(queryClient: QueryClient): TrainingLogResponse[] {
  const list = queryClient.getQueryData<CachedList>(listTrainingLogsInfiniteQueryKey());
  return list ? flattenPages(list) : [];
}

function replaceInList(
  list: CachedList,
  logId: string,
  savedLog: TrainingLogResponse | null,
): CachedList {
  const pages = list.pages.map((page) => ({
    ...page,
    items: page.items.flatMap((log) => (log.id === logId ? (savedLog ?? []) : log)),
  }));
  return { ...list, pages };
}

/** Writes an accepted change to the cache. `savedLog` is null for a deletion. */
export function replaceCachedLog(
  queryClient: QueryClient,
  logId: string,
  savedLog: TrainingLogResponse | null,
): void {
  const listKey = listTrainingLogsInfiniteQueryKey();
  queryClient.setQueriesData<CachedList>(
    { queryKey: listKey },
    (list) => list && replaceInList(list, logId, savedLog),
  );
  if (savedLog) {
    queryClient.setQueryData<CachedList>(
      listKey,
      (list) => list && prependIfMissing(list, savedLog),
    );
    queryClient.setQueryData(getTrainingLogQueryKey({ path: { id: logId } }), savedLog);
  }
}
