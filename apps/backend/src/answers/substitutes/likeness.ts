import {
  FLAVOUR_FAMILIES,
  PROMINENT_FLAVOUR_SCORE,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { compareProfiles } from "@valinch/catalogue/similarity";
import { FAMILY_WORDING } from "../knowledge/advice-tables";
import type { Whisky } from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";

interface Likeness {
  families: FlavourFamily[];
  /** Follows the substitute's name: "keeps the smoke". */
  predicate: string;
}

interface LikenessOptions {
  sentenceIndex: number;
  excludedFamilies: readonly (FlavourFamily | undefined)[];
  /** The families that earlier sentences gave as shared. */
  usedFamilies: readonly FlavourFamily[];
}

const LIKENESS_VERBS = ["keeps the", "shares the", "has similar"];

function formatFamilies(families: readonly FlavourFamily[]): string {
  return joinWithAnd(
    families.map((family) => FAMILY_WORDING[family].noun),
  ).replace(/ fruit(?= and \w+ fruit)/, "");
}

/** Prefers a marked flavour that is not yet used, then a used one, then the strongest faint one. */
export function describeLikeness(
  reference: Whisky,
  substitute: Whisky,
  { sentenceIndex, excludedFamilies, usedFamilies }: LikenessOptions,
): Likeness {
  const isAllowed = (family: FlavourFamily) =>
    !excludedFamilies.includes(family);
  const shared = compareProfiles(
    reference.profile,
    substitute.profile,
  ).shared.filter(isAllowed);
  const unused = shared.filter(
    (family) =>
      reference.profile[family] >= PROMINENT_FLAVOUR_SCORE &&
      !usedFamilies.includes(family),
  );
  if (unused.length > 0) {
    const families = unused.slice(0, sentenceIndex === 0 ? 2 : 1);
    return {
      families,
      predicate: `${LIKENESS_VERBS[sentenceIndex]} ${formatFamilies(families)}`,
    };
  }
  const repeatedFamily = shared.find((family) => usedFamilies.includes(family));
  if (repeatedFamily) {
    const { noun } = FAMILY_WORDING[repeatedFamily];
    return {
      families: [],
      predicate:
        sentenceIndex === 1 ? `has the ${noun} too` : `also brings the ${noun}`,
    };
  }

  const getCommonScore = (family: FlavourFamily) =>
    Math.min(reference.profile[family], substitute.profile[family]);
  const families = FLAVOUR_FAMILIES.filter(isAllowed)
    .sort(
      (left, right) =>
        getCommonScore(right) - getCommonScore(left) ||
        Number(usedFamilies.includes(left)) -
          Number(usedFamilies.includes(right)),
    )
    .slice(0, 1);
  return {
    families,
    predicate: `shares some of the ${formatFamilies(families)}`,
  };
}
