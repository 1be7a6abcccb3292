import { useMutation, useQuery } from '@tanstack/react-query';

import type { MediaResponse } from '@/api/generated';
import {
  getPhotoAccessOptions,
  setProfilePhotoMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

// The server signs the prefix for at least 24 hours.
const PHOTO_ACCESS_STALE_TIME_MS = 6 * 60 * 60 * 1000;
const PROCESSING_POLL_INTERVAL_MS = 1500;

/** Returns the `refetchInterval` of a query that holds `items`. */
export function getProcessingPollInterval(
  items: { media: MediaResponse | null }[] = [],
): number | false {
  return items.some((item) => item.media?.status === 'processing') && PROCESSING_POLL_INTERVAL_MS;
}

export function usePhotoUrl(photoId: string): string | undefined {
  const { data: access } = useQuery({
    ...getPhotoAccessOptions(),
    staleTime: PHOTO_ACCESS_STALE_TIME_MS,
    meta: { storage: 'always' },
  });
  return access && access.urlPrefix + photoId;
}

export function useSetProfilePhoto(): ApiMutation<typeof setProfilePhotoMutation> {
  return useMutation({ ...setProfilePhotoMutation(), meta: { invalidates: ['me'] } });
}
