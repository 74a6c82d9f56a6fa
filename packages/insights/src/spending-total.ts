import type { ShelfEntry } from "@valinch/collection/shelf-entry";

export interface SpendingTotal {
  amount: number;
  /** Null without bottles. */
  averagePrice: number | null;
  /** The bottles that have a price. */
  entryIds: string[];
}

// Three decimals cover every currency, and remove floating-point error from a sum.
const AMOUNT_SCALE = 1000;

/** `pricedEntries` must share one currency. */
export function sumPrices(pricedEntries: readonly ShelfEntry[]): SpendingTotal {
  const sum = pricedEntries.reduce(
    (total, { pricePaid }) => total + (pricePaid ?? 0),
    0,
  );
  const amount = Math.round(sum * AMOUNT_SCALE) / AMOUNT_SCALE;
  return {
    amount,
    averagePrice:
      pricedEntries.length > 0 ? amount / pricedEntries.length : null,
    entryIds: pricedEntries.map(({ id }) => id),
  };
}
