import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { getDeviceLocale } from "./device-locale";
import { formatDate } from "./format-date";
import { joinFacts } from "./format-entry";

// Constructing an Intl.NumberFormat is a native call on Hermes.
const formatters = new Map<string, Intl.NumberFormat>();

/** Omits the decimals of a whole amount: "£42" and "£42.50". */
export function formatMoney(amount: number, currency: string): string {
  const fractionDigits = Number.isInteger(amount) ? 0 : 2;
  const cacheKey = `${currency}/${fractionDigits}`;
  let formatter = formatters.get(cacheKey);
  if (!formatter) {
    formatter = new Intl.NumberFormat(getDeviceLocale().languageTag, {
      style: "currency",
      currency,
      minimumFractionDigits: fractionDigits,
      maximumFractionDigits: fractionDigits,
    });
    formatters.set(cacheKey, formatter);
  }
  return formatter.format(amount);
}

export function formatPricePaid({
  pricePaid,
  currency,
}: Pick<ShelfEntry, "pricePaid" | "currency">): string | null {
  return pricePaid === null ? null : formatMoney(pricePaid, currency);
}

/** "£42 · bought 5 Jan 2027" */
export function formatPurchase(
  entry: Pick<ShelfEntry, "pricePaid" | "currency" | "purchaseDate">,
): string {
  return joinFacts([
    formatPricePaid(entry),
    entry.purchaseDate && `bought ${formatDate(entry.purchaseDate)}`,
  ]);
}
