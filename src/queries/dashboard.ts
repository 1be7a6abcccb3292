import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { DashboardResponse, LeaderboardPeriod, LeaderboardResponse } from '@/api/generated';
import {
  getDashboardOptions,
  getLeaderboardOptions,
} from '@/api/generated/@tanstack/react-query.gen';

export function useDashboard(): UseQueryResult<DashboardResponse> {
  return useQuery({ ...getDashboardOptions(), meta: { storage: 'always' } });
}

export function useLeaderboard(period: LeaderboardPeriod): UseQueryResult<LeaderboardResponse> {
  return useQuery({
    ...getLeaderboardOptions({ query: { period } }),
    placeholderData: keepPreviousData,
  });
}
