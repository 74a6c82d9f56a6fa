import type { EntryStatus } from "@valinch/collection/entry-status";
import type { ShelfSort, StatusFilter } from "@valinch/collection/shelf-query";
import { createStore } from "zustand";

export interface Filters {
  shelfQuery: string;
  shelfStatus: StatusFilter;
  shelfSort: ShelfSort;
  diaryQuery: string;
  diaryRegion: string | null;
}

export type FilterStore = ReturnType<typeof createFilterStore>;

/** Not persisted: every launch starts unfiltered. */
export function createFilterStore() {
  return createStore<Filters>(() => ({
    shelfQuery: "",
    shelfStatus: "all",
    shelfSort: { field: "added", isReversed: false },
    diaryQuery: "",
    diaryRegion: null,
  }));
}

/** Clears the shelf filters that could hide a new entry of `status`. */
export function clearFiltersHiding(
  filters: FilterStore,
  status: EntryStatus,
): void {
  filters.setState(({ shelfStatus }) => ({
    shelfQuery: "",
    shelfStatus: shelfStatus === status ? status : "all",
  }));
}
