import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { REGIONS } from "@valinch/catalogue/regions";
import { matchCatalogueBottle } from "@valinch/catalogue/bottle-matching";
import { canonicalizeRegion } from "@valinch/collection/region-names";
import type { EntryDraft } from "@valinch/collection/shelf-entry";
import type { BottleFacts } from "./row-facts";

/** Keeps the lookup linear when a column of free text is assigned to the region. */
const MAX_KNOWN_REGION_COUNT = 60;

/** Returns a function that gives every spelling of a region in one file the same name. */
export function createRegionResolver(
  shelfRegions: readonly string[] = REGIONS,
): (text: string | null) => string | null {
  const knownRegions = new Set(shelfRegions);
  const regionsByText = new Map<string, string>();
  return (text) => {
    if (text === null) return null;
    let region = regionsByText.get(text);
    if (region === undefined) {
      region = canonicalizeRegion(text, [...knownRegions]) ?? text;
      regionsByText.set(text, region);
      if (knownRegions.size < MAX_KNOWN_REGION_COUNT) knownRegions.add(region);
    }
    return region;
  };
}

export function findCatalogueId(
  name: string,
  { ageYears, abv, bottler }: BottleFacts,
): string | null {
  return matchCatalogueBottle({ name, ageYears, abv, bottler })?.id ?? null;
}

/** Fills a linked draft's missing facts. ABV is excluded, because it varies by market. */
export function fillCatalogueFacts(draft: EntryDraft): EntryDraft {
  const bottle = findCatalogueBottle(draft.catalogueId);
  if (!bottle) return draft;
  return {
    ...draft,
    distillery: draft.distillery ?? bottle.distillery,
    region: draft.region ?? bottle.region,
    ageYears: draft.ageYears ?? bottle.ageYears,
  };
}
