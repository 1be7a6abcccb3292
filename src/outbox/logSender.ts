import type { QueryClient } from '@tanstack/react-query';

import { deleteTrainingLog, saveTrainingLog, type TrainingLogResponse } from '@/api/generated';
import { progressQueryOptions } from '@/queries/progress';
import { invalidateTags } from '@/queries/queryClient';
import { replaceCachedLog } from '@/queries/trainingLogCache';

import { applyChangeToProgress } from './logPreview';
import type { LogChange } from './types';

const AFFECTED_TAGS = ['training', 'progress', 'feedback', 'dashboard'];

async function requestChange(
  change: LogChange,
  signal: AbortSignal,
): Promise<TrainingLogResponse | null> {
  const path = { id: change.recordId };
  if (change.type === 'deleteTrainingLog') {
    await deleteTrainingLog({ path, signal });
    return null;
  }
  const { games, ...fields } = change.log;
  const body = {
    ...fields,
    gameIds: games.map((game) => game.id),
    keepsClassName: fields.className !== null,
  };
  return (await saveTrainingLog({ path, body, signal })).data;
}

export async function sendLogChange(
  queryClient: QueryClient,
  change: LogChange,
  signal: AbortSignal,
): Promise<() => void> {
  const { queryKey } = progressQueryOptions;
  // A progress request that overlaps the upload could count this change, which the preview adds
  // again. `prefetchQuery` waits for the request in flight.
  if (queryClient.isFetching({ queryKey })) {
    await queryClient.prefetchQuery(progressQueryOptions);
  }
  const savedLog = await requestChange(change, signal);

  return () => {
    replaceCachedLog(queryClient, change.recordId, savedLog);
    queryClient.setQueryData(
      queryKey,
      (progress) => progress && applyChangeToProgress(progress, change),
    );
    void invalidateTags(queryClient, AFFECTED_TAGS);
  };
}
