import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { FocusResponse } from '@/api/generated';
import {
  assignFocusMutation,
  listFocusAssignmentsOptions,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

/** Returns the user's recent and upcoming focus assignments, latest week first. */
export function useFocusAssignments(): UseQueryResult<FocusResponse[]> {
  return useQuery({
    ...listFocusAssignmentsOptions(),
    select: (list) => list.items,
    meta: { storage: 'always' },
  });
}

export function useAssignFocus(): ApiMutation<typeof assignFocusMutation> {
  return useMutation({ ...assignFocusMutation(), meta: { invalidates: ['focus', 'dashboard'] } });
}
