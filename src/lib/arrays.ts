export function toggleItem<Item>(items: readonly Item[], item: Item): Item[] {
  return items.includes(item) ? items.filter((other) => other !== item) : [...items, item];
}

export function moveItem<Item>(items: readonly Item[], item: Item, targetIndex: number): Item[] {
  const otherItems = items.filter((other) => other !== item);
  return [...otherItems.slice(0, targetIndex), item, ...otherItems.slice(targetIndex)];
}

export function sumBy<Item>(items: readonly Item[], getValue: (item: Item) => number): number {
  return items.reduce((sum, item) => sum + getValue(item), 0);
}

export function createRange(length: number): number[] {
  return Array.from({ length }, (_, index) => index);
}

/** Returns `[key, items]` pairs in the order in which each key first appears. */
export function groupBy<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): [Key, Item[]][] {
  const groups = new Map<Key, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    groups.set(key, [...(groups.get(key) ?? []), item]);
  }
  return [...groups];
}
