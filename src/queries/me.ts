import {
  type QueryClient,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { getMe, type GymResponse, type MeResponse } from '@/api/generated';
import { getMeQueryKey, updateMeMutation } from '@/api/generated/@tanstack/react-query.gen';
import { createRequiredContext } from '@/lib/requiredContext';

import type { ApiMutation } from './types';

export type Member = MeResponse & { gym: GymResponse };

/** `useMe` returns the signed-in member on every screen after onboarding. */
export const [MeContext, useMe] = createRequiredContext<Member>('MeContext');

export function isMember(me: MeResponse): me is Member {
  return me.gym !== null;
}

/** Call it before caching `me`, so that no screen of the next gym renders the former gym's data. */
function removeQueriesIfGymChanged(queryClient: QueryClient, me: MeResponse): void {
  const cachedMe = queryClient.getQueryData<MeResponse>(getMeQueryKey());
  if (cachedMe && cachedMe.gym?.id !== me.gym?.id) {
    const meQuery = queryClient.getQueryCache().find({ queryKey: getMeQueryKey() });
    queryClient.removeQueries({ predicate: (query) => query !== meQuery });
  }
}

export function useMeQuery(): UseQueryResult<MeResponse> {
  return useQuery({
    queryKey: getMeQueryKey(),
    queryFn: async ({ client, signal }) => {
      const { data: me } = await getMe({ signal });
      removeQueriesIfGymChanged(client, me);
      return me;
    },
    meta: { storage: 'always' },
  });
}

export function useUpdateMe(): ApiMutation<typeof updateMeMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...updateMeMutation(),
    // One scope runs quick successive changes in order.
    scope: { id: 'updateMe' },
    onSuccess: async (me) => {
      await queryClient.cancelQueries({ queryKey: getMeQueryKey() });
      removeQueriesIfGymChanged(queryClient, me);
      queryClient.setQueryData(getMeQueryKey(), me);
    },
  });
}
