export type DecimalMark = "." | ",";

export interface DecimalOptions {
  /**
   * Resolves text such as "1,250" that is valid with either mark.
   * When omitted, its separator groups thousands.
   */
  decimalMark?: DecimalMark;
}

const FULL_WIDTH_CHARACTER = /[\uff0b-\uff19]/g;
const GROUP_SPACE = /[\s'’]/g;
const PATTERN_BY_MARK: Record<DecimalMark, RegExp> = {
  ".": /^(\d*|[1-9]\d{0,2}(?:[, ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})(?:\.(\d*))?$/,
  ",": /^(\d*|[1-9]\d{0,2}(?:[. ]\d{3})+)(?:,(\d*))?$/,
};

function parseWithMark(text: string, decimalMark: DecimalMark): number | null {
  const normalized = text
    .trim()
    .replace(FULL_WIDTH_CHARACTER, (character) => character.normalize("NFKC"))
    .replace(GROUP_SPACE, " ");
  const match = PATTERN_BY_MARK[decimalMark].exec(
    normalized.replace(/^[-−+]/, ""),
  );
  if (!match || !/\d/.test(normalized)) return null;

  const [, integerPart = "", fractionPart = ""] = match;
  const magnitude = Number(
    `0${integerPart.replace(/\D/g, "")}.${fractionPart}0`,
  );
  if (!Number.isFinite(magnitude)) return null;
  return /^[-−]/.test(normalized) && magnitude > 0 ? -magnitude : magnitude;
}

/** Parses a number written with either decimal mark. Returns null when `text` is not a number. */
export function parseDecimal(
  text: string,
  { decimalMark }: DecimalOptions = {},
): number | null {
  const pointValue = parseWithMark(text, ".");
  const commaValue = parseWithMark(text, ",");
  if (pointValue === null || commaValue === null)
    return pointValue ?? commaValue;

  const resolvedMark = decimalMark ?? (text.includes(".") ? "," : ".");
  return resolvedMark === "." ? pointValue : commaValue;
}

/** Returns the only decimal mark with which `text` is a number, or null when both or neither fit. */
export function detectDecimalMark(text: string): DecimalMark | null {
  const fitsPoint = parseWithMark(text, ".") !== null;
  const fitsComma = parseWithMark(text, ",") !== null;
  if (fitsPoint === fitsComma) return null;
  return fitsPoint ? "." : ",";
}
