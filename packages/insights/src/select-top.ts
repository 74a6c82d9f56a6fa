/**
 * Returns the first `count` items in `compare` order without sorting all of
 * `items`. Of equal items, the later comes first.
 */
export function selectTop<Item>(
  items: readonly Item[],
  count: number,
  compare: (left: Item, right: Item) => number,
): Item[] {
  const topItems: Item[] = [];
  // Records are in insertion order, so going backwards meets the newest early.
  for (const item of items.slice().reverse()) {
    const lastItem = topItems[count - 1];
    if (lastItem !== undefined && compare(item, lastItem) >= 0) continue;
    topItems.push(item);
    topItems.sort(compare).splice(count);
  }
  return topItems;
}
