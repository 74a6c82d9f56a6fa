import { distance } from "fastest-levenshtein";

const MIN_LENGTH_FOR_ONE_EDIT = 6;
const MIN_LENGTH_FOR_TWO_EDITS = 9;
const MIN_LENGTH_FOR_TRANSPOSITION = 5;

/** Merges spellings that sound alike, so that "glenfidick" equals "glenfiddich". */
export function createPhoneticKey(word: string): string {
  return word
    .replace(/ph/g, "f")
    .replace(/([bd])h/g, "$1")
    .replace(/c[hk]?/g, "k")
    .replace(/y|ie|ee/g, "i")
    .replace(/oo/g, "u")
    .replace(/([a-z])\1/g, "$1");
}

function sortLetters(word: string): string {
  return [...word].sort().join("");
}

/** Strict, because an unknown whisky must not be given the facts of the nearest spelling. */
export function isCloseSpelling(typed: string, expected: string): boolean {
  if (typed === expected) return true;
  if (typed[0] !== expected[0] || Math.abs(typed.length - expected.length) > 1)
    return false;

  // "Glen" starts dozens of names, so it earns no tolerance.
  const length = expected.length - (expected.startsWith("glen") ? 3 : 0);
  if (length < MIN_LENGTH_FOR_TRANSPOSITION) return false;
  const editCount = distance(typed, expected);
  if (editCount === 1) return length >= MIN_LENGTH_FOR_ONE_EDIT;
  return (
    editCount === 2 &&
    (length >= MIN_LENGTH_FOR_TWO_EDITS ||
      (length >= MIN_LENGTH_FOR_TRANSPOSITION &&
        sortLetters(typed) === sortLetters(expected)))
  );
}
