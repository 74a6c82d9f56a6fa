import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { compareStrings } from "@valinch/text/search-text";
import { groupByKey } from "@valinch/collection/group-by";

export interface RegionShare {
  /** Null for entries without a region. */
  region: string | null;
  bottleCount: number;
  entryIds: string[];
}

export function isOnShelf({ status }: ShelfEntry): boolean {
  return status === "owned" || status === "open";
}

/** Counts owned and open bottles. Largest first, and no region last. */
export function listShelfByRegion(
  entries: readonly ShelfEntry[],
): RegionShare[] {
  return [...groupByKey(entries.filter(isOnShelf), ({ region }) => region)]
    .map(([region, group]) => ({
      region,
      bottleCount: group.length,
      entryIds: group.map(({ id }) => id),
    }))
    .sort(
      (left, right) =>
        Number(left.region === null) - Number(right.region === null) ||
        right.bottleCount - left.bottleCount ||
        compareStrings(left.region ?? "", right.region ?? ""),
    );
}
