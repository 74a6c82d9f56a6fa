import { useState } from "react";

const PAGE_SIZE = 25;

/** Limits a list that is rendered without virtualisation to `initialCount` items, plus a page per `showMore` call. */
export function usePagedItems<Item>(
  items: readonly Item[],
  initialCount: number,
) {
  const [requestedCount, setRequestedCount] = useState(initialCount);
  // A single hidden item takes no more room than the button that would reveal it.
  const visibleCount =
    items.length === requestedCount + 1 ? items.length : requestedCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    hiddenCount: Math.max(0, items.length - visibleCount),
    showMore: () => setRequestedCount(visibleCount + PAGE_SIZE),
  };
}
