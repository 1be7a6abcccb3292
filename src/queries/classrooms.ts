import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type {
  ClassroomItemResponse,
  ClassroomResponse,
  ClassroomSummary,
  CoachPickerResponse,
  ItemPlacementResponse,
  ListClassroomItemsData,
  VideoSummary,
} from '@/api/generated';
import {
  deleteClassroomLabelMutation,
  getClassroomOptions,
  getVideoPlacementOptions,
  listClassroomItemsInfiniteOptions,
  listClassroomPreviewsOptions,
  listClassroomsOptions,
  listClassroomsQueryKey,
  recordClassroomVisitMutation,
  removeClassroomItemMutation,
  reorderClassroomLabelsMutation,
  requestClassroomAccessMutation,
  saveClassroomItemMutation,
  saveClassroomLabelMutation,
  searchClassroomDirectoryInfiniteOptions,
  updateClassroomMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { getProcessingPollInterval } from './media';
import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import type { ApiMutation } from './types';
import { VIDEO_TAGS } from './videos';

const meta = { invalidates: ['classroom', 'discussions'] };

export function useClassrooms(): UseQueryResult<CoachPickerResponse> {
  return useQuery({ ...listClassroomsOptions(), meta: { storage: 'always' } });
}

export function useClassroom(coachId: string): UseQueryResult<ClassroomResponse> {
  return useQuery(getClassroomOptions({ path: { coachId } }));
}

export function useClassroomItems(
  coachId: string,
  filter: NonNullable<ListClassroomItemsData['query']>,
): PagedQuery<ClassroomItemResponse> {
  return useInfiniteQuery({
    ...listClassroomItemsInfiniteOptions({ path: { coachId }, query: filter }),
    ...cursorPagination,
    initialPageParam: { path: { coachId } },
    select: flattenPages,
    placeholderData: filter.search ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data && flattenPages(state.data)),
  });
}

export function useClassroomPreviews(coachId: string): UseQueryResult<VideoSummary[]> {
  return useQuery({
    ...listClassroomPreviewsOptions({ path: { coachId } }),
    select: (list) => list.items,
  });
}

export function useClassroomDirectory(
  search: string,
): PagedQuery<ClassroomSummary & { id: string }> {
  return useInfiniteQuery({
    ...searchClassroomDirectoryInfiniteOptions({ query: { search } }),
    ...cursorPagination,
    select: (data) => flattenPages(data).map((entry) => ({ ...entry, id: entry.coach.id })),
    placeholderData: keepPreviousData,
    meta: { storage: 'never' },
  });
}

export function useVideoPlacement(id: string): UseQueryResult<ItemPlacementResponse> {
  return useQuery(getVideoPlacementOptions({ path: { id } }));
}

export function useRecordClassroomVisit(): ApiMutation<typeof recordClassroomVisitMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...recordClassroomVisitMutation(),
    // One scope keeps quick switches in order, so that the server stores the last coach.
    scope: { id: 'recordClassroomVisit' },
    onSuccess: () => queryClient.invalidateQueries({ queryKey: listClassroomsQueryKey() }),
  });
}

export function useRequestClassroomAccess(): ApiMutation<typeof requestClassroomAccessMutation> {
  return useMutation({ ...requestClassroomAccessMutation(), meta });
}

export function useUpdateClassroom(): ApiMutation<typeof updateClassroomMutation> {
  return useMutation({ ...updateClassroomMutation(), meta });
}

export function useSaveClassroomLabel(): ApiMutation<typeof saveClassroomLabelMutation> {
  return useMutation({ ...saveClassroomLabelMutation(), meta });
}

export function useReorderClassroomLabels(): ApiMutation<typeof reorderClassroomLabelsMutation> {
  return useMutation({ ...reorderClassroomLabelsMutation(), meta });
}

export function useDeleteClassroomLabel(): ApiMutation<typeof deleteClassroomLabelMutation> {
  return useMutation({ ...deleteClassroomLabelMutation(), meta });
}

export function useSaveClassroomItem(): ApiMutation<typeof saveClassroomItemMutation> {
  return useMutation({ ...saveClassroomItemMutation(), meta: { invalidates: VIDEO_TAGS } });
}

export function useRemoveClassroomItem(): ApiMutation<typeof removeClassroomItemMutation> {
  return useMutation({ ...removeClassroomItemMutation(), meta: { invalidates: VIDEO_TAGS } });
}
