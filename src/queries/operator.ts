import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { OperatorResponse } from '@/api/generated';
import { getOperatorOptions } from '@/api/generated/@tanstack/react-query.gen';

export function useOperator(): UseQueryResult<OperatorResponse> {
  return useQuery(getOperatorOptions());
}
