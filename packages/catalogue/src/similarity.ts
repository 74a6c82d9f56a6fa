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

const SLIGHT_GAP = 1;
const MARKED_GAP = 2;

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
    squareSum +=
      weight * ((left[family] - right[family]) / MAX_FLAVOUR_SCORE) ** 2;
    weightSum += weight;
  }
  return 1 - Math.sqrt(squareSum / weightSum);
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

/** Returns `otherScore - referenceScore`, or 0 when neither is strong enough to notice. */
function getNoticeableChange(
  referenceScore: number,
  otherScore: number,
): number {
  return Math.max(referenceScore, otherScore) >= NOTICEABLE_FLAVOUR_SCORE
    ? otherScore - referenceScore
    : 0;
}

/** `stronger` and `weaker` describe `other`. A shared family can also be in either. */
export function compareProfiles(
  reference: FlavourProfile,
  other: FlavourProfile,
): ProfileComparison {
  const getChange = (family: FlavourFamily) =>
    getNoticeableChange(reference[family], other[family]);
  return {
    shared: rankFamilies(
      (family) => Math.min(reference[family], other[family]),
      NOTICEABLE_FLAVOUR_SCORE,
    ).filter(
      (family) =>
        Math.max(reference[family], other[family]) >= PROMINENT_FLAVOUR_SCORE,
    ),
    stronger: rankFamilies(getChange, SLIGHT_GAP),
    weaker: rankFamilies((family) => -getChange(family), SLIGHT_GAP),
  };
}

/** Describes `other`, without a full stop: "Shares the smoke and sea salt, with more spice". */
export function describeSimilarity(
  reference: FlavourProfile,
  other: FlavourProfile,
): string {
  const { shared } = compareProfiles(reference, other);
  const getGap = (family: FlavourFamily) =>
    Math.abs(getNoticeableChange(reference[family], other[family]));
  const closeFamilies = shared
    .filter((family) => getGap(family) < MARKED_GAP)
    .slice(0, 2);
  const differingFamily = rankFamilies(getGap, SLIGHT_GAP).find(
    (family) => !closeFamilies.includes(family),
  );
  const likeness =
    closeFamilies.length > 0
      ? `Shares the ${formatLeadingFamilies(closeFamilies)}`
      : null;
  if (!differingFamily) return likeness ?? "Much the same balance of flavours";

  const degree = getGap(differingFamily) < MARKED_GAP ? "a little " : "";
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
