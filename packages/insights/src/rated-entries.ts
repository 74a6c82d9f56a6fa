import { getAverageRating } from "@valinch/collection/ratings";
import { groupTastingsByEntry } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { memoizeByRecords } from "@valinch/collection/memoize-records";
import { selectTop } from "./select-top";

export interface RatingSummary {
  averageRating: number;
  tastingCount: number;
}

export interface RatedEntry extends RatingSummary {
  entry: ShelfEntry;
  tastings: readonly Tasting[];
}

/** Highest average first; of equal averages, the better evidenced. */
export function compareByRating(
  left: RatingSummary,
  right: RatingSummary,
): number {
  return (
    right.averageRating - left.averageRating ||
    right.tastingCount - left.tastingCount
  );
}

export const listRatedEntries = memoizeByRecords(
  (entries, allTastings): readonly RatedEntry[] => {
    const tastingsByEntry = groupTastingsByEntry(allTastings);
    const ratedEntries: RatedEntry[] = [];
    for (const entry of entries) {
      const tastings = tastingsByEntry.get(entry.id) ?? [];
      const averageRating = getAverageRating(tastings);
      if (averageRating !== null)
        ratedEntries.push({
          entry,
          tastings,
          averageRating,
          tastingCount: tastings.length,
        });
    }
    return ratedEntries;
  },
);

export function listTopRated(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  count: number,
): RatedEntry[] {
  return selectTop(listRatedEntries(entries, tastings), count, compareByRating);
}
