import {
  keepPreviousData,
  useInfiniteQuery,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import type { ListTrainingLogsData } from '@/api/generated';
import {
  getTrainingLogOptions,
  listTrainingLogsInfiniteOptions,
} from '@/api/generated/@tanstack/react-query.gen';
import { matchesSearch } from '@/lib/text';
import { listUnsyncedLogs, mergeUnsyncedLogs, type TrainingLog } from '@/outbox/logPreview';
import { useOutboxEntries } from '@/outbox/OutboxContext';

import { cursorPagination, flattenPages } from './pagination';
import { findCachedLog, listRecentCachedLogs } from './trainingLogCache';
import type { ListQueryState, QueryState } from './types';

type LogFilter = Omit<NonNullable<ListTrainingLogsData['query']>, 'cursor' | 'limit'>;

function matchesLogFilter(log: TrainingLog, filter: LogFilter = {}): boolean {
  const isInRange =
    log.date >= (filter.startDate ?? log.date) && log.date <= (filter.endDate ?? log.date);
  const texts = [
    log.className,
    log.notes,
    ...log.rolls.flatMap((roll) => [roll.partner, roll.notes]),
    ...log.games.map((game) => game.title),
  ];
  const hasMatchingTag = [...log.wentWell, ...log.struggledWith].some((system) =>
    filter.searchSystems?.includes(system),
  );
  return isInRange && (hasMatchingTag || matchesSearch(texts.join(' '), filter.search ?? ''));
}

/**
 * Returns the user's logs, newest first, including those that are still in the outbox. Offline, a
 * `filter` with no cached result is applied to the recent cached logs.
 */
export function useTrainingLogs(filter?: LogFilter): ListQueryState<TrainingLog> {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries();
  const query = useInfiniteQuery({
    ...listTrainingLogsInfiniteOptions({ query: filter }),
    ...cursorPagination,
    select: flattenPages,
    ...(!filter && { meta: { storage: 'always' } }),
    ...(filter?.search && { placeholderData: keepPreviousData }),
  });

  function isMatch(log: TrainingLog): boolean {
    return matchesLogFilter(log, filter);
  }

  if (query.isPaused && (query.isPlaceholderData || !query.data)) {
    const cachedLogs = listRecentCachedLogs(queryClient).filter(isMatch);
    const logs = mergeUnsyncedLogs(cachedLogs, entries, isMatch);
    return { ...query, isPlaceholderData: false, data: logs.length > 0 ? logs : undefined };
  }
  const logs = mergeUnsyncedLogs(query.data ?? [], entries, isMatch);
  return { ...query, data: query.data || logs.length > 0 ? logs : undefined };
}

export function useTrainingLog(logId: string): QueryState<TrainingLog> {
  const queryClient = useQueryClient();
  const entries = useOutboxEntries().filter((entry) => entry.change.recordId === logId);
  const query = useQuery({
    ...getTrainingLogOptions({ path: { id: logId } }),
    enabled: entries.length === 0,
    initialData: () => findCachedLog(queryClient, logId),
    initialDataUpdatedAt: 0,
  });
  const [unsyncedLog] = listUnsyncedLogs(entries);
  return unsyncedLog ? { ...query, data: unsyncedLog, error: null } : query;
}
