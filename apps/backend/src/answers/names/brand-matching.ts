import { tokenizeText } from "@valinch/text/search-text";
import { BRANDS, type Brand } from "../knowledge/brand-list";
import { romanizeNames } from "./japanese-names";
import { createPhoneticKey, isCloseSpelling } from "./spelling";

interface IndexEntry {
  brand: Brand;
  key: string;
  phoneticKey: string;
  /** Set when the name identifies one bottling, as "Uigeadail" does. */
  bottlingAlias?: string;
}

export interface BrandMatch extends IndexEntry {
  startIndex: number;
  endIndex: number;
}

const MAX_NAME_TOKEN_COUNT = 4;
const MIN_FUZZY_KEY_LENGTH = 5;
const MIN_FUZZY_PHONETIC_KEY_LENGTH = 7;

/** Separates digits from letters, so that "HP12" gives two tokens. */
export function tokenizeWithNumbers(text: string): string[] {
  return tokenizeText(romanizeNames(text).replace(/\d+/g, " $& "));
}

function createEntry(
  brand: Brand,
  name: string,
  bottlingAlias?: string,
): IndexEntry {
  const key = tokenizeText(name).join("");
  return { brand, key, phoneticKey: createPhoneticKey(key), bottlingAlias };
}

const ENTRIES = BRANDS.flatMap((brand) => [
  ...brand.names.map((name) => createEntry(brand, name)),
  ...brand.bottlings.flatMap(({ aliases }) =>
    aliases.map((alias) => createEntry(brand, alias, alias)),
  ),
]);
const ENTRIES_BY_KEY = new Map(ENTRIES.map((entry) => [entry.key, entry]));
const ENTRIES_BY_INITIAL = new Map(
  [..."abcdefghijklmnopqrstuvwxyz"].map((initial) => [
    initial,
    ENTRIES.filter(({ phoneticKey }) => phoneticKey.startsWith(initial)),
  ]),
);

function findMisspeltEntry(key: string): IndexEntry | undefined {
  if (key.length < MIN_FUZZY_KEY_LENGTH || /\d/.test(key)) return undefined;
  const typedKey = createPhoneticKey(key);
  const entries = ENTRIES_BY_INITIAL.get(typedKey.charAt(0)) ?? [];
  return (
    entries.find(({ phoneticKey }) => phoneticKey === typedKey) ??
    entries.find(
      (entry) =>
        (entry.phoneticKey.length >= MIN_FUZZY_PHONETIC_KEY_LENGTH &&
          isCloseSpelling(typedKey, entry.phoneticKey)) ||
        isCloseSpelling(key, entry.key),
    )
  );
}

/** Returns the longest brand name that starts at `startIndex`. An exact spelling beats a close one of another brand. */
export function matchBrandAt(
  tokens: readonly string[],
  startIndex: number,
  mayBeMisspelt: (words: string[]) => boolean = () => true,
): BrandMatch | undefined {
  let match: BrandMatch | undefined;
  let key = "";
  const lastIndex = Math.min(tokens.length, startIndex + MAX_NAME_TOKEN_COUNT);
  for (let endIndex = startIndex + 1; endIndex <= lastIndex; endIndex++) {
    key += tokens[endIndex - 1];
    const exactEntry = ENTRIES_BY_KEY.get(key);
    const entry =
      exactEntry ??
      (mayBeMisspelt(tokens.slice(startIndex, endIndex))
        ? findMisspeltEntry(key)
        : undefined);
    // "Jack Danials" extends "Jack", but "Ardbeg a" must not extend "Ardbeg".
    const isLongerName =
      entry?.brand === match?.brand && entry?.key !== match?.key;
    if (entry && (exactEntry || !match || isLongerName))
      match = { ...entry, startIndex, endIndex };
  }
  return match;
}
