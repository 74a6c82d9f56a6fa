import { memoizeByIdentity } from "@valinch/collection/memoize";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { groupByKey } from "@valinch/collection/group-by";
import { isOnShelf } from "./shelf-regions";
import {
  buildSpendingTimeline,
  type SpendingTimeline,
} from "./spending-timeline";
import { sumPrices, type SpendingTotal } from "./spending-total";

export interface CurrencySpending {
  currency: string;
  /** Owned and open bottles. */
  onShelf: SpendingTotal;
  /** Owned, open and finished bottles. */
  allTime: SpendingTotal;
  timeline: SpendingTimeline;
}

/** Returns one item per currency, the most used first. A wishlist price was never paid, so it is excluded. */
export const listSpending = memoizeByIdentity(
  (entries: readonly ShelfEntry[]): readonly CurrencySpending[] => {
    const pricedEntries = entries.filter(
      ({ status, pricePaid }) => status !== "wishlist" && pricePaid !== null,
    );
    return [...groupByKey(pricedEntries, ({ currency }) => currency)]
      .sort(([, left], [, right]) => right.length - left.length)
      .map(([currency, group]) => ({
        currency,
        onShelf: sumPrices(group.filter(isOnShelf)),
        allTime: sumPrices(group),
        timeline: buildSpendingTimeline(group),
      }));
  },
);
