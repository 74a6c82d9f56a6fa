import { getLastRating } from "@valinch/collection/record-index";
import {
  countByStatus,
  filterByStatus,
  searchEntries,
  sortEntries,
} from "@valinch/collection/shelf-query";
import { useMemo } from "react";
import { useFocusedCollection } from "./use-collection";
import { useFilter } from "./use-filters";

export function useShelf() {
  const { entries, tastings } = useFocusedCollection();
  const [query, setQuery] = useFilter("shelfQuery");
  const [status, setStatus] = useFilter("shelfStatus");
  const [sort, setSort] = useFilter("shelfSort");

  const sortedEntries = useMemo(
    () => sortEntries(entries, tastings, sort),
    [entries, tastings, sort],
  );
  const matchingEntries = useMemo(
    () => searchEntries(sortedEntries, query),
    [sortedEntries, query],
  );

  return {
    isEmpty: entries.length === 0,
    visibleEntries: useMemo(
      () => filterByStatus(matchingEntries, status),
      [matchingEntries, status],
    ),
    statusCounts: useMemo(
      () => countByStatus(matchingEntries),
      [matchingEntries],
    ),
    // Includes the last added entry, so that the list scrolls up to show it.
    filterKey: [
      query,
      status,
      sort.field,
      sort.isReversed,
      entries.at(-1)?.id,
    ].join(),
    getRating: (entryId: string) => getLastRating(tastings, entryId),
    query,
    setQuery,
    status,
    setStatus,
    sort,
    setSort,
  };
}
