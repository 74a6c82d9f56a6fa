import { findWordMentions } from "@valinch/catalogue/flavour-mentions";
import {
  isFlavourWord,
  type FlavourWord,
} from "@valinch/catalogue/flavour-words";
import {
  CATEGORIES,
  filterByPattern,
  type Category,
} from "../knowledge/advice-tables";
import type { Whisky } from "../knowledge/whisky";
import type { Identification } from "../names/identify-whisky";
import { NAME_PLACEHOLDER } from "../names/mentions";
import type { Clause } from "./requests";
import { TERMS } from "./vocabulary";

/** A like or dislike that a question states. */
export type Preference = { isLiked: boolean } & (
  | { kind: "flavour"; word: FlavourWord }
  | { kind: "whisky"; whisky: Whisky }
  | { kind: "category"; category: Category }
  | { kind: "intensity" }
);

const MAX_PREFERENCE_COUNT = 3;
// The object of each marker runs to the next marker. "Will I like" is a marker that states nothing.
const MARKER = new RegExp(
  `${TERMS.verdictRequest.source}|(?<dislike>${TERMS.dislike.source})|(?<like>${TERMS.like.source})`,
  "g",
);
const TRAILING_DISLIKE = new RegExp(
  String.raw`\b(\w+) ${TERMS.trailingDislike.source}`,
  "g",
);
const TRAILING_LIKE = new RegExp(
  String.raw`\b(\w+) ${TERMS.trailingLike.source}`,
  "g",
);

/** Rewrites "peat isnt my thing" as "hates peat", so that every object follows its marker. */
function moveMarkersForward(text: string): string {
  return text
    .replace(TRAILING_DISLIKE, "hates $1")
    .replace(TRAILING_LIKE, "fan of $1");
}

function countNames(text: string): number {
  return text.split(NAME_PLACEHOLDER).length - 1;
}

function readObject(
  text: string,
  mentions: readonly Identification[],
  isLiked: boolean,
): Preference[] {
  const preferences: Preference[] = [];
  for (const { whisky } of mentions)
    if (whisky) preferences.push({ kind: "whisky", whisky, isLiked });
  for (const { word, isNegated } of findWordMentions(
    text.replace(/\b(single malt|blended malt|malts)/g, ""),
  ))
    if (isFlavourWord(word))
      preferences.push({
        kind: "flavour",
        word,
        isLiked: isLiked && !isNegated,
      });
  // In "smoky Scotch" and "strong peat", the flavour is the object.
  if (preferences.length > 0) return preferences;

  if (TERMS.forceful.test(text)) return [{ kind: "intensity", isLiked }];
  if (TERMS.gentler.test(text))
    return [{ kind: "intensity", isLiked: !isLiked }];
  return filterByPattern(CATEGORIES, text).map((category) => ({
    kind: "category",
    category,
    isLiked,
  }));
}

function readClause({ text: clauseText, mentions }: Clause): Preference[] {
  const text = moveMarkersForward(clauseText);
  return [...text.matchAll(MARKER)].flatMap((marker, index, markers) => {
    const { like, dislike } = marker.groups ?? {};
    if (!like && !dislike) return [];
    const startIndex = marker.index + marker[0].length;
    const endIndex = markers[index + 1]?.index;
    return readObject(
      text.slice(startIndex, endIndex),
      mentions.slice(
        countNames(text.slice(0, startIndex)),
        countNames(text.slice(0, endIndex)),
      ),
      !dislike,
    );
  });
}

/** True even when the object of the like or dislike is not recognised. */
export function hasPreferenceMarker({ text }: Clause): boolean {
  return [...text.matchAll(MARKER)].some(
    ({ groups }) => groups?.like ?? groups?.dislike,
  );
}

/** Returns the stated preferences, dislikes first because they decide a verdict. */
export function readPreferences(clauses: readonly Clause[]): Preference[] {
  return clauses
    .flatMap(readClause)
    .sort((left, right) => Number(left.isLiked) - Number(right.isLiked))
    .slice(0, MAX_PREFERENCE_COUNT);
}
