import {
  createSearchKey,
  matchesTokens,
  tokenizeText,
} from "@valinch/text/search-text";
import { getMonthKey } from "./local-date";
import { memoizeByIdentity } from "./memoize";
import { groupTastingsByEntry, sortTastingsNewestFirst } from "./record-index";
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

/** Returns the matching tastings, newest first. Each token may match the tasting's text or its bottle. */
export function queryDiary(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  { query, region }: DiaryFilter,
): readonly Tasting[] {
  const sortedTastings = sortTastingsNewestFirst(tastings);
  const tokens = tokenizeText(query);
  if (tokens.length === 0 && region === null) return sortedTastings;

  const unmatchedTokensByEntry = new Map<string, string[]>();
  for (const entry of entries) {
    if (region !== null && entry.region !== region) continue;
    unmatchedTokensByEntry.set(
      entry.id,
      tokens.filter((token) => !getBottleSearchKey(entry).includes(token)),
    );
  }
  return sortedTastings.filter((tasting) => {
    const unmatchedTokens = unmatchedTokensByEntry.get(tasting.shelfEntryId);
    if (!unmatchedTokens) return false;
    return (
      unmatchedTokens.length === 0 ||
      matchesTokens(getTastingSearchKey(tasting), unmatchedTokens)
    );
  });
}

/** Returns the regions that have tastings, the most tasted first. */
export function listTastedRegions(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
): string[] {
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
}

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
