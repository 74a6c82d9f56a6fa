import { useState } from "react";

const PAGE_SIZE = 25;

/** Limits a list that is rendered without virtualisation to `initialCount` items, plus a page per `showMore` call. */
export function usePagedItems<Item>(
  items: readonly Item[],
  initialCount: number,
) {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setVisibleCount(visibleCount + PAGE_SIZE),
  };
}
