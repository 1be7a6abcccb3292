import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isTransientError } from '@/api/ApiError';
import {
  getVideoStream,
  type ListVideosData,
  type StreamResponse,
  type VideoNoteResponse,
  type VideoResponse,
  type VideoSummary,
} from '@/api/generated';
import {
  deleteVideoMutation,
  deleteVideoNoteMutation,
  getVideoOptions,
  getVideoQueryKey,
  listVideoNotesOptions,
  listVideosInfiniteOptions,
  saveVideoNoteMutation,
  saveWatchProgressMutation,
  setVideoWatchedMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { getProcessingPollInterval } from './media';
import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

/** The tags of every router whose responses embed a VideoSummary. */
export const VIDEO_TAGS = ['videos', 'classroom', 'paths', 'challenges'];

const MAX_PROGRESS_RETRY_COUNT = 3;

export function useVideos(filter: ListVideosData['query'] = {}): PagedQuery<VideoSummary> {
  return useInfiniteQuery({
    ...listVideosInfiniteOptions({ query: filter }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data && flattenPages(state.data)),
  });
}

export function useVideo(id: string): UseQueryResult<VideoResponse> {
  return useQuery({
    ...getVideoOptions({ path: { id } }),
    // Another device may have moved the resume position.
    refetchOnMount: 'always',
    refetchInterval: ({ state }) => getProcessingPollInterval(state.data && [state.data]),
  });
}

/** Not a query: each signed URL follows a fresh access check. */
export async function fetchVideoStream(id: string): Promise<StreamResponse> {
  return (await getVideoStream({ path: { id } })).data;
}

/** `onDeleted` runs before the refetch, whose 404 would unmount the video's screen. */
export function useDeleteVideo(onDeleted: () => void): ApiMutation<typeof deleteVideoMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteVideoMutation(),
    onSuccess: () => {
      onDeleted();
      return invalidateTags(queryClient, VIDEO_TAGS);
    },
  });
}

export function useSetVideoWatched(): ApiMutation<typeof setVideoWatchedMutation> {
  return useMutation({ ...setVideoWatchedMutation(), meta: { invalidates: VIDEO_TAGS } });
}

export interface ProgressReport {
  positionSec: number;
  durationSec: number;
  isPlaying: boolean;
}

/** Returns a function that saves the position. Lists are refreshed once playback has stopped. */
export function useProgressReporter(id: string): (report: ProgressReport) => void {
  const queryClient = useQueryClient();
  const { mutateAsync } = useMutation({
    ...saveWatchProgressMutation(),
    // An offline report waits for the connection. `recordedAt` makes a late one harmless.
    networkMode: 'online',
    retry: (count, error) => count < MAX_PROGRESS_RETRY_COUNT && isTransientError(error),
  });

  return ({ positionSec, durationSec, isPlaying }) => {
    const body = { positionSec, durationSec, recordedAt: new Date().toISOString() };
    const queryKey = getVideoQueryKey({ path: { id } });
    mutateAsync({ path: { id }, body }).then(
      () => invalidateTags(queryClient, isPlaying ? [] : VIDEO_TAGS),
      // If access has ended, the refetch replaces the player with the upsell.
      () => queryClient.invalidateQueries({ queryKey }),
    );
  };
}

export function useVideoNotes(id: string): UseQueryResult<VideoNoteResponse[]> {
  return useQuery({ ...listVideoNotesOptions({ path: { id } }), select: (list) => list.items });
}

export function useSaveVideoNote(): ApiMutation<typeof saveVideoNoteMutation> {
  return useMutation({ ...saveVideoNoteMutation(), meta: { invalidates: ['videos'] } });
}

export function useDeleteVideoNote(): ApiMutation<typeof deleteVideoNoteMutation> {
  return useMutation({ ...deleteVideoNoteMutation(), meta: { invalidates: ['videos'] } });
}
