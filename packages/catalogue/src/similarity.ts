import type { CatalogueBottle } from "./bottle-schema";
import { getCatalogue } from "./bottles";
import {
  FLAVOUR_FAMILIES,
  FLAVOUR_FAMILY_NOUNS,
  formatLeadingFamilies,
  MAX_FLAVOUR_SCORE,
  NOTICEABLE_FLAVOUR_SCORE,
  PROMINENT_FLAVOUR_SCORE,
  type FlavourFamily,
  type FlavourProfile,
} from "./flavour-families";

/** Each list has its most marked family first. */
export interface ProfileComparison {
  shared: FlavourFamily[];
  stronger: FlavourFamily[];
  weaker: FlavourFamily[];
}

export interface SimilarBottle {
  bottle: CatalogueBottle;
  reason: string;
}

/** Smoke and sherry define a style; nearly every whisky has some sweetness, oak and malt. */
export const FAMILY_WEIGHTS: Readonly<Record<FlavourFamily, number>> = {
  smoke: 2.5,
  coastal: 1.1,
  fruit: 1,
  driedFruit: 1.6,
  sweet: 0.8,
  spice: 1,
  oak: 0.9,
  malt: 0.8,
  floral: 0.9,
  nutty: 0.8,
};

/** Returns 1 for equal profiles and 0 for opposite ones, by weighted Euclidean distance. */
export function getProfileSimilarity(
  left: FlavourProfile,
  right: FlavourProfile,
): number {
  let squareSum = 0;
  let weightSum = 0;
  for (const family of FLAVOUR_FAMILIES) {
    const weight = FAMILY_WEIGHTS[family];
    squareSum += weight * (left[family] - right[family]) ** 2;
    weightSum += weight;
  }
  return 1 - Math.sqrt(squareSum / weightSum) / MAX_FLAVOUR_SCORE;
}

function rankFamilies(
  getScore: (family: FlavourFamily) => number,
  minScore: number,
): FlavourFamily[] {
  return FLAVOUR_FAMILIES.filter((family) => getScore(family) >= minScore).sort(
    (left, right) =>
      getScore(right) * FAMILY_WEIGHTS[right] -
      getScore(left) * FAMILY_WEIGHTS[left],
  );
}

/** `stronger` and `weaker` describe `other`. A shared family can also be in either. */
export function compareProfiles(
  reference: FlavourProfile,
  other: FlavourProfile,
): ProfileComparison {
  return {
    shared: rankFamilies(
      (family) => Math.min(reference[family], other[family]),
      NOTICEABLE_FLAVOUR_SCORE,
    ).filter(
      (family) =>
        Math.max(reference[family], other[family]) >= PROMINENT_FLAVOUR_SCORE,
    ),
    stronger: rankFamilies((family) => other[family] - reference[family], 1),
    weaker: rankFamilies((family) => reference[family] - other[family], 1),
  };
}

/** Describes `other`, without a full stop: "Shares the smoke and sea salt, with more spice". */
export function describeSimilarity(
  reference: FlavourProfile,
  other: FlavourProfile,
): string {
  const { shared } = compareProfiles(reference, other);
  const getGap = (family: FlavourFamily) =>
    Math.abs(other[family] - reference[family]);
  const closeFamilies = shared
    .filter((family) => getGap(family) < 2)
    .slice(0, 2);
  const differingFamily = rankFamilies(getGap, 1).find(
    (family) => !closeFamilies.includes(family),
  );
  const likeness =
    closeFamilies.length > 0
      ? `Shares the ${formatLeadingFamilies(closeFamilies)}`
      : null;
  if (!differingFamily) return likeness ?? "Much the same balance of flavours";

  const degree = getGap(differingFamily) < 2 ? "a little " : "";
  const direction =
    other[differingFamily] > reference[differingFamily] ? "more" : "less";
  const difference = `${degree}${direction} ${FLAVOUR_FAMILY_NOUNS[differingFamily]}`;
  return likeness ? `${likeness}, with ${difference}` : `Has ${difference}`;
}

export function findSimilarBottles(
  bottle: CatalogueBottle,
  count: number,
): SimilarBottle[] {
  return getCatalogue()
    .filter((other) => other.id !== bottle.id)
    .sort(
      (left, right) =>
        getProfileSimilarity(bottle.profile, right.profile) -
        getProfileSimilarity(bottle.profile, left.profile),
    )
    .slice(0, count)
    .map((other) => ({
      bottle: other,
      reason: describeSimilarity(bottle.profile, other.profile),
    }));
}
