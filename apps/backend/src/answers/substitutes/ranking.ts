import { getProfileSimilarity } from "@valinch/catalogue/similarity";
import { BOTTLED_WHISKIES, BRANDS } from "../knowledge/brand-list";
import { getCharacter, isHighStrength, type Whisky } from "../knowledge/whisky";

// Adjustments to a similarity of 0 to 1, which favour a like-for-like bottle that is easy to buy.
const SAME_CHARACTER_BONUS = 0.04;
const SAME_STYLE_BONUS = 0.06;
const SAME_COUNTRY_BONUS = 0.03;
const WIDE_AVAILABILITY_BONUS = 0.02;
const CATALOGUE_BONUS = 0.04;
const BEST_KNOWN_BOTTLING_BONUS = 0.05;
const HIGHER_PRICE_TIER_PENALTY = 0.04;
const MUCH_LOWER_PRICE_PENALTY = 0.05;
const HIGHER_STRENGTH_PENALTY = 0.04;
const LOST_SMOKE_PENALTY = 0.06;

const CLOSE_SIMILARITY = 0.82;

export const SUBSTITUTE_CANDIDATES = BOTTLED_WHISKIES.filter(
  ({ availability }) => availability !== "scarce",
);
const BEST_KNOWN_BOTTLINGS = new Set(
  BRANDS.map(({ bottlings }) => bottlings[0]?.whisky),
);

export function isCloseInStyle(left: Whisky, right: Whisky): boolean {
  return getProfileSimilarity(left.profile, right.profile) >= CLOSE_SIMILARITY;
}

function scoreSubstitute(reference: Whisky, candidate: Whisky): number {
  return (
    getProfileSimilarity(reference.profile, candidate.profile) +
    SAME_CHARACTER_BONUS *
      Number(getCharacter(candidate) === getCharacter(reference)) +
    SAME_STYLE_BONUS * Number(candidate.style === reference.style) +
    SAME_COUNTRY_BONUS * Number(candidate.country === reference.country) +
    CATALOGUE_BONUS * Number(candidate.catalogueBottle !== undefined) +
    BEST_KNOWN_BOTTLING_BONUS * Number(BEST_KNOWN_BOTTLINGS.has(candidate)) +
    WIDE_AVAILABILITY_BONUS * Number(candidate.availability === "wide") -
    HIGHER_PRICE_TIER_PENALTY *
      Math.max(0, candidate.priceTier - reference.priceTier) -
    MUCH_LOWER_PRICE_PENALTY *
      Math.max(0, reference.priceTier - candidate.priceTier - 2) ** 2 -
    LOST_SMOKE_PENALTY *
      Number(reference.profile.smoke >= 2 && candidate.profile.smoke === 0) -
    HIGHER_STRENGTH_PENALTY *
      Number(isHighStrength(candidate) && !isHighStrength(reference))
  );
}

/** Returns the `count` closest eligible bottlings, each from a different brand, and none from the brand of `reference`. */
export function rankSubstitutes(
  reference: Whisky,
  count: number,
  isEligible: (candidate: Whisky) => boolean,
): Whisky[] {
  let remaining = SUBSTITUTE_CANDIDATES.filter(
    (candidate) =>
      candidate.brandName !== reference.brandName && isEligible(candidate),
  ).map((candidate) => ({
    candidate,
    score: scoreSubstitute(reference, candidate),
  }));

  const substitutes: Whisky[] = [];
  while (substitutes.length < count && remaining.length > 0) {
    const { candidate: best } = remaining.reduce((left, right) =>
      right.score > left.score ? right : left,
    );
    substitutes.push(best);
    remaining = remaining.filter(
      ({ candidate }) => candidate.brandName !== best.brandName,
    );
  }
  return substitutes;
}
