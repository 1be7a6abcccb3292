import type { ListQueryState } from './types';

export function excludeItems<Item extends { id: string }>(
  query: ListQueryState<Item>,
  excludedIds: string[],
): ListQueryState<Item> {
  return { ...query, data: query.data?.filter(({ id }) => !excludedIds.includes(id)) };
}

/** Wraps `items` that another query has already loaded, for a QueryList or a ListSheet. */
export function toLoadedList<Item>(items: Item[]): ListQueryState<Item> {
  return {
    data: items,
    error: null,
    isPaused: false,
    isFetching: false,
    isPlaceholderData: false,
    refetch: async () => items,
  };
}
