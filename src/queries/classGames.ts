import { useMutation, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { GameResponse } from '@/api/generated';
import {
  addGameToClassesMutation,
  listClassGamesOptions,
  removeClassGameMutation,
  reorderClassGamesMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import type { ApiMutation } from './types';

const meta = { invalidates: ['schedule', 'planning', 'games'] };

/** Returns the games of a class with their rules. A ClassResponse holds only their summaries. */
export function useClassGames(classId: string): UseQueryResult<GameResponse[]> {
  return useQuery({
    ...listClassGamesOptions({ path: { id: classId } }),
    select: (list) => list.items,
  });
}

export function useAddGameToClasses(): ApiMutation<typeof addGameToClassesMutation> {
  return useMutation({ ...addGameToClassesMutation(), meta });
}

export function useReorderClassGames(): ApiMutation<typeof reorderClassGamesMutation> {
  return useMutation({ ...reorderClassGamesMutation(), meta });
}

export function useRemoveClassGame(): ApiMutation<typeof removeClassGameMutation> {
  return useMutation({ ...removeClassGameMutation(), meta });
}
