import { resolveCurrency } from "@valinch/collection/currencies";
import { memoizeByIdentity } from "@valinch/collection/memoize";
import { tokenizeText } from "@valinch/text/search-text";
import { FIELD_LABELS } from "./fields";
import {
  HEADING_ALIASES,
  KNOWN_EXPORTS,
  type HeadingMeaning,
  type KnownExport,
} from "./heading-aliases";

export interface HeadingMatch {
  meaning: HeadingMeaning;
  /** Among columns with the same meaning, the lowest rank takes the field. */
  rank: number;
}

const MAX_HEADING_LENGTH = 80;
const RANK_STEP = 100;
const BRACKETED_TEXT = /\([^)]*\)|\[[^\]]*\]/g;
const PREFIX = /^.*(?:[:.>|]|\s[-–])(?=.*\w)/s;
/** Marks a price or rating that is not the user's own. */
const THIRD_PARTY_FIGURE =
  /\b(avg|average|est|retail|msrp|rrp|uvp|market|community|whiskybase)\b/i;
const POSSESSIVE = /^(my|meine?)\b/i;
const QUALIFIER =
  /^(\d+|my|meine?|the|personal|whiske?y|bottle|item|tasting|in|out|of|von|per|years|jahren?|ml|cl|l|vol)$/;

export function getHeadingKey(heading: string): string {
  return tokenizeText(heading).join("");
}

const indexAliases = memoizeByIdentity((aliases: typeof HEADING_ALIASES) => {
  const matchesByKey = new Map<string, HeadingMatch>();
  [FIELD_LABELS, aliases].forEach((table, baseRank) => {
    for (const [meaning, list] of Object.entries<string>(table)) {
      list.split(", ").forEach((alias, index) =>
        matchesByKey.set(getHeadingKey(alias), {
          meaning: meaning as HeadingMeaning,
          rank: baseRank + index,
        }),
      );
    }
  });
  return matchesByKey;
});

function removeQualifiers(heading: string): string {
  return tokenizeText(heading)
    .filter((word) => !QUALIFIER.test(word) && !resolveCurrency(word, "USD"))
    .join(" ");
}

/** Tries `heading` as written, then without its units, qualifiers and prefix. */
export function matchHeading(heading: string): HeadingMatch | null {
  if (heading.length > MAX_HEADING_LENGTH || THIRD_PARTY_FIGURE.test(heading))
    return null;
  if (heading === "%") return { meaning: "abv", rank: RANK_STEP };

  const spelledOut = heading.replace("#", " no ");
  const unbracketed = spelledOut.replace(BRACKETED_TEXT, " ");
  const candidates = [
    spelledOut,
    unbracketed,
    removeQualifiers(unbracketed),
    removeQualifiers(unbracketed.replace(PREFIX, "")),
  ];
  for (const [index, candidate] of candidates.entries()) {
    const match = indexAliases(HEADING_ALIASES).get(getHeadingKey(candidate));
    if (!match) continue;
    // "My rating" outranks a plain "Rating", which is then someone else's.
    const rank = POSSESSIVE.test(heading) ? -1 : match.rank + index * RANK_STEP;
    return { meaning: match.meaning, rank };
  }
  return null;
}

export function findKnownExport(
  headings: readonly string[],
): KnownExport | undefined {
  const keys = new Set(headings.map(getHeadingKey));
  return KNOWN_EXPORTS.find(({ signatures }) =>
    signatures.some((signature) => signature.every((key) => keys.has(key))),
  );
}
