import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { PersonResponse, TimeZoneResponse } from '@/api/generated';
import {
  createGymMutation,
  joinGymMutation,
  replaceInviteCodeMutation,
  listMembersInfiniteOptions,
  listTimeZonesOptions,
  updateGymMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

export function useCreateGym(): ApiMutation<typeof createGymMutation> {
  return useMutation({ ...createGymMutation(), meta: { invalidates: ['me'] } });
}

export function useJoinGym(): ApiMutation<typeof joinGymMutation> {
  return useMutation({ ...joinGymMutation(), meta: { invalidates: ['me'] } });
}

export function useMembers(search = ''): PagedQuery<PersonResponse> {
  return useInfiniteQuery({
    ...listMembersInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useReplaceInviteCode(): ApiMutation<typeof replaceInviteCodeMutation> {
  return useMutation({ ...replaceInviteCodeMutation(), meta: { invalidates: ['me'] } });
}

export function useUpdateGym(): ApiMutation<typeof updateGymMutation> {
  return useMutation({
    ...updateGymMutation(),
    // The start instants of classes, and so their reminders, follow the time zone.
    meta: { invalidates: ['me', 'schedule'] },
    // One scope runs quick successive changes in order.
    scope: { id: 'updateGym' },
  });
}

export function useTimeZones(search: string): UseQueryResult<TimeZoneResponse[]> {
  return useQuery({
    ...listTimeZonesOptions({ query: { search } }),
    select: (list) => list.items,
    placeholderData: keepPreviousData,
    meta: { storage: 'never' },
  });
}
