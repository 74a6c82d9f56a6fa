import {
  compareStrings,
  createSearchKey,
  createSortKey,
  matchesTokens,
  tokenizeSearchQuery,
} from "@valinch/text/search-text";
import { getEffectiveFillLevel, type EntryStatus } from "./entry-status";
import { groupByKey } from "./group-by";
import { memoizeByIdentity } from "./memoize";
import { getLastRating } from "./record-index";
import type { ShelfEntry } from "./shelf-entry";
import type { Tasting } from "./tasting";

export const SORT_FIELDS = [
  "added",
  "name",
  "rating",
  "age",
  "price",
  "fill",
] as const;

export type SortField = (typeof SORT_FIELDS)[number];
export type StatusFilter = EntryStatus | "all";

export interface ShelfSort {
  field: SortField;
  /** Reverses the field's default order: ascending for `name`, descending for the others. */
  isReversed: boolean;
}

export const getEntrySearchKey = memoizeByIdentity((entry: ShelfEntry) =>
  createSearchKey(entry.name, [
    entry.distillery,
    entry.bottler,
    entry.region,
    entry.caskType,
    entry.location,
    entry.notes,
  ]),
);

export const getEntrySortKey = memoizeByIdentity((entry: ShelfEntry) =>
  createSortKey(entry.name),
);

export const sortByName = memoizeByIdentity(
  (entries: readonly ShelfEntry[]): readonly ShelfEntry[] =>
    entries
      .map((entry) => ({ entry, key: getEntrySortKey(entry) }))
      .sort((left, right) => compareStrings(left.key, right.key))
      .map(({ entry }) => entry),
);

const sortNewestFirst = memoizeByIdentity(
  (entries: readonly ShelfEntry[]): readonly ShelfEntry[] =>
    entries
      .slice()
      .reverse()
      .sort((left, right) => compareStrings(right.createdAt, left.createdAt)),
);

/** Entries without a value come last in both directions; ties are ordered by name. */
function sortByNumber(
  entries: readonly ShelfEntry[],
  getValue: (entry: ShelfEntry) => number | null,
  isAscending: boolean,
): ShelfEntry[] {
  const direction = isAscending ? 1 : -1;
  return sortByName(entries)
    .map((entry) => {
      const value = getValue(entry);
      return {
        entry,
        key: value === null ? Number.MAX_SAFE_INTEGER : value * direction,
      };
    })
    .sort((left, right) => left.key - right.key)
    .map(({ entry }) => entry);
}

/** Amounts in different currencies are not comparable, so each currency is one run, the most used first. */
function groupByCurrency(entries: readonly ShelfEntry[]): ShelfEntry[] {
  const groups = groupByKey(
    entries.filter((entry) => entry.pricePaid !== null),
    (entry) => entry.currency,
  );
  const pricedEntries = [...groups.values()]
    .sort((left, right) => right.length - left.length)
    .flat();
  return pricedEntries.concat(
    entries.filter((entry) => entry.pricePaid === null),
  );
}

export function sortEntries(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  { field, isReversed }: ShelfSort,
): readonly ShelfEntry[] {
  switch (field) {
    case "added":
      return isReversed
        ? sortNewestFirst(entries).slice().reverse()
        : sortNewestFirst(entries);
    case "name":
      return isReversed
        ? sortByName(entries).slice().reverse()
        : sortByName(entries);
    case "rating":
      return sortByNumber(
        entries,
        (entry) => getLastRating(tastings, entry.id),
        isReversed,
      );
    case "age":
      return sortByNumber(entries, (entry) => entry.ageYears, isReversed);
    case "price":
      return groupByCurrency(
        sortByNumber(entries, (entry) => entry.pricePaid, isReversed),
      );
    case "fill":
      return sortByNumber(entries, getEffectiveFillLevel, isReversed);
  }
}

export function searchEntries(
  entries: readonly ShelfEntry[],
  query: string,
): readonly ShelfEntry[] {
  const tokens = tokenizeSearchQuery(query);
  return tokens.length === 0
    ? entries
    : entries.filter((entry) =>
        matchesTokens(getEntrySearchKey(entry), tokens),
      );
}

export function filterByStatus(
  entries: readonly ShelfEntry[],
  filter: StatusFilter,
): readonly ShelfEntry[] {
  return filter === "all"
    ? entries
    : entries.filter((entry) => entry.status === filter);
}

export function countByStatus(
  entries: readonly ShelfEntry[],
): Record<StatusFilter, number> {
  const counts = {
    all: entries.length,
    owned: 0,
    open: 0,
    wishlist: 0,
    finished: 0,
  };
  for (const entry of entries) counts[entry.status] += 1;
  return counts;
}

/** Orders entries by how likely they are to be tasted: open first, wishlist last, then by name. */
export function sortForTasting(entries: readonly ShelfEntry[]): ShelfEntry[] {
  const statuses = ["open", "owned", "finished", "wishlist"] as const;
  return statuses.flatMap((status) =>
    filterByStatus(sortByName(entries), status),
  );
}
