import {
  formatDate,
  formatDayAndMonth,
  formatElapsedTime,
  formatMonth,
  formatPeriod,
  formatShortMonth,
} from "@/lib/format-date";

test.each([
  [formatDate, "2027-01-01", "1 Jan 2027"],
  [formatDate, "2026-12-31", "31 Dec 2026"],
  [formatDayAndMonth, "2024-02-29", "29 Feb"],
  [formatMonth, "2027-01-31", "January 2027"],
  [formatMonth, "2027-01", "January 2027"],
  [formatShortMonth, "2026-09", "Sep 2026"],
  [formatPeriod, "2026-09", "Sep 2026"],
  [formatPeriod, "2026", "2026"],
])("%p formats %s as %s", (format, date, expected) => {
  expect(format(date)).toBe(expected);
});

test.each([
  ["2026-01-02", "1 day"],
  ["2026-01-14", "13 days"],
  ["2026-01-15", "2 weeks"],
  ["2026-02-28", "8 weeks"],
  ["2026-03-01", "2 months"],
  ["2027-12-31", "23 months"],
  ["2028-01-01", "2 years"],
])("the time from 2026-01-01 to %s is %s", (endDate, expected) => {
  expect(formatElapsedTime("2026-01-01", endDate)).toBe(expected);
});
