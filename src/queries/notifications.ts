import { useInfiniteQuery, useMutation, useQuery } from '@tanstack/react-query';

import type { NotificationResponse } from '@/api/generated';
import {
  countUnreadNotificationsOptions,
  listNotificationsInfiniteOptions,
  markNotificationReadMutation,
  markNotificationsReadMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';

const meta = { invalidates: ['notifications'] };

export function useNotifications(): PagedQuery<NotificationResponse> {
  return useInfiniteQuery({
    ...listNotificationsInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
    refetchOnMount: 'always',
  });
}

export function useUnreadNotificationCount(): number {
  return useQuery(countUnreadNotificationsOptions()).data?.unreadCount ?? 0;
}

export function useMarkNotificationRead(): ApiMutation<typeof markNotificationReadMutation> {
  return useMutation({ ...markNotificationReadMutation(), meta });
}

export function useMarkNotificationsRead(): ApiMutation<typeof markNotificationsReadMutation> {
  return useMutation({ ...markNotificationsReadMutation(), meta });
}
