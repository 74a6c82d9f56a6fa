import { compareStrings } from "@valinch/text/search-text";
import { groupByKey } from "./group-by";
import { memoizeByIdentity } from "./memoize";
import type { ShelfEntry } from "./shelf-entry";
import type { Tasting } from "./tasting";

const NO_TASTINGS: readonly Tasting[] = [];

export const indexEntriesById = memoizeByIdentity(
  (entries: readonly ShelfEntry[]): ReadonlyMap<string, ShelfEntry> => {
    const entriesById = new Map<string, ShelfEntry>();
    for (const entry of entries) entriesById.set(entry.id, entry);
    return entriesById;
  },
);

export const groupTastingsByEntry = memoizeByIdentity(
  (tastings: readonly Tasting[]): ReadonlyMap<string, readonly Tasting[]> =>
    groupByKey(tastings, (tasting) => tasting.shelfEntryId),
);

function compareNewestFirst(left: Tasting, right: Tasting): number {
  return (
    compareStrings(right.tastedOn, left.tastedOn) ||
    compareStrings(right.createdAt, left.createdAt)
  );
}

/** Orders by `tastedOn`, then `createdAt`, then insertion order, all descending. */
export const sortTastingsNewestFirst = memoizeByIdentity(
  (tastings: readonly Tasting[]): readonly Tasting[] =>
    tastings.slice().reverse().sort(compareNewestFirst),
);

export function findEntry(
  entries: readonly ShelfEntry[],
  entryId: string,
): ShelfEntry | undefined {
  return indexEntriesById(entries).get(entryId);
}

/** A linear search, for a single lookup that does not justify building an index. */
export function findRecord<Item extends { id: string }>(
  records: readonly Item[],
  id: string,
): Item | undefined {
  return records.find((record) => record.id === id);
}

/** Returns the entry's tastings, newest first. The result's identity is stable while `tastings` is. */
export function getEntryTastings(
  tastings: readonly Tasting[],
  entryId: string,
): readonly Tasting[] {
  return sortTastingsNewestFirst(
    groupTastingsByEntry(tastings).get(entryId) ?? NO_TASTINGS,
  );
}

export function getLastRating(
  tastings: readonly Tasting[],
  entryId: string,
): number | null {
  return getEntryTastings(tastings, entryId)[0]?.rating ?? null;
}
