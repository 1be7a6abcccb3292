import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { CohortResponse } from '@/api/generated';
import {
  deleteCohortMutation,
  listCohortsOptions,
  saveCohortMutation,
} from '@/api/generated/@tanstack/react-query.gen';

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
