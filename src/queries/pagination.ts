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

export function prependIfMissing<Item extends { id: string }, PageParam>(
  list: InfiniteData<Page<Item>, PageParam>,
  item: Item,
): InfiniteData<Page<Item>, PageParam> {
  const [firstPage, ...laterPages] = list.pages;
  if (!firstPage || flattenPages(list).some(({ id }) => id === item.id)) {
    return list;
  }
  return { ...list, pages: [{ ...firstPage, items: [item, ...firstPage.items] }, ...laterPages] };
}
