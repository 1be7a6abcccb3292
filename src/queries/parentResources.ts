import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { VideoSummary } from '@/api/generated';
import {
  listParentResourcesOptions,
  replaceParentResourcesMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

export function useParentResources(): UseQueryResult<VideoSummary[]> {
  return useQuery({ ...listParentResourcesOptions(), select: (list) => list.items });
}

export function useReplaceParentResources(): ApiMutation<typeof replaceParentResourcesMutation> {
  return useMutation({ ...replaceParentResourcesMutation(), meta: { invalidates: ['videos'] } });
}
