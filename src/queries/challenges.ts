import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import {
  type ChallengeDetailResponse,
  type ChallengeEntryResponse,
  type ChallengeResponse,
  getChallengeEntryStream,
  type StreamResponse,
} from '@/api/generated';
import {
  deleteChallengeEntryMutation,
  deleteChallengeMutation,
  getChallengeOptions,
  getCurrentChallengeOptions,
  listChallengeEntriesInfiniteOptions,
  listChallengesInfiniteOptions,
  saveChallengeEntryMutation,
  saveChallengeMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { getProcessingPollInterval } from './media';
import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { XP_TAGS } from './progress';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

const entryMeta = { invalidates: ['challenges', ...XP_TAGS] };

export function useChallenges(): PagedQuery<ChallengeResponse> {
  return useInfiniteQuery({
    ...listChallengesInfiniteOptions(),
    ...cursorPagination,
    select: flattenPages,
  });
}

export function useCurrentChallenge(): UseQueryResult<ChallengeResponse | null> {
  return useQuery({ ...getCurrentChallengeOptions(), select: (response) => response.challenge });
}

export function useChallenge(id: string): UseQueryResult<ChallengeDetailResponse> {
  return useQuery({
    ...getChallengeOptions({ path: { id } }),
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data?.video ? [state.data.video] : []),
  });
}

export function useChallengeEntries(id: string): PagedQuery<ChallengeEntryResponse> {
  return useInfiniteQuery({
    ...listChallengeEntriesInfiniteOptions({ path: { id } }),
    ...cursorPagination,
    initialPageParam: { path: { id } },
    select: flattenPages,
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data && flattenPages(state.data)),
  });
}

export async function fetchEntryStream(id: string): Promise<StreamResponse> {
  return (await getChallengeEntryStream({ path: { id } })).data;
}

export function useSaveChallenge(): ApiMutation<typeof saveChallengeMutation> {
  return useMutation({ ...saveChallengeMutation(), meta: { invalidates: ['challenges'] } });
}

/** `onDeleted` runs before the refetch, whose 404 would unmount the challenge's screen. */
export function useDeleteChallenge(
  onDeleted: () => void,
): ApiMutation<typeof deleteChallengeMutation> {
  return useMutation({
    ...deleteChallengeMutation(),
    onSuccess: (_data, _variables, _result, { client }) => {
      onDeleted();
      return invalidateTags(client, ['challenges']);
    },
  });
}

export function useSaveChallengeEntry(): ApiMutation<typeof saveChallengeEntryMutation> {
  return useMutation({ ...saveChallengeEntryMutation(), meta: entryMeta });
}

export function useDeleteChallengeEntry(): ApiMutation<typeof deleteChallengeEntryMutation> {
  return useMutation({ ...deleteChallengeEntryMutation(), meta: entryMeta });
}
