import { REGIONS } from "@valinch/catalogue/regions";
import { normalizeText } from "@valinch/text/search-text";
import { memoizeByIdentity } from "./memoize";
import type { ShelfEntry } from "./shelf-entry";

/** Returns the eight catalogue regions, followed by the others that `entries` use. */
export const listKnownRegions = memoizeByIdentity(
  (entries: readonly ShelfEntry[]): readonly string[] => {
    const regions = new Set<string>(REGIONS);
    for (const { region } of entries) {
      if (region !== null) regions.add(region);
    }
    return [...regions];
  },
);

function getRegionKey(region: string): string {
  return normalizeText(region).replace(/s$/, "");
}

/** Returns the spelling in `knownRegions` when there is one, so that "islay" and "Highlands" create no second region. */
export function canonicalizeRegion(
  text: string,
  knownRegions: readonly string[] = REGIONS,
): string | null {
  const trimmed = text.trim();
  if (trimmed === "") return null;
  const key = getRegionKey(trimmed);
  return knownRegions.find((region) => getRegionKey(region) === key) ?? trimmed;
}
