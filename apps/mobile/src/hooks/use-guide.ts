import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { REGIONS, type Region } from "@valinch/catalogue/regions";
import { searchCatalogue } from "@valinch/catalogue/search";
import { groupEntriesByBottle } from "@valinch/collection/catalogue-links";
import { useMemo, useState } from "react";
import { useFocusedCollection } from "./use-collection";

function insertRegionHeadings(
  bottles: readonly CatalogueBottle[],
): (Region | CatalogueBottle)[] {
  return REGIONS.flatMap((region) => {
    const regionBottles = bottles.filter((bottle) => bottle.region === region);
    return regionBottles.length > 0 ? [region, ...regionBottles] : [];
  });
}

export function useGuide() {
  const { entries } = useFocusedCollection();
  const [query, setQuery] = useState("");
  const items = useMemo(
    () => insertRegionHeadings(searchCatalogue(query)),
    [query],
  );
  return {
    items,
    entriesByBottle: groupEntriesByBottle(entries),
    query,
    setQuery,
  };
}
