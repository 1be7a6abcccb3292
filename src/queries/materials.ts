import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { MaterialListResponse } from '@/api/generated';
import { listMaterialsOptions } from '@/api/generated/@tanstack/react-query.gen';

export type Material = MaterialListResponse['items'][number];

export function useMaterials(area: string): UseQueryResult<Material[]> {
  return useQuery({ ...listMaterialsOptions({ query: { area } }), select: (list) => list.items });
}
