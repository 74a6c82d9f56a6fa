import { fromEpochDay, type LocalDate } from "@valinch/collection/local-date";
import { normalizeText } from "@valinch/text/search-text";
import { isExists } from "date-fns/isExists";
import type { AskQuestion, ColumnValues } from "./questions";

export type DateOrder = "day-first" | "month-first";

/** The English name, then the German spellings without accents. */
const MONTH_NAMES = [
  ["January", "Januar", "Janner"],
  ["February", "Februar"],
  ["March", "Marz", "Maerz", "Mrz"],
  ["April"],
  ["May", "Mai"],
  ["June", "Juni"],
  ["July", "Juli"],
  ["August"],
  ["September"],
  ["October", "Oktober"],
  ["November"],
  ["December", "Dezember"],
];
const TIME_OF_DAY = /(?:T|,?\s+(?:at |um )?)\d{1,2}:\d\d.*$/i;
const FILLER_WORD =
  /^(st|nd|rd|th|of|den|[a-z]+(day|tag)|mittwoch|mon|tue|wed|thu|fri|sat|sun|mo|di|mi|do|fr|sa|so)$/;
/** Excel's day numbers for 1954 to 2064. */
const SERIAL_DATE = /^([2-5]\d{4})(?:[.,]\d+)?$/;
const UNIX_EPOCH_SERIAL = 25_569;
const TWO_DIGIT_YEAR_PIVOT = 60;

function findMonth(word: string): number {
  if (word.length < 3) return 0;
  return (
    MONTH_NAMES.findIndex((names) =>
      names.some((name) => name.toLowerCase().startsWith(word)),
    ) + 1
  );
}

function buildDate(
  yearText: string,
  monthText: string,
  dayText: string,
): LocalDate | null {
  if (!/^(1[89]|2[0-2])?\d\d$/.test(yearText)) return null;
  let year = Number(yearText);
  if (year < 100) year += year < TWO_DIGIT_YEAR_PIVOT ? 2000 : 1900;
  const month = Number(monthText) || findMonth(monthText);
  const day = Number(dayText);
  if (!isExists(year, month - 1, day)) return null;
  return `${year}-${String(month).padStart(2, "0")}-${String(day).padStart(2, "0")}`;
}

/** Returns the date under each order. Text that fixes its own order gives the same date twice. */
function parseInBothOrders(text: string): Record<DateOrder, LocalDate | null> {
  const serial = SERIAL_DATE.exec(text)?.[1];
  const parts = normalizeText(text.replace(TIME_OF_DAY, ""))
    .replace(/^(\d{4})(\d\d)(\d\d)$/, "$1 $2 $3")
    .match(/\d+|[a-z]+/g)
    ?.filter((part) => !FILLER_WORD.test(part));
  const [first = "", second = "", third = ""] =
    parts?.length === 3 ? parts : [];

  if (serial || first.length === 4) {
    const date = serial
      ? fromEpochDay(Number(serial) - UNIX_EPOCH_SERIAL)
      : buildDate(first, second, third);
    return { "day-first": date, "month-first": date };
  }
  return {
    "day-first": buildDate(third, second, first),
    "month-first": buildDate(third, first, second),
  };
}

/** `order` applies only when `text` is a date in both orders. Returns null when it is no date. */
export function parseDateCell(
  text: string,
  order: DateOrder,
): LocalDate | null {
  const dates = parseInBothOrders(text);
  return dates[order] ?? dates["day-first"] ?? dates["month-first"];
}

export function formatLongDate(date: LocalDate): string {
  const [year, month = 1, day] = date.split("-").map(Number);
  return `${day} ${MONTH_NAMES[month - 1]?.[0]} ${year}`;
}

export function judgeDateOrder(
  { id, heading, texts }: ColumnValues,
  askQuestion: AskQuestion,
): DateOrder {
  const provenOrders = new Set<DateOrder>();
  let ambiguous;
  for (const text of texts) {
    const { "day-first": dayFirst, "month-first": monthFirst } =
      parseInBothOrders(text);
    if (dayFirst === monthFirst) continue;
    if (dayFirst && monthFirst) ambiguous ??= { text, dayFirst, monthFirst };
    // A spelt-out month proves nothing about the column's numeric dates.
    else if (/\d\W+\d+\W+\d/.test(text.replace(TIME_OF_DAY, "")))
      provenOrders.add(dayFirst ? "day-first" : "month-first");
  }
  const [provenOrder = "day-first"] = provenOrders;
  if (!ambiguous || provenOrders.size === 1) return provenOrder;

  const answer = askQuestion(id, {
    kind: "date-order",
    prompt: `Which comes first in “${heading}”, the day or the month?`,
    example: ambiguous.text,
    options: [
      {
        value: "day-first",
        label: "Day first",
        description: formatLongDate(ambiguous.dayFirst),
      },
      {
        value: "month-first",
        label: "Month first",
        description: formatLongDate(ambiguous.monthFirst),
      },
    ],
  });
  return answer === "month-first" ? answer : "day-first";
}
