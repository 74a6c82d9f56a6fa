import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

/** A calendar day as `YYYY-MM-DD`, without a time zone. Sorts chronologically as a string. */
export type LocalDate = string;

const MILLISECONDS_PER_DAY = 86_400_000;

export function toLocalDate(date: Date): LocalDate {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Returns midnight of `localDate` in the device's time zone. */
export function parseLocalDate(localDate: LocalDate): Date {
  return parseISO(localDate);
}

/** Returns `YYYY-MM`. */
export function getMonthKey(localDate: LocalDate): string {
  return localDate.slice(0, 7);
}

/** Returns the number of days from 1970-01-01, unaffected by daylight saving time. */
export function toEpochDay(localDate: LocalDate): number {
  return Date.parse(localDate) / MILLISECONDS_PER_DAY;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}
