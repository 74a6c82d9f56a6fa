import {
  parseLocalDate,
  toEpochDay,
  type LocalDate,
} from "@valinch/collection/local-date";
import { formatCount } from "@valinch/text/format-count";
import { differenceInMonths } from "date-fns/differenceInMonths";
import { format } from "date-fns/format";

/** "5 Jan 2027" */
export function formatDate(date: LocalDate): string {
  return format(parseLocalDate(date), "d MMM yyyy");
}

/** "5 Jan" */
export function formatDayAndMonth(date: LocalDate): string {
  return format(parseLocalDate(date), "d MMM");
}

/** "January 2027". Also accepts a month key. */
export function formatMonth(date: LocalDate): string {
  return format(parseLocalDate(date), "MMMM yyyy");
}

/** "Jan 2027". Also accepts a month key. */
export function formatShortMonth(date: LocalDate): string {
  return format(parseLocalDate(date), "MMM yyyy");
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
