import { matchCatalogueBottle } from "@valinch/catalogue/bottle-matching";
import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { groupByKey } from "./group-by";
import { memoizeByIdentity } from "./memoize";
import type { ShelfEntry } from "./shelf-entry";

const TRAILING_REMARK = /\s*\([^)]*\)?$/;

/** Returns the catalogue bottle that `entry` is linked to or certainly is. */
export const findEntryBottle = memoizeByIdentity(
  (entry: ShelfEntry): CatalogueBottle | null =>
    findCatalogueBottle(entry.catalogueId) ??
    matchCatalogueBottle(entry) ??
    null,
);

export const groupEntriesByBottle = memoizeByIdentity(
  (
    entries: readonly ShelfEntry[],
  ): ReadonlyMap<string | undefined, readonly ShelfEntry[]> =>
    groupByKey(entries, (entry) => findEntryBottle(entry)?.id),
);

/** False once `name` denotes another bottling: true for "Lagavulin 16 (gift)", false for "Lagavulin 8". */
export function isNameOfBottle(name: string, bottle: CatalogueBottle): boolean {
  return (
    matchCatalogueBottle({ name: name.replace(TRAILING_REMARK, "") }) === bottle
  );
}
