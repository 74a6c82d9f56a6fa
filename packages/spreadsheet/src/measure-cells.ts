import { FULL_FILL_LEVEL } from "@valinch/collection/field-limits";
import {
  parseAbv,
  parseSizeMl,
  parseSmallNumber,
} from "@valinch/collection/quantity-parsers";
import type { ColumnValues } from "./questions";

// Like the form parsers that they wrap, these return NaN for text that is not a number.

const FILL_WORDS: readonly (readonly [RegExp, number])[] = [
  [/^(full|voll)$/i, FULL_FILL_LEVEL],
  [/^¾$/, 75],
  [/^(½|half( full)?|halb(\s?voll)?)$/i, 50],
  [/^¼$/, 25],
  [/^(empty|leer)$/i, 0],
];
const MAX_UNITLESS_LITRES = 4.5;

function parseUnitless(text: string): number {
  return parseSmallNumber(text) ?? NaN;
}

/** A spreadsheet stores a cell formatted as 43% as 0.43. */
export function parseStrengthCell(text: string, isProof: boolean): number {
  const value = parseUnitless(text.replace(/°$/, ""));
  if (value < 1) return Number((value * 100).toPrecision(12));
  return parseAbv(isProof && value >= 1 ? `${text} proof` : text) ?? NaN;
}

/** Returns the unit of the column's unitless sizes, or null when each is judged alone. */
export function judgeSizeUnit({ heading, texts }: ColumnValues): string | null {
  const headingUnit = /\b(ml|cl|l)(?:it(?:er|re)s?)?\b/i.exec(heading)?.[1];
  if (headingUnit) return headingUnit.toLowerCase();
  const values = texts.map(parseUnitless);
  const isCentilitres =
    values.some((value) => value === 70 || value === 75) &&
    !values.some((value) => value > 300);
  return isCentilitres ? "cl" : null;
}

export function parseSizeCell(text: string, columnUnit: string | null): number {
  const size = parseSizeMl(text) ?? NaN;
  if (Number.isNaN(parseUnitless(text))) return size;
  const unit = columnUnit ?? (size <= MAX_UNITLESS_LITRES ? "l" : "ml");
  return parseSizeMl(`${text} ${unit}`) ?? NaN;
}

/** True when 1 in this column means full, not 1%. */
export function isFractionColumn({ texts }: ColumnValues): boolean {
  return !texts.some((text) => parseUnitless(text) > 1);
}

export function parseFillCell(text: string, isOneFull: boolean): number {
  const wordLevel = FILL_WORDS.find(([pattern]) => pattern.test(text))?.[1];
  if (wordLevel !== undefined) return wordLevel;

  const [, numerator, denominator] = /^(\d)\s*\/\s*(\d+)$/.exec(text) ?? [];
  const value = numerator
    ? Number(numerator) / Number(denominator)
    : parseUnitless(text);
  const isFraction = numerator || value < 1 || (value === 1 && isOneFull);
  return Math.round(
    isFraction
      ? value * FULL_FILL_LEVEL
      : parseUnitless(text.replace(/%$/, "")),
  );
}
