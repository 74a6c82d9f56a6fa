import { MAX_RATING } from "@valinch/collection/field-limits";
import { parseSmallNumber } from "@valinch/collection/quantity-parsers";
import type { AskQuestion, ColumnValues } from "./questions";

const STAR_SCALE = 5;
const SCALES = [STAR_SCALE, 10, 20, MAX_RATING];
const FRACTION = /^(.+?)\s*(?:\/|out of|of|von)\s*(5|10|20|100)$/i;
const STAR_COUNT = /^([\d.,]+)\s*(?:stars?|sterne?|[*★⭐]\ufe0f?)$/i;
const STAR_SYMBOLS = /^([*★⭐]+)(½?)☆*$/;
const POINTS_UNIT = /\s*(points?|pts?\.?|punkte|pkt\.?)$/i;

/** `scale` is null unless the cell states its own. `value` is NaN for text that is no rating. */
function splitRating(text: string): { value: number; scale: number | null } {
  const symbols = STAR_SYMBOLS.exec(text.replace(/[\s\ufe0f]/g, ""));
  if (symbols) {
    const [, stars = "", half] = symbols;
    return { value: stars.length + (half ? 0.5 : 0), scale: STAR_SCALE };
  }
  const plainText = text
    .replace(POINTS_UNIT, "")
    .replace(STAR_COUNT, `$1/${STAR_SCALE}`)
    .replace(/%$/, `/${MAX_RATING}`);
  const [, numberText = plainText, scale] = FRACTION.exec(plainText) ?? [];
  return {
    value: parseSmallNumber(numberText) ?? NaN,
    scale: scale ? Number(scale) : null,
  };
}

/** Returns a rating out of 100, or NaN. */
export function parseRatingCell(text: string, columnScale: number): number {
  const { value, scale } = splitRating(text);
  return Math.round(value * (MAX_RATING / (scale ?? columnScale)));
}

function findHeadingScale(heading: string): number | null {
  const scale = /\b(5|10|20|100)\b/.exec(heading)?.[1];
  return scale ? Number(scale) : null;
}

/** Returns the scales that sorted `values` could be on, likeliest first. */
function listPlausibleScales(
  values: readonly number[],
  heading: string,
): number[] {
  const highest = values.at(-1) ?? MAX_RATING;
  const median = values[Math.floor((values.length - 1) / 2)] ?? MAX_RATING;
  if (highest <= STAR_SCALE)
    return /star|stern/i.test(heading) ? [STAR_SCALE] : [5, 10, MAX_RATING];
  if (highest <= 10) return [10];
  // The median keeps one slip, such as 85 for 8.5, from rescaling the column.
  return SCALES.filter(
    (scale) => scale >= median && (scale !== 20 || highest <= 20),
  );
}

export function judgeRatingScale(
  { id, heading, texts }: ColumnValues,
  askQuestion: AskQuestion,
): number {
  const headingScale = findHeadingScale(heading);
  if (headingScale) return headingScale;

  const values = texts
    .map(splitRating)
    .filter(({ value, scale }) => !scale && value > 0 && value <= MAX_RATING)
    .map(({ value }) => value)
    .sort((left, right) => left - right);
  const scales = listPlausibleScales(values, heading);
  const [likeliestScale = MAX_RATING] = scales;
  if (scales.length === 1) return likeliestScale;

  const example = String(values.findLast((value) => value <= likeliestScale));
  return Number(
    askQuestion(id, {
      kind: "rating-scale",
      prompt: `What are the ratings in “${heading}” out of?`,
      example,
      options: scales.map((scale) => ({
        value: String(scale),
        label: `Out of ${scale}`,
        description: `${example} becomes ${parseRatingCell(example, scale)}`,
      })),
    }),
  );
}
