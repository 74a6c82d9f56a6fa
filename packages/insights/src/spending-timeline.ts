import {
  getMonthKey,
  parseLocalDate,
  toLocalDate,
  type LocalDate,
} from "@valinch/collection/local-date";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { subMonths } from "date-fns/subMonths";
import { subYears } from "date-fns/subYears";
import { groupByKey } from "@valinch/collection/group-by";
import { sumPrices, type SpendingTotal } from "./spending-total";

export type PeriodUnit = "month" | "year";

export interface SpendingPeriod extends SpendingTotal {
  /** `YYYY-MM` or `YYYY`. */
  key: string;
}

/** `periods`, `earlier` and `undated` add up to the all-time total. */
export interface SpendingTimeline {
  unit: PeriodUnit;
  /** Consecutive and chronological, ending with the latest purchase. */
  periods: SpendingPeriod[];
  earlier: SpendingTotal;
  undated: SpendingTotal;
}

export const MAX_SPENDING_PERIODS = 12;

function getPeriodKey(date: LocalDate, unit: PeriodUnit): string {
  return unit === "month" ? getMonthKey(date) : date.slice(0, 4);
}

/** Returns the last MAX_SPENDING_PERIODS keys from `firstDate` to `lastDate`. */
function listPeriodKeys(
  firstDate: LocalDate,
  lastDate: LocalDate,
  unit: PeriodUnit,
): string[] {
  const subtractPeriods = unit === "month" ? subMonths : subYears;
  const end = parseLocalDate(lastDate);
  return Array.from({ length: MAX_SPENDING_PERIODS }, (_, index) =>
    getPeriodKey(toLocalDate(subtractPeriods(end, index)), unit),
  )
    .filter((key) => key >= getPeriodKey(firstDate, unit))
    .reverse();
}

/** Chooses months when they cover every date, and otherwise years. */
function choosePeriods(dates: readonly LocalDate[]): {
  unit: PeriodUnit;
  keys: string[];
} {
  if (dates.length === 0) return { unit: "month", keys: [] };
  const firstDate = dates.reduce((first, date) =>
    date < first ? date : first,
  );
  const lastDate = dates.reduce((last, date) => (date > last ? date : last));
  const monthKeys = listPeriodKeys(firstDate, lastDate, "month");
  return monthKeys.includes(getMonthKey(firstDate))
    ? { unit: "month", keys: monthKeys }
    : { unit: "year", keys: listPeriodKeys(firstDate, lastDate, "year") };
}

/** `pricedEntries` must share one currency. */
export function buildSpendingTimeline(
  pricedEntries: readonly ShelfEntry[],
): SpendingTimeline {
  const { unit, keys } = choosePeriods(
    pricedEntries
      .map(({ purchaseDate }) => purchaseDate)
      .filter((date) => date !== null),
  );
  const [firstKey = ""] = keys;
  const groups = groupByKey(pricedEntries, ({ purchaseDate }) => {
    if (purchaseDate === null) return "undated";
    return purchaseDate < firstKey
      ? "earlier"
      : getPeriodKey(purchaseDate, unit);
  });
  const sumGroup = (key: string) => sumPrices(groups.get(key) ?? []);
  return {
    unit,
    periods: keys.map((key) => ({ key, ...sumGroup(key) })),
    earlier: sumGroup("earlier"),
    undated: sumGroup("undated"),
  };
}
