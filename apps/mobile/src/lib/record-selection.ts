import {
  FLAVOUR_FAMILIES,
  FLAVOUR_FAMILY_LABELS,
} from "@valinch/catalogue/flavour-families";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
} from "@valinch/collection/entry-status";
import { sortTastingsNewestFirst } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { filterByStatus, sortByName } from "@valinch/collection/shelf-query";
import type { Tasting } from "@valinch/collection/tasting";
import {
  listRatingBands,
  listRatingsByRegion,
  listTastingsInRange,
} from "@valinch/insights/rating-spread";
import { isOnShelf, listShelfByRegion } from "@valinch/insights/shelf-regions";
import { listSpending } from "@valinch/insights/spending";
import { listTastingsMentioning } from "@valinch/insights/tasting-flavours";
import { compareStrings } from "@valinch/text/search-text";
import { router } from "expo-router";
import { formatPeriod } from "./format-date";

/** Identifies the records behind an Insights figure by route parameters. */
export type RecordSelection = {
  figure:
    | "on-shelf"
    | "status"
    | "shelf-region"
    | "spending"
    | "tastings"
    | "family"
    | "rated-region"
    | "rating-band";
  /** The status, region, spending scope or period, flavour family or band label. */
  value?: string;
  currency?: string;
};

export type SelectedRecords = { title: string } & (
  { entries: readonly ShelfEntry[] } | { tastings: readonly Tasting[] }
);

export const NO_REGION_LABEL = "No region";

export function openRecords(selection: RecordSelection): void {
  router.navigate({ pathname: "/records", params: selection });
}

/** Returns undefined when `selection` names no current figure. */
export function selectRecords(
  { entries, tastings }: CollectionRecords,
  { figure, value, currency }: RecordSelection,
): SelectedRecords | undefined {
  const entriesByName = sortByName(entries);
  const isSelectedRegion = ({ region }: { region: string | null }) =>
    region === (value ?? null);

  function selectByIds(title: string, group?: { entryIds: readonly string[] }) {
    const entryIds = new Set(group?.entryIds);
    return {
      title,
      entries: entriesByName.filter(({ id }) => entryIds.has(id)),
    };
  }

  function selectPurchases(
    title: string,
    group?: { entryIds: readonly string[] },
  ) {
    const purchases = selectByIds(title, group).entries;
    return {
      title,
      entries: purchases.sort((left, right) =>
        compareStrings(right.purchaseDate ?? "", left.purchaseDate ?? ""),
      ),
    };
  }

  switch (figure) {
    case "on-shelf":
      return {
        title: "On the shelf",
        entries: entriesByName.filter(isOnShelf),
      };
    case "status": {
      const status = ENTRY_STATUSES.find((candidate) => candidate === value);
      return (
        status && {
          title: ENTRY_STATUS_LABELS[status],
          entries: filterByStatus(entriesByName, status),
        }
      );
    }
    case "shelf-region":
      return selectByIds(
        value ?? NO_REGION_LABEL,
        listShelfByRegion(entries).find(isSelectedRegion),
      );
    case "spending": {
      const spending = listSpending(entries).find(
        (candidate) => candidate.currency === currency,
      );
      if (value === "onShelf")
        return selectPurchases(`Shelf cost, ${currency}`, spending?.onShelf);
      if (value === "allTime")
        return selectPurchases(`Purchases, ${currency}`, spending?.allTime);
      const period = spending?.timeline.periods.find(
        ({ key }) => key === value,
      );
      return (
        period &&
        selectPurchases(`Bought in ${formatPeriod(period.key)}`, period)
      );
    }
    case "tastings":
      return {
        title: "All tastings",
        tastings: sortTastingsNewestFirst(tastings),
      };
    case "family": {
      const family = FLAVOUR_FAMILIES.find((candidate) => candidate === value);
      return (
        family && {
          title: FLAVOUR_FAMILY_LABELS[family],
          tastings: listTastingsMentioning(tastings, family),
        }
      );
    }
    case "rated-region": {
      const entryIds = new Set(
        listRatingsByRegion(entries, tastings).find(isSelectedRegion)?.entryIds,
      );
      return {
        title: value ?? NO_REGION_LABEL,
        tastings: sortTastingsNewestFirst(tastings).filter(({ shelfEntryId }) =>
          entryIds.has(shelfEntryId),
        ),
      };
    }
    case "rating-band": {
      const band = listRatingBands(tastings).find(
        ({ label }) => label === value,
      );
      return (
        band && {
          title: `Rated ${band.minRating} to ${band.maxRating}`,
          tastings: listTastingsInRange(tastings, band),
        }
      );
    }
  }
}
