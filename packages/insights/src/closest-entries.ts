import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import type { FlavourProfile } from "@valinch/catalogue/flavour-families";
import {
  describeSimilarity,
  getProfileSimilarity,
} from "@valinch/catalogue/similarity";
import { findEntryBottle } from "@valinch/collection/catalogue-links";
import {
  getEntryTastings,
  groupTastingsByEntry,
} from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { getBestKnownProfile } from "./entry-profile";
import { listLikenesses, MIN_SIMILARITY } from "./likeness";
import { memoizeByRecords } from "@valinch/collection/memoize-records";
import { isOnShelf } from "./shelf-regions";

export interface CloseEntry {
  entry: ShelfEntry;
  reason: string;
}

const listShelfProfiles = memoizeByRecords((entries, tastings) => {
  const tastingsByEntry = groupTastingsByEntry(tastings);
  return entries.filter(isOnShelf).flatMap((entry) => {
    const known = getBestKnownProfile(
      entry,
      tastingsByEntry.get(entry.id) ?? [],
    );
    return known ? { entry, profile: known.profile } : [];
  });
});

/** Equal for two bottles of the same whisky. */
function getBottlingKey(entry: ShelfEntry): string {
  return (
    findEntryBottle(entry)?.id ??
    [entry.name.toLowerCase(), entry.ageYears, entry.bottler].join("|")
  );
}

function compareOpenFirst(left: ShelfEntry, right: ShelfEntry): number {
  return Number(right.status === "open") - Number(left.status === "open");
}

/** Returns the owned or open bottles most like `profile`, one per bottling, and none of a different style. */
export function findClosestToProfile(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  profile: FlavourProfile,
  count: number,
): CloseEntry[] {
  const candidates = listShelfProfiles(entries, tastings)
    .map(({ entry, profile: other }) => ({
      entry,
      other,
      similarity: getProfileSimilarity(profile, other),
    }))
    .filter(({ similarity }) => similarity >= MIN_SIMILARITY)
    .sort(
      (left, right) =>
        right.similarity - left.similarity ||
        compareOpenFirst(left.entry, right.entry),
    );

  const closestByBottling = new Map<string, CloseEntry>();
  for (const { entry, other } of candidates) {
    if (closestByBottling.size >= count) break;
    const key = getBottlingKey(entry);
    if (
      !closestByBottling.has(key) &&
      listLikenesses(profile, other).length > 0
    )
      closestByBottling.set(key, {
        entry,
        reason: describeSimilarity(profile, other),
      });
  }
  return [...closestByBottling.values()];
}

/** Returns substitutes for a guide bottle, so never that bottling itself. */
export function findClosestToBottle(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  bottle: CatalogueBottle,
  count: number,
): CloseEntry[] {
  return findClosestToProfile(entries, tastings, bottle.profile, count + 1)
    .filter(({ entry }) => getBottlingKey(entry) !== bottle.id)
    .slice(0, count);
}

/** Returns substitutes for `target`. A spare bottle of the same whisky comes first. */
export function findClosestToEntry(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  target: ShelfEntry,
  count: number,
): CloseEntry[] {
  const targetKey = getBottlingKey(target);
  const isSameBottling = (entry: ShelfEntry) =>
    getBottlingKey(entry) === targetKey;
  const spares = entries
    .filter(
      (entry) =>
        entry.id !== target.id && isOnShelf(entry) && isSameBottling(entry),
    )
    .sort(compareOpenFirst)
    .slice(0, 1)
    .map((entry) => ({ entry, reason: "Another bottle of the same whisky" }));

  const known = getBestKnownProfile(
    target,
    getEntryTastings(tastings, target.id),
  );
  const closest = known
    ? findClosestToProfile(entries, tastings, known.profile, count + 1)
    : [];
  return [
    ...spares,
    ...closest.filter(({ entry }) => !isSameBottling(entry)),
  ].slice(0, count);
}
