import { tokenizeName } from "@valinch/catalogue/name-tokens";
import {
  filterByPattern,
  NAME_CUES,
  OTHER_DRINKS,
  type NameCue,
} from "../knowledge/advice-tables";
import type { Bottling, Brand } from "../knowledge/brand-list";
import {
  COUNTRY_ADJECTIVES,
  STYLE_DETAILS,
  type Style,
} from "../knowledge/styles";
import { estimateAbv, type Whisky } from "../knowledge/whisky";
import { matchWords } from "../word-pattern";
import { matchBrandAt, tokenizeWithNumbers } from "./brand-matching";
import { isCloseSpelling } from "./spelling";

export interface Identification {
  /** Absent, as `whisky` is, when no brand is recognised. */
  brand?: Brand;
  whisky?: Whisky;
  /** The name gave only a brand, so `whisky` is its best-known bottling. */
  isAssumedBottling?: boolean;
  /** The name gave a bottling that is not in the knowledge, so `whisky` is the house style. */
  isUnknownBottling?: boolean;
  /** The normalized name, when it is generic, as "bourbon" and "not sure" are. */
  genericName?: string;
  /** What the name is instead of a whisky, such as "a vodka". */
  otherDrink?: string;
  /** What the unrecognised part of the name suggests. */
  cues: NameCue[];
  ageInName?: number;
}

const ABV_IN_NAME = /(\d\d(?:\.\d+)?) ?%/;
const PACKAGING_DETAIL = /[\d.]+ ?(%|(ml|cl|l|litre|liter)\b)|\bbatch\W*\d+/gi;
// Wide enough for the same bottling's strength in another market or batch.
const ABV_TOLERANCE = 5;
const FILLER_WORD = matchWords`
  whiske?y|whiskies|a|an|of|my|and|bottle|distillery|isle|abv|vol|proof|straight
  standard|regular|normal|suntory|kentucky|sour|mash|triple|distilled|gift|s`;
const GENERIC_WORD = matchWords`
  any|anything|general|question|none|n|na|not|sure|idk|dunno|unknown|help|hi|x
  both|two|various|comparison|scotch|bourbon|single|malt|see|below
  rye|irish|japanese`;
const STYLE_SYNONYMS: Partial<Record<Style, string>> = {
  blend: "blended",
  tennessee: "bourbon",
};

function readAge(tokens: readonly string[]): number | undefined {
  const age =
    /(?<!\b(?:no|number|batch|edition|chapter|release|cask|\d+) )\b([3-9]|[1-4]\d|50)\b(?! \d\b)/.exec(
      tokens.join(" "),
    );
  return age ? Number(age[0]) : undefined;
}

/** Drops the words that any label of this style may carry, such as "Islay single malt". */
function listDistinctiveTokens(
  tokens: readonly string[],
  { brandName, country, region = "", style }: Whisky,
): string[] {
  const otherWords = STYLE_SYNONYMS[style] ?? "";
  const labelText =
    ` ${brandName} ${COUNTRY_ADJECTIVES[country]} ${region} ${STYLE_DETAILS[style].label} ${otherWords} `.toLowerCase();
  return tokens.filter(
    (token) => !FILLER_WORD.test(token) && !labelText.includes(` ${token} `),
  );
}

function matchesBottling(
  tokens: readonly string[],
  { whisky, nameTokens, keywordTokens }: Bottling,
): boolean {
  const labelTokens = [...nameTokens, ...keywordTokens];
  return listDistinctiveTokens(tokens, whisky).every((token) =>
    labelTokens.some((labelToken) => isCloseSpelling(token, labelToken)),
  );
}

/** `bottlingName` is what remains of a name without its brand. */
export function identifyBottling(
  brand: Brand,
  bottlingName: string,
  abv?: number,
): Identification {
  const tokens = tokenizeName(bottlingName);
  const distinctiveTokens = listDistinctiveTokens(tokens, brand.houseStyle);
  const isBrandOnly = distinctiveTokens.length === 0;
  const bottling = brand.bottlings.find(
    (candidate) =>
      matchesBottling(tokens, candidate) &&
      (!abv ||
        Math.abs(abv - (estimateAbv(candidate.whisky) ?? abv)) <=
          ABV_TOLERANCE),
  );
  if (bottling)
    return {
      brand,
      whisky: bottling.whisky,
      isAssumedBottling: isBrandOnly,
      cues: [],
    };

  // "Islay" or "single malt" says nothing new about a brand that is one already.
  const genericText = tokens
    .filter((token) => !distinctiveTokens.includes(token))
    .join(" ");
  const cues = filterByPattern(NAME_CUES, bottlingName).filter(
    ({ pattern }) => !pattern.test(genericText),
  );
  return {
    brand,
    whisky: brand.houseStyle,
    isUnknownBottling: !isBrandOnly,
    cues,
    ageInName: readAge(tokens),
  };
}

export function identifyWhisky(name: string): Identification {
  const tokens = tokenizeWithNumbers(name.replace(PACKAGING_DETAIL, " "));
  for (let index = 0; index < tokens.length; index++) {
    const match = matchBrandAt(tokens, index);
    if (!match) continue;
    const bottlingName = [
      ...tokens.slice(0, index),
      match.bottlingAlias,
      ...tokens.slice(match.endIndex),
    ].join(" ");
    const identification = identifyBottling(
      match.brand,
      bottlingName,
      Number(ABV_IN_NAME.exec(name)?.[1]),
    );
    // A nickname among foreign words is another whisky's name, as in "Yukon Jack" or "Mac-Talla".
    const isNickname =
      match.key !== tokenizeWithNumbers(match.brand.houseStyle.name).join("");
    const isUnexplained =
      identification.isUnknownBottling &&
      (index > 0 ||
        (match.key.length <= 4 &&
          !/^ ?\d/.test(bottlingName) &&
          identification.cues.length === 0));
    if (!(isNickname && isUnexplained)) return identification;
  }
  const text = tokens.join(" ");
  const isGeneric = tokens.every(
    (token) => FILLER_WORD.test(token) || GENERIC_WORD.test(token),
  );
  return {
    genericName: isGeneric ? text : undefined,
    otherDrink: filterByPattern(OTHER_DRINKS, text)[0]?.text,
    cues: filterByPattern(NAME_CUES, text),
    ageInName: readAge(tokens),
  };
}
