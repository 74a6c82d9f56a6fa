import { parseDecimal, type DecimalOptions } from "@valinch/text/decimal";
import { resolveCurrency } from "./currencies";

// Every parser returns null for "no value" and NaN for text that is not a
// number. The record schemas reject NaN with the field's own message.

const NO_AGE_STATEMENT = /^(n\.?\s?a\.?\s?s\.?|no age( statement)?)$/i;
const AGE_UNIT = /[\s-]*(years?([\s-]old)?|yrs?\.?|y\.?\/?o?\.?|jahre?|j\.?)$/i;
const ABV_UNIT = /\s*(%\s*(vol\.?|abv)?|vol\.?[\s-]*%?|abv)$/i;
const PROOF_UNIT = /\s*°?\s*proof$/i;
const VOLUME = /^(.*?)\s*(ml|cl|l)?$/is;
const MONEY =
  /^([a-z]+\.|[^\d.,+−-]*)\s*([+−-]?[\d.,\s'’]*\d(?:[.,][-–]?)?)(\D*)$/i;
const MILLILITRES_PER_UNIT: Record<string, number> = { cl: 10, l: 1000 };

// The unit patterns backtrack in cubic time over a long run of spaces.
const MAX_QUANTITY_LENGTH = 64;

function isTooLong(text: string): boolean {
  return text.trim().length > MAX_QUANTITY_LENGTH;
}

/** For quantities below 1,000, where a separator can only be the decimal mark. */
export function parseSmallNumber(text: string): number | null {
  if (text.trim() === "") return null;
  return (
    parseDecimal(text, { decimalMark: text.includes(",") ? "," : "." }) ?? NaN
  );
}

function parseWithUnit(text: string, unit: RegExp): number | null {
  const trimmed = text.trim();
  return trimmed === ""
    ? null
    : (parseSmallNumber(trimmed.replace(unit, "")) ?? NaN);
}

export function parseAge(text: string): number | null {
  if (isTooLong(text)) return NaN;
  return NO_AGE_STATEMENT.test(text.trim())
    ? null
    : parseWithUnit(text, AGE_UNIT);
}

/** Accepts a percentage or a US proof such as "101 proof". */
export function parseAbv(text: string): number | null {
  if (isTooLong(text)) return NaN;
  if (!PROOF_UNIT.test(text.trim())) return parseWithUnit(text, ABV_UNIT);
  return (parseWithUnit(text, PROOF_UNIT) ?? NaN) / 2;
}

/** Accepts millilitres, or a value with the unit ml, cl or l. */
export function parseSizeMl(text: string): number | null {
  if (isTooLong(text)) return NaN;
  if (text.trim() === "") return null;
  const [, numberText = "", unit = ""] = VOLUME.exec(text.trim()) ?? [];
  const factor = MILLILITRES_PER_UNIT[unit.toLowerCase()];
  if (factor === undefined) return parseDecimal(numberText) ?? NaN;
  return Math.round((parseSmallNumber(numberText) ?? NaN) * factor);
}

/** A currency symbol or code in `text` overrides `defaultCurrency`; a suffix overrides a prefix ("$54 CAD"). */
export function parseMoney(
  text: string,
  defaultCurrency: string,
  options?: DecimalOptions,
): { amount: number | null; currency: string } {
  if (text.trim() === "") return { amount: null, currency: defaultCurrency };
  if (isTooLong(text)) return { amount: NaN, currency: defaultCurrency };

  const [, prefix = "", numberText = "", suffix = ""] =
    MONEY.exec(text.trim()) ?? [];
  let currency = defaultCurrency;
  for (const label of [prefix, suffix].filter((label) => label.trim() !== "")) {
    const resolved = resolveCurrency(label, currency);
    if (resolved === null) return { amount: NaN, currency: defaultCurrency };
    currency = resolved;
  }
  return {
    amount: parseDecimal(numberText.replace(/[-–]$/, ""), options) ?? NaN,
    currency,
  };
}
