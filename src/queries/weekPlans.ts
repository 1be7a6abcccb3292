import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import { isTransientError } from '@/api/ApiError';
import type { PhaseCountsResponse, PlanSettings, WeekPlanResponse } from '@/api/generated';
import {
  addPlannedGameMutation,
  commitWeekPlanMutation,
  discardWeekPlanMutation,
  fillWeekPlanMutation,
  getPhaseCountsOptions,
  getWeekPlanOptions,
  getWeekPlanQueryKey,
  refreshWeekPlanMutation,
  removePlannedGameMutation,
  replacePlannedGameMutation,
} from '@/api/generated/@tanstack/react-query.gen';
import type { IsoDate } from '@/lib/dates';

import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

export function useWeekPlan(weekStart: IsoDate): UseQueryResult<WeekPlanResponse> {
  // Changes to the timetable do not invalidate plans, so each visit refetches.
  return useQuery({ ...getWeekPlanOptions({ path: { weekStart } }), staleTime: 0 });
}

export function usePhaseCounts({
  systems,
  isCustomLane,
  partnerId,
}: PlanSettings): UseQueryResult<PhaseCountsResponse> {
  return useQuery({
    ...getPhaseCountsOptions({ query: { systems, isCustomLane, partnerId } }),
    placeholderData: keepPreviousData,
  });
}

interface PlanMutationOptions {
  scope: { id: string };
  onSuccess: (plan: WeekPlanResponse) => Promise<void>;
  onError: (error: unknown) => Promise<void>;
}

/** Every write returns the whole plan. One scope applies the responses in request order. */
function usePlanMutationOptions(): PlanMutationOptions {
  const queryClient = useQueryClient();
  return {
    scope: { id: 'weekPlan' },
    onSuccess: async (plan) => {
      const queryKey = getWeekPlanQueryKey({ path: { weekStart: plan.weekStart } });
      await queryClient.cancelQueries({ queryKey });
      queryClient.setQueryData(queryKey, plan);
    },
    onError: (error) => invalidateTags(queryClient, isTransientError(error) ? [] : ['planning']),
  };
}

export function useFillWeekPlan(): ApiMutation<typeof fillWeekPlanMutation> {
  return useMutation({ ...fillWeekPlanMutation(), ...usePlanMutationOptions() });
}

export function useRefreshWeekPlan(): ApiMutation<typeof refreshWeekPlanMutation> {
  return useMutation({ ...refreshWeekPlanMutation(), ...usePlanMutationOptions() });
}

export function useDiscardWeekPlan(): ApiMutation<typeof discardWeekPlanMutation> {
  return useMutation({ ...discardWeekPlanMutation(), ...usePlanMutationOptions() });
}

export function useCommitWeekPlan(): ApiMutation<typeof commitWeekPlanMutation> {
  return useMutation({
    ...commitWeekPlanMutation(),
    ...usePlanMutationOptions(),
    meta: { invalidates: ['schedule', 'games'] },
  });
}

export function useAddPlannedGame(): ApiMutation<typeof addPlannedGameMutation> {
  return useMutation({ ...addPlannedGameMutation(), ...usePlanMutationOptions() });
}

export function useRemovePlannedGame(): ApiMutation<typeof removePlannedGameMutation> {
  return useMutation({ ...removePlannedGameMutation(), ...usePlanMutationOptions() });
}

export function useReplacePlannedGame(): ApiMutation<typeof replacePlannedGameMutation> {
  return useMutation({ ...replacePlannedGameMutation(), ...usePlanMutationOptions() });
}
