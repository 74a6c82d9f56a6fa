import {
  NOTICEABLE_FLAVOUR_SCORE,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { compareProfiles, FAMILY_WEIGHTS } from "@valinch/catalogue/similarity";
import { FAMILY_WORDING } from "../knowledge/advice-tables";
import { isHighStrength, type Whisky } from "../knowledge/whisky";
import { joinWithAnd } from "../phrasing";

function getGap(
  reference: Whisky,
  substitute: Whisky,
  family: FlavourFamily,
): number {
  return substitute.profile[family] - reference.profile[family];
}

/** Returns the families in which a drinker would notice a difference, most marked first. */
function rankDifferences(
  reference: Whisky,
  substitute: Whisky,
): FlavourFamily[] {
  const { shared, stronger, weaker } = compareProfiles(
    reference.profile,
    substitute.profile,
  );
  const getSize = (family: FlavourFamily) =>
    Math.abs(getGap(reference, substitute, family));
  return [...stronger, ...weaker]
    .filter(
      (family) =>
        Math.max(reference.profile[family], substitute.profile[family]) >=
        NOTICEABLE_FLAVOUR_SCORE,
    )
    .filter((family) => family !== shared[0] || getSize(family) > 1)
    .sort(
      (left, right) =>
        getSize(right) ** 2 * FAMILY_WEIGHTS[right] -
        getSize(left) ** 2 * FAMILY_WEIGHTS[left],
    );
}

/** Returns a predicate such as "is a little sweeter". */
function describeDifference(
  reference: Whisky,
  substitute: Whisky,
  family: FlavourFamily,
): string {
  const { comparative, noun } = FAMILY_WORDING[family];
  const gap = getGap(reference, substitute, family);
  if (gap > 0)
    return gap === 1
      ? `is a little ${comparative}`
      : `is noticeably ${comparative}`;
  if (substitute.profile[family] === 0) return `drops the ${noun}`;
  return gap === -1 ? `has a touch less ${noun}` : `goes easier on the ${noun}`;
}

function describeLikeness(
  reference: Whisky,
  substitute: Whisky,
  excludedFamilies: readonly (FlavourFamily | undefined)[],
): string {
  const nouns = compareProfiles(reference.profile, substitute.profile)
    .shared.filter((family) => !excludedFamilies.includes(family))
    .slice(0, 2)
    .map((family) => FAMILY_WORDING[family].noun);
  return joinWithAnd(nouns).replace(/ fruit(?= and \w+ fruit)/, "");
}

/** Returns a sentence for each substitute, saying what it shares and how it differs. */
export function describeSubstitutes(
  reference: Whisky,
  substitutes: readonly Whisky[],
  askedFamily: FlavourFamily | undefined,
): string[] {
  const describedFamilies = new Set<FlavourFamily>();
  return substitutes.map((substitute, index) => {
    const differences = rankDifferences(reference, substitute);
    const family =
      (index === 0 ? askedFamily : undefined) ??
      differences.find((other) => !describedFamilies.has(other)) ??
      differences[0];
    const isStronger = isHighStrength(substitute) && !isHighStrength(reference);
    const name = isStronger
      ? `${substitute.name}, a stronger pour,`
      : substitute.name;
    if (!family)
      return `${name} has much the same balance, with ${substitute.notes}.`;

    describedFamilies.add(family);
    const difference = describeDifference(reference, substitute, family);
    const likeness = describeLikeness(reference, substitute, [
      family,
      askedFamily,
    ]);
    if (!likeness)
      return `${name} is more of a change: it ${difference} and tastes of ${substitute.notes}.`;
    if (index === 0)
      return `${name} keeps the ${likeness} but ${difference}: think ${substitute.notes}.`;
    if (index === 1)
      return `${name} shares the ${likeness}, and ${difference}.`;
    return `${name} ${difference}, though you still get the ${likeness}.`;
  });
}
