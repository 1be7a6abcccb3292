import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PathResponse, PathSummary } from '@/api/generated';
import {
  completePathStepMutation,
  deletePathMutation,
  getPathOptions,
  listPathsOptions,
  listStudentPathsOptions,
  resetPathStepMutation,
  savePathMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { getProcessingPollInterval } from './media';
import { XP_TAGS } from './progress';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

const PATH_TAGS = ['paths', 'materials', 'feedback'];
const completionMeta = { invalidates: [...PATH_TAGS, ...XP_TAGS] };

export function usePaths(): UseQueryResult<PathSummary[]> {
  return useQuery({ ...listPathsOptions(), select: (list) => list.items });
}

export function useStudentPaths(id: string): UseQueryResult<PathSummary[]> {
  return useQuery({ ...listStudentPathsOptions({ path: { id } }), select: (list) => list.items });
}

export function usePath(id: string): UseQueryResult<PathResponse> {
  return useQuery({
    ...getPathOptions({ path: { id } }),
    refetchInterval: ({ state }) =>
      getProcessingPollInterval(state.data?.steps.flatMap((step) => step.video ?? [])),
  });
}

export function useSavePath(): ApiMutation<typeof savePathMutation> {
  return useMutation({ ...savePathMutation(), meta: { invalidates: PATH_TAGS } });
}

/** `onDeleted` runs before the refetch, whose 404 would unmount the path's screen. */
export function useDeletePath(onDeleted: () => void): ApiMutation<typeof deletePathMutation> {
  return useMutation({
    ...deletePathMutation(),
    onSuccess: (_data, _variables, _result, { client }) => {
      onDeleted();
      return invalidateTags(client, PATH_TAGS);
    },
  });
}

export function useCompletePathStep(): ApiMutation<typeof completePathStepMutation> {
  return useMutation({ ...completePathStepMutation(), meta: completionMeta });
}

export function useResetPathStep(): ApiMutation<typeof resetPathStepMutation> {
  return useMutation({ ...resetPathStepMutation(), meta: completionMeta });
}
