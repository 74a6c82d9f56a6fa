import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { ENTRY_STATUS_LABELS } from "@valinch/collection/entry-status";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { formatCount } from "@valinch/text/format-count";

export const NO_VALUE = "—";

export function joinFacts(
  facts: readonly (string | null | undefined | false)[],
): string {
  return facts.filter(Boolean).join(" · ");
}

export function formatStatedAge(ageYears: number | null): string {
  return ageYears === null ? "No age statement" : formatCount(ageYears, "year");
}

/** A blank age may just be unknown, so it reads "No age statement" only where the catalogue says so. */
export function formatEntryAge({
  ageYears,
  catalogueId,
}: Pick<ShelfEntry, "ageYears" | "catalogueId">): string | null {
  const isUnknown =
    ageYears === null &&
    (catalogueId === null ||
      findCatalogueBottle(catalogueId)?.ageYears !== null);
  return isUnknown ? null : formatStatedAge(ageYears);
}

export function formatAbv(abv: number | null): string | null {
  return abv === null ? null : `${abv}%`;
}

/** "Islay · 16 years · 43%" */
export function formatEntryFacts(
  entry: Pick<ShelfEntry, "region" | "ageYears" | "catalogueId" | "abv">,
): string {
  return joinFacts([entry.region, formatEntryAge(entry), formatAbv(entry.abv)]);
}

/** "Owned" or "Open · 60%" */
export function formatStatus({
  status,
  fillLevel,
}: Pick<ShelfEntry, "status" | "fillLevel">): string {
  return joinFacts([
    ENTRY_STATUS_LABELS[status],
    status === "open" && fillLevel !== null && `${fillLevel}%`,
  ]);
}
