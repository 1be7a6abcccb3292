import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { GameDetailResponse, GameResponse, ListGamesData } from '@/api/generated';
import {
  createGameMutation,
  deleteGameMutation,
  getGameOptions,
  listGamesInfiniteOptions,
  setGameArchivedMutation,
  updateGameMutation,
} from '@/api/generated/@tanstack/react-query.gen';

import { cursorPagination, flattenPages, type PagedQuery } from './pagination';
import { invalidateTags } from './queryClient';
import type { ApiMutation } from './types';

/** The tags of every router whose responses embed a game. */
const GAME_TAGS = ['games', 'planning', 'schedule', 'training'];

const meta = { invalidates: GAME_TAGS };

export type GameFilter = NonNullable<ListGamesData['query']>;

export function useGames(filter: GameFilter): PagedQuery<GameResponse> {
  return useInfiniteQuery({
    ...listGamesInfiniteOptions({ query: { isArchived: false, ...filter } }),
    ...cursorPagination,
    select: flattenPages,
    placeholderData: keepPreviousData,
  });
}

export function useGame(id: string): UseQueryResult<GameDetailResponse> {
  return useQuery(getGameOptions({ path: { id } }));
}

export function useCreateGame(): ApiMutation<typeof createGameMutation> {
  return useMutation({
    ...createGameMutation(),
    meta: { invalidates: [...GAME_TAGS, 'dashboard'] },
  });
}

export function useUpdateGame(): ApiMutation<typeof updateGameMutation> {
  return useMutation({ ...updateGameMutation(), meta });
}

export function useSetGameArchived(): ApiMutation<typeof setGameArchivedMutation> {
  return useMutation({ ...setGameArchivedMutation(), meta });
}

/** `onDeleted` runs before the refetch, whose 404 would unmount the game's screen. */
export function useDeleteGame(onDeleted: () => void): ApiMutation<typeof deleteGameMutation> {
  const queryClient = useQueryClient();
  return useMutation({
    ...deleteGameMutation(),
    onSuccess: () => {
      onDeleted();
      return invalidateTags(queryClient, GAME_TAGS);
    },
  });
}
