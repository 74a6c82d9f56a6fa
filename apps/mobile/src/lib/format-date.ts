import {
  parseLocalDate,
  toEpochDay,
  type LocalDate,
} from "@valinch/collection/local-date";
import { formatCount } from "@valinch/text/format-count";
import { differenceInMonths } from "date-fns/differenceInMonths";

// The app is in English only, and a locale-aware formatter is too slow for list rows.
const MONTH_NAMES =
  "January February March April May June July August September October November December".split(
    " ",
  );

function splitDate(date: LocalDate) {
  const [year, month, day] = date.split("-");
  const monthName = MONTH_NAMES[Number(month) - 1] ?? "";
  return {
    year,
    monthName,
    shortMonthName: monthName.slice(0, 3),
    day: Number(day),
  };
}

/** "5 Jan 2027" */
export function formatDate(date: LocalDate): string {
  return `${splitDate(date).day} ${formatShortMonth(date)}`;
}

/** "5 Jan" */
export function formatDayAndMonth(date: LocalDate): string {
  const { day, shortMonthName } = splitDate(date);
  return `${day} ${shortMonthName}`;
}

/** "January 2027". Also accepts a month key. */
export function formatMonth(date: LocalDate): string {
  const { monthName, year } = splitDate(date);
  return `${monthName} ${year}`;
}

/** "Jan 2027". Also accepts a month key. */
export function formatShortMonth(date: LocalDate): string {
  const { shortMonthName, year } = splitDate(date);
  return `${shortMonthName} ${year}`;
}

/** "12 days", "8 weeks", "5 months" or "2 years" */
export function formatElapsedTime(
  startDate: LocalDate,
  endDate: LocalDate,
): string {
  const dayCount = toEpochDay(endDate) - toEpochDay(startDate);
  const monthCount = differenceInMonths(
    parseLocalDate(endDate),
    parseLocalDate(startDate),
  );
  if (dayCount < 14) return formatCount(dayCount, "day");
  if (monthCount < 2) return formatCount(Math.floor(dayCount / 7), "week");
  return monthCount < 24
    ? formatCount(monthCount, "month")
    : formatCount(Math.floor(monthCount / 12), "year");
}

/** Formats a `YYYY-MM` or `YYYY` key. */
export function formatPeriod(periodKey: string): string {
  return periodKey.includes("-") ? formatShortMonth(periodKey) : periodKey;
}
