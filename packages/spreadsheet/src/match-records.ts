import { matchCatalogueBottle } from "@valinch/catalogue/bottle-matching";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import { memoizeByIdentity } from "@valinch/collection/memoize";
import { findEntry } from "@valinch/collection/record-index";
import type { EntryDraft, ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting, TastingDraft } from "@valinch/collection/tasting";
import { matchByCount, type MatchRule } from "./match-by-count";
import type { Reading } from "./reading";
import {
  areCompatible,
  getNameKey,
  getTastingKey,
  joinKey,
} from "./record-keys";

type LinkedTasting = TastingDraft & { shelfEntryId: string };

const getEntryNameKey = memoizeByIdentity((entry: EntryDraft) =>
  getNameKey(entry.name),
);

/** The same for an entry whether or not its age was filled from the catalogue. */
const getImpliedAge = memoizeByIdentity(
  (entry: EntryDraft) =>
    entry.ageYears ?? matchCatalogueBottle(entry)?.ageYears ?? null,
);

function getBottlingKey(entry: EntryDraft): string {
  return joinKey(getEntryNameKey(entry), entry.ageYears, entry.abv);
}

function isSameBottling(left: EntryDraft, right: EntryDraft): boolean {
  return areCompatible(left, right, ["ageYears", "abv", "sizeMl", "bottler"]);
}

function createEntryRule(
  fields: readonly (keyof EntryDraft)[],
): MatchRule<EntryDraft, ShelfEntry> {
  return {
    getKey: (entry) =>
      joinKey(
        getEntryNameKey(entry),
        ...fields.map((field) =>
          field === "ageYears" ? getImpliedAge(entry) : entry[field],
        ),
      ),
    // Many distilleries make a "Small Batch".
    isAllowed: (entry, stored) =>
      isSameBottling(entry, stored) &&
      areCompatible(entry, stored, ["distillery"]),
  };
}

/** Goes from strict to loose, so that each of several like bottles pairs with its closest counterpart. */
export function matchEntries(
  reading: Reading,
  { entries }: CollectionRecords,
): ReadonlyMap<string, ShelfEntry> {
  const purchase = ["ageYears", "abv", "purchaseDate", "pricePaid"] as const;
  const details = ["sizeMl", "bottler", "caskType", "notes"] as const;
  const incoming = reading.entries.map(({ key, identity, statedDraft }) => ({
    key,
    identity,
    draft: statedDraft,
  }));
  return matchByCount<EntryDraft, ShelfEntry>(incoming, entries, [
    createEntryRule([...purchase, ...details, "status"]),
    createEntryRule([...purchase, ...details]),
    createEntryRule([...purchase, "status"]),
    createEntryRule(purchase),
    createEntryRule(["status"]),
    createEntryRule([]),
    { getKey: (entry) => entry.catalogueId, isAllowed: isSameBottling },
  ]);
}

export function matchTastings(
  reading: Reading,
  { entries, tastings }: CollectionRecords,
  matchedEntries: ReadonlyMap<string, ShelfEntry>,
): ReadonlyMap<string, Tasting> {
  const incoming = reading.tastings.flatMap((tasting) => {
    const shelfEntryId = matchedEntries.get(tasting.entryKey)?.id ?? "";
    if (shelfEntryId === "" && tasting.identity === null) return [];
    return { ...tasting, draft: { ...tasting.draft, shelfEntryId } };
  });

  return matchByCount<LinkedTasting, Tasting>(incoming, tastings, [
    // The tasting may be stored on another bottle of the same bottling.
    {
      getKey(tasting) {
        const entry = findEntry(entries, tasting.shelfEntryId);
        return entry
          ? joinKey(getBottlingKey(entry), getTastingKey(tasting))
          : null;
      },
    },
    // Its text may have been edited since an earlier import.
    {
      getKey: ({ shelfEntryId, tastedOn, rating }) =>
        joinKey(shelfEntryId, tastedOn, rating),
      isAllowed: (_, stored) => stored.updatedAt !== stored.createdAt,
    },
  ]);
}
