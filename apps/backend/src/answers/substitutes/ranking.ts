import { getProfileSimilarity } from "@valinch/catalogue/similarity";
import { BOTTLED_WHISKIES } from "../knowledge/brands";
import { getCharacter, isHighStrength, type Whisky } from "../knowledge/whisky";

// Adjustments to a similarity of 0 to 1, which favour a like-for-like bottle that is easy to buy.
const SAME_CHARACTER_BONUS = 0.04;
const SAME_STYLE_BONUS = 0.03;
const SAME_COUNTRY_BONUS = 0.03;
const WIDE_AVAILABILITY_BONUS = 0.02;
const HIGHER_PRICE_TIER_PENALTY = 0.04;
const HIGHER_STRENGTH_PENALTY = 0.04;

const CANDIDATES = BOTTLED_WHISKIES.filter(
  ({ availability }) => availability !== "scarce",
);

function scoreSubstitute(reference: Whisky, candidate: Whisky): number {
  return (
    getProfileSimilarity(reference.profile, candidate.profile) +
    SAME_CHARACTER_BONUS *
      Number(getCharacter(candidate) === getCharacter(reference)) +
    SAME_STYLE_BONUS * Number(candidate.style === reference.style) +
    SAME_COUNTRY_BONUS * Number(candidate.country === reference.country) +
    WIDE_AVAILABILITY_BONUS * Number(candidate.availability === "wide") -
    HIGHER_PRICE_TIER_PENALTY *
      Math.max(0, candidate.priceTier - reference.priceTier) -
    HIGHER_STRENGTH_PENALTY *
      Number(isHighStrength(candidate) && !isHighStrength(reference))
  );
}

/** Returns the best eligible bottling of each other brand, closest first. */
export function rankSubstitutes(
  reference: Whisky,
  isEligible: (candidate: Whisky) => boolean,
): Whisky[] {
  const ranking = CANDIDATES.filter(
    (candidate) =>
      candidate.brandName !== reference.brandName && isEligible(candidate),
  )
    .map((candidate) => ({
      candidate,
      score: scoreSubstitute(reference, candidate),
    }))
    .sort((left, right) => right.score - left.score);

  const bestByBrand = new Map<string, Whisky>();
  for (const { candidate } of ranking) {
    if (!bestByBrand.has(candidate.brandName))
      bestByBrand.set(candidate.brandName, candidate);
  }
  return [...bestByBrand.values()];
}
