import { tokenizeName } from "@valinch/catalogue/name-tokens";
import { filterByPattern, NAME_CUES, type NameCue } from "../knowledge/advice";
import type { Bottling, Brand } from "../knowledge/brands";
import { COUNTRY_ADJECTIVES, STYLE_DETAILS } from "../knowledge/styles";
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
  /** The name is a stand-in such as "whisky" or "not sure". */
  isPlaceholder?: boolean;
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
const PLACEHOLDER_WORD = matchWords`
  any|anything|general|question|none|n|na|not|sure|idk|dunno|unknown|help|hi|x|both|two|various|comparison
  scotch|bourbon|single|malt|see|below`;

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
  const otherWords =
    { blend: "blended", tennessee: "bourbon" }[style as string] ?? "";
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

function applyCues(houseStyle: Whisky, cues: readonly NameCue[]): Whisky {
  const whisky = { ...houseStyle, profile: { ...houseStyle.profile } };
  for (const { family, style, isCaskStrength } of cues) {
    if (family) whisky.profile[family] = Math.max(whisky.profile[family], 4);
    // Outside the United States, "rye" in a name is often just the cask.
    if (style && (style !== "rye" || whisky.country === "United States"))
      whisky.style = style;
    whisky.isCaskStrength ||= isCaskStrength;
  }
  return whisky;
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

  const cues = filterByPattern(NAME_CUES, bottlingName).filter(
    ({ pattern }) =>
      !pattern.test(
        tokens.filter((token) => !distinctiveTokens.includes(token)).join(" "),
      ),
  );
  return {
    brand,
    whisky: applyCues(brand.houseStyle, cues),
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
  return {
    isPlaceholder: tokens.every(
      (token) => FILLER_WORD.test(token) || PLACEHOLDER_WORD.test(token),
    ),
    cues: filterByPattern(NAME_CUES, tokens.join(" ")),
    ageInName: readAge(tokens),
  };
}
