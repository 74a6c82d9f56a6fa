import { listTastedRegions, queryDiary } from "@valinch/collection/diary-query";
import { findEntry } from "@valinch/collection/record-index";
import type { Tasting } from "@valinch/collection/tasting";
import { useMemo } from "react";
import { useFocusedCollection } from "./use-collection";
import { useFilter } from "./use-filters";

export function useDiary() {
  const { entries, tastings } = useFocusedCollection();
  const [query, setQuery] = useFilter("diaryQuery");
  const [selectedRegion, setRegion] = useFilter("diaryRegion");

  const regions = listTastedRegions(entries, tastings);
  // The selected region loses its chip when its last tasting is deleted.
  const region =
    regions.find((candidate) => candidate === selectedRegion) ?? null;
  const matchingTastings = useMemo(
    () => queryDiary(entries, tastings, { query, region }),
    [entries, tastings, query, region],
  );

  return {
    isEmpty: tastings.length === 0,
    matchingTastings,
    getBottleName: (tasting: Tasting) =>
      findEntry(entries, tasting.shelfEntryId)?.name,
    regions,
    region,
    setRegion,
    query,
    setQuery,
  };
}
