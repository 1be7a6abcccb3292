import type { QueryClient } from '@tanstack/react-query';

import { saveCheckIn } from '@/api/generated';
import { listCheckInsInfiniteOptions } from '@/api/generated/@tanstack/react-query.gen';
import { prependIfMissing } from '@/queries/pagination';
import { invalidateTags } from '@/queries/queryClient';

import type { SaveCheckInChange } from './types';

export async function sendCheckIn(
  queryClient: QueryClient,
  { checkIn }: SaveCheckInChange,
  signal: AbortSignal,
): Promise<() => void> {
  const response = await saveCheckIn({ path: { id: checkIn.id }, body: checkIn, signal });
  return () => {
    queryClient.setQueryData(
      listCheckInsInfiniteOptions().queryKey,
      (list) => list && prependIfMissing(list, response.data),
    );
    void invalidateTags(queryClient, ['checkIns']);
  };
}
