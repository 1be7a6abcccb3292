import { useInfiniteQuery, useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CheckInResponse, InboxCheckInResponse } from '@/api/generated';
import {
  listCheckInInboxInfiniteOptions,
  listCheckInsInfiniteOptions,
  replyToCheckInMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { useOutbox, useOutboxEntries } from '@/outbox/OutboxContext';
import { getSyncState, type SyncState } from '@/outbox/types';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation, ListQueryState } from './types';

export type CheckIn = CheckInResponse & SyncState;

/** Returns the user's check-ins, newest first, including those that are still in the outbox. */
export function useCheckIns(): ListQueryState<CheckIn> {
  const unsyncedCheckIns = useOutboxEntries()
    .flatMap((entry) =>
      entry.change.type === 'saveCheckIn'
        ? { ...entry.change.checkIn, ...getSyncState(entry) }
        : [],
    )
    .reverse();
  const query = useInfiniteQuery({
    ...listCheckInsInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
    refetchOnMount: 'always',
  });
  const unsyncedIds = unsyncedCheckIns.map((checkIn) => checkIn.id);
  const checkIns = [
    ...unsyncedCheckIns,
    ...(query.data ?? []).filter(({ id }) => !unsyncedIds.includes(id)),
  ];
  return { ...query, data: query.data || checkIns.length > 0 ? checkIns : undefined };
}

export function useSaveCheckIn(): UseMutationResult<
  void,
  Error,
  Pick<CheckIn, 'id' | 'mood' | 'note'>
> {
  const outbox = useOutbox();
  return useMutation({
    mutationFn: (content) => {
      const checkIn = {
        ...content,
        createdAt: new Date().toISOString(),
        replyText: null,
        repliedAt: null,
      };
      return outbox.enqueueChange({ type: 'saveCheckIn', recordId: checkIn.id, checkIn });
    },
  });
}

export function useCheckInInbox(authorId?: string): PagedQuery<InboxCheckInResponse> {
  return useInfiniteQuery({
    ...listCheckInInboxInfiniteOptions({ query: { authorId } }),
    ...cursorPagination,
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

export function useReplyToCheckIn(): ApiMutation<typeof replyToCheckInMutation> {
  return useMutation({
    ...replyToCheckInMutation(),
    meta: { invalidates: ['checkIns', 'dashboard', 'notifications'] },
  });
}
