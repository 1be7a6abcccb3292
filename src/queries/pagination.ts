import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query';

interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Spread after a generated `...InfiniteOptions()` call, with `select: flattenPages`. */
export const cursorPagination = {
  initialPageParam: {},
  getNextPageParam: (lastPage: Page<unknown>) => lastPage.nextCursor,
};

export function flattenPages<Item>(data: InfiniteData<Page<Item>>): Item[] {
  return data.pages.flatMap((page) => page.items);
}
