import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { getProgress, getStatistics, type StatisticsResponse } from '@/api/generated';
import { getToday } from '@/lib/dates';
import { applyChangeToProgress, isLogEntry, type Progress } from '@/outbox/logPreview';
import { useOutboxEntries } from '@/outbox/OutboxContext';

/** The tags of every router whose responses hold XP or skill points. */
export const XP_TAGS = ['progress', 'dashboard'];

// These keys omit `localDate`, so that yesterday's cache still opens offline today.
export const progressQueryOptions = queryOptions({
  queryKey: [{ _id: 'getProgress', tags: ['progress'] }],
  queryFn: async ({ signal }): Promise<Progress> =>
    (await getProgress({ query: { localDate: getToday() }, signal })).data,
  meta: { storage: 'always' },
});

/** Returns the server's progress with the pending log changes applied. */
export function useProgress(): UseQueryResult<Progress> {
  const pendingChanges = useOutboxEntries()
    .filter(isLogEntry)
    .filter((entry) => !entry.rejection)
    .map((entry) => entry.change);
  return useQuery({
    ...progressQueryOptions,
    // A refetch could include a change whose response is still on its way, and count it twice.
    enabled: (query) => pendingChanges.length === 0 || query.state.data === undefined,
    select: (progress) => pendingChanges.reduce(applyChangeToProgress, progress),
  });
}

export function useStatistics(): UseQueryResult<StatisticsResponse> {
  return useQuery({
    queryKey: [{ _id: 'getStatistics', tags: ['progress'] }],
    queryFn: async ({ signal }) =>
      (await getStatistics({ query: { localDate: getToday() }, signal })).data,
    meta: { storage: 'always' },
  });
}
