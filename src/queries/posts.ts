import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  getPostStream,
  type ListPostsData,
  type PersonResponse,
  type PostResponse,
  type StreamResponse,
} from '@/api/generated';
import {
  createPostMutation,
  deletePostMutation,
  getPostOptions,
  listMentionCandidatesOptions,
  listPostRepliesInfiniteOptions,
  listPostsInfiniteOptions,
  setPostFollowedMutation,
  setPostLikedMutation,
  setPostPinnedMutation,
  updatePostMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { getProcessingPollInterval } from './media';
import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

const meta = { invalidates: ['discussions'] };

export type PostFilter = NonNullable<ListPostsData['query']>;

export function usePosts(coachId: string, filter: PostFilter): PagedQuery<PostResponse> {
  return useInfiniteQuery({
    ...listPostsInfiniteOptions({ path: { coachId }, query: filter }),
    ...cursorPagination,
    initialPageParam: { path: { coachId } },
    select: flattenPages,
    placeholderData: filter.search ? keepPreviousData : undefined,
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data && flattenPages(state.data)),
  });
}

export function usePost(id: string): UseQueryResult<PostResponse> {
  return useQuery({
    ...getPostOptions({ path: { id } }),
    refetchInterval: ({ state }) => getProcessingPollInterval(state.data && [state.data]),
  });
}

/** Returns the replies oldest first. The next page holds earlier replies. */
export function useReplies(id: string): PagedQuery<PostResponse> {
  return useInfiniteQuery({
    ...listPostRepliesInfiniteOptions({ path: { id } }),
    ...cursorPagination,
    initialPageParam: { path: { id } },
    select: (data) => flattenPages(data).reverse(),
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data && flattenPages(state.data)),
  });
}

export function useMentionCandidates(
  coachId: string,
  search: string,
): UseQueryResult<PersonResponse[]> {
  return useQuery({
    ...listMentionCandidatesOptions({ path: { coachId }, query: { search } }),
    select: (list) => list.items,
    placeholderData: keepPreviousData,
    meta: { storage: 'never' },
  });
}

export async function fetchPostStream(id: string): Promise<StreamResponse> {
  return (await getPostStream({ path: { id } })).data;
}

/** `onCreated` also runs if the user has left the screen, so that a sent draft is always cleared. */
export function useCreatePost(
  onCreated: (sentText: string) => void,
): ApiMutation<typeof createPostMutation> {
  return useMutation({
    ...createPostMutation(),
    meta,
    onSuccess: (_post, { body: request }) => onCreated(request.body),
  });
}

export function useUpdatePost(): ApiMutation<typeof updatePostMutation> {
  return useMutation({ ...updatePostMutation(), meta });
}

/** `onDeleted` runs before the refetch, whose 404 would unmount the post's screen. */
export function useDeletePost(onDeleted: () => void): ApiMutation<typeof deletePostMutation> {
  return useMutation({
    ...deletePostMutation(),
    onSuccess: (_data, _variables, _result, { client }) => {
      onDeleted();
      return invalidateTags(client, meta.invalidates);
    },
  });
}

export function useSetPostLiked(): ApiMutation<typeof setPostLikedMutation> {
  // One scope runs quick successive taps in order.
  return useMutation({ ...setPostLikedMutation(), meta, scope: { id: 'setPostLiked' } });
}

export function useSetPostPinned(): ApiMutation<typeof setPostPinnedMutation> {
  return useMutation({ ...setPostPinnedMutation(), meta });
}

export function useSetPostFollowed(): ApiMutation<typeof setPostFollowedMutation> {
  return useMutation({ ...setPostFollowedMutation(), meta });
}
