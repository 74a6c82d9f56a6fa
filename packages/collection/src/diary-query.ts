import {
  createSearchKey,
  tokenizeSearchQuery,
} from "@valinch/text/search-text";
import { getMonthKey } from "./local-date";
import { memoizeByIdentity } from "./memoize";
import { memoizeByRecords } from "./memoize-records";
import {
  groupTastingsByEntry,
  indexEntriesById,
  sortTastingsNewestFirst,
} from "./record-index";
import type { ShelfEntry } from "./shelf-entry";
import type { Tasting } from "./tasting";

export interface DiaryFilter {
  query: string;
  region: string | null;
}

/** A `YYYY-MM` month heading or a tasting. */
export type DiaryItem = string | Tasting;

export const getTastingSearchKey = memoizeByIdentity((tasting: Tasting) =>
  createSearchKey("", [
    tasting.nose,
    tasting.palate,
    tasting.finish,
    tasting.serving,
    tasting.notes,
  ]),
);

export const getBottleSearchKey = memoizeByIdentity((entry: ShelfEntry) =>
  createSearchKey(entry.name, [entry.distillery, entry.region]),
);

/** Joins each tasting to its entry and search keys once, so that a keystroke needs no lookups. */
export const buildDiaryIndex = memoizeByRecords((entries, tastings) => {
  const entriesById = indexEntriesById(entries);
  return sortTastingsNewestFirst(tastings).map((tasting) => {
    const entry = entriesById.get(tasting.shelfEntryId);
    return {
      tasting,
      entry,
      bottleKey: entry ? getBottleSearchKey(entry) : "",
      tastingKey: getTastingSearchKey(tasting),
    };
  });
});

/** Returns the matching tastings, newest first. Each token may match the tasting's text or its bottle. */
export function queryDiary(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  { query, region }: DiaryFilter,
): readonly Tasting[] {
  const sortedTastings = sortTastingsNewestFirst(tastings);
  const tokens = tokenizeSearchQuery(query);
  if (tokens.length === 0 && region === null) return sortedTastings;

  const matches: Tasting[] = [];
  for (const { tasting, entry, bottleKey, tastingKey } of buildDiaryIndex(
    entries,
    tastings,
  )) {
    let isMatch = region === null || entry?.region === region;
    for (const token of tokens)
      isMatch &&= bottleKey.includes(token) || tastingKey.includes(token);
    if (isMatch) matches.push(tasting);
  }
  return matches;
}

/** Returns the regions that have tastings, the most tasted first. */
export const listTastedRegions = memoizeByRecords(
  (entries, tastings): readonly string[] => {
    const tastingsByEntry = groupTastingsByEntry(tastings);
    const countsByRegion = new Map<string, number>();
    for (const { id, region } of entries) {
      const tastingCount = tastingsByEntry.get(id)?.length;
      if (region !== null && tastingCount)
        countsByRegion.set(
          region,
          (countsByRegion.get(region) ?? 0) + tastingCount,
        );
    }
    return [...countsByRegion]
      .sort(([, leftCount], [, rightCount]) => rightCount - leftCount)
      .map(([region]) => region);
  },
);

export const insertMonthHeadings = memoizeByIdentity(
  (sortedTastings: readonly Tasting[]): readonly DiaryItem[] => {
    const items: DiaryItem[] = [];
    let monthKey: string | undefined;
    for (const tasting of sortedTastings) {
      if (monthKey === undefined || !tasting.tastedOn.startsWith(monthKey)) {
        monthKey = getMonthKey(tasting.tastedOn);
        items.push(monthKey);
      }
      items.push(tasting);
    }
    return items;
  },
);
