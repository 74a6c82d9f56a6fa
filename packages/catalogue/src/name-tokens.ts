import { tokenizeText } from "@valinch/text/search-text";

const AGE_WORDS = new Map([
  ["ten", "10"],
  ["twelve", "12"],
  ["fourteen", "14"],
  ["fifteen", "15"],
  ["sixteen", "16"],
]);
const AGE_UNIT = /^(aged|years?|yrs?|yo|y|o|old)$/;

/** Reduces "The Glenlivet 12yo" and "Glenlivet Twelve Years Old" to the same tokens. */
export function tokenizeName(name: string): string[] {
  return tokenizeText(name.replace(/\d+/g, " $& "))
    .filter((token) => token !== "the" && !AGE_UNIT.test(token))
    .map((token) => AGE_WORDS.get(token) ?? token);
}
