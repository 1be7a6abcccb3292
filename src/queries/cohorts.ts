import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { CohortResponse, PersonResponse } from '@/api/generated';
import {
  deleteCohortMutation,
  listCohortsOptions,
  listStudentsInfiniteOptions,
  saveCohortMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages } from './pagination';
import type { ApiMutation } from './types';

const meta = { invalidates: ['cohorts', 'dashboard'] };

export function useCohorts(): UseQueryResult<CohortResponse[]> {
  return useQuery({ ...listCohortsOptions(), select: (list) => list.items });
}

export function useSaveCohort(): ApiMutation<typeof saveCohortMutation> {
  return useMutation({ ...saveCohortMutation(), meta });
}

export function useDeleteCohort(): ApiMutation<typeof deleteCohortMutation> {
  return useMutation({ ...deleteCohortMutation(), meta });
}

/** Loads every page of a cohort's members. */
export function useLoadCohortMembers(): UseMutationResult<PersonResponse[], Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (cohortId) => {
      const options = listStudentsInfiniteOptions({ query: { cohortId, limit: 100 } });
      return flattenPages(
        await queryClient.fetchInfiniteQuery({
          ...options,
          ...cursorPagination,
          pages: Infinity,
          networkMode: 'always',
        }),
      );
    },
  });
}
