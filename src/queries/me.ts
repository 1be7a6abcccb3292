import { useMutation, useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import type { GymResponse, MeResponse } from '@/api/generated';
import {
  getMeOptions,
  getMeQueryKey,
  updateMeMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import { createRequiredContext } from '@/lib/requiredContext';

import type { ApiMutation } from './types';

export type Member = MeResponse & { gym: GymResponse };

/** `useMe` returns the signed-in member on every screen after onboarding. */
export const [MeContext, useMe] = createRequiredContext<Member>('MeContext');

export function isMember(me: MeResponse): me is Member {
  return me.gym !== null;
}

export function useMeQuery(): UseQueryResult<MeResponse> {
  return useQuery({ ...getMeOptions(), meta: { storage: 'always' } });
}

export function useUpdateMe(): ApiMutation<typeof updateMeMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateMeMutation(),
    // One scope runs quick successive changes in order.
    scope: { id: 'updateMe' },
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: getMeQueryKey() });
      queryClient.setQueryData(getMeQueryKey(), me);
    },
  });
}
