const NON_ASCII_CHARACTER = /[^\x20-\x7e]/g;
const APOSTROPHES = /['`’‘ʼ´]/g;
const LATIN_DIACRITICS = /[\u0300-\u036f]/g;
const SEPARATORS = /[^a-z0-9\u00c0-\u1fff\u3005-\uffff]+/g;
const AGE_ABBREVIATION = /(\d)\s?(?:y\.?o|yrs?)\b/gi;
const DIGIT_RUN = /\d+/g;
const SORT_KEY_DIGIT_COUNT = 12;

// Seeded with the letters that Unicode normalization does not decompose.
// Cached because String.normalize is a JNI call on Android.
const foldedCharacters = new Map(
  Object.entries({
    ß: "ss",
    æ: "ae",
    œ: "oe",
    ø: "o",
    ð: "d",
    đ: "d",
    þ: "th",
    ł: "l",
    ı: "i",
  }),
);

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = character
      .normalize("NFKD")
      .replace(LATIN_DIACRITICS, "")
      .toLowerCase();
    foldedCharacters.set(character, folded);
  }
  return folded;
}

function foldText(text: string): string {
  return text
    .toLowerCase()
    .replace(APOSTROPHES, "")
    .replace(NON_ASCII_CHARACTER, foldCharacter);
}

/** Returns `text` as lower-case words separated by single spaces, without accents or punctuation. */
export function normalizeText(text: string): string {
  return foldText(text).replace(SEPARATORS, " ").trim();
}

export function tokenizeText(text: string): string[] {
  const normalized = normalizeText(text);
  return normalized === "" ? [] : normalized.split(" ");
}

/** Tokenises a search query, reading "16yo" and "16 yrs" as "16". */
export function tokenizeSearchQuery(query: string): string[] {
  return tokenizeText(query.replace(AGE_ABBREVIATION, "$1"));
}

/**
 * Builds the string that `matchesTokens` searches. `name` loses its
 * separators, so that "caolila" matches "Caol Ila" and "jb" matches "J&B".
 */
export function createSearchKey(
  name: string,
  otherFields: readonly (string | null)[] = [],
): string {
  return `${foldText(name).replace(SEPARATORS, "")} ${foldText(otherFields.join(" "))}`;
}

export function matchesTokens(
  searchKey: string,
  tokens: readonly string[],
): boolean {
  return tokens.every((token) => searchKey.includes(token));
}

/** Returns a key whose code unit order is natural order: "Ardbeg 5" before "Ardbeg 10". */
export function createSortKey(text: string): string {
  return normalizeText(text).replace(DIGIT_RUN, (digits) =>
    digits.padStart(SORT_KEY_DIGIT_COUNT, "0"),
  );
}

/** Compares by code unit; `localeCompare` is too slow on Hermes for long lists. */
export function compareStrings(left: string, right: string): number {
  if (left < right) return -1;
  return left === right ? 0 : 1;
}
