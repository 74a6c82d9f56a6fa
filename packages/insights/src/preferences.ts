import { getCatalogue } from "@valinch/catalogue/bottles";
import {
  createProfile,
  FLAVOUR_FAMILIES,
  MAX_FLAVOUR_SCORE,
  type FlavourProfile,
} from "@valinch/catalogue/flavour-families";
import { createLazyGetter } from "@valinch/catalogue/lazy-getter";
import { FAMILY_WEIGHTS } from "@valinch/catalogue/similarity";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { getBestKnownProfile } from "./entry-profile";
import { compareByRating, type RatedEntry } from "./rated-entries";

export interface RatedProfile {
  averageRating: number;
  entry: ShelfEntry;
  profile: FlavourProfile;
}

export interface Preferences {
  /** The best of the entries rated at or above the user's baseline, best first. */
  favourites: RatedProfile[];
  /** Per family: positive when more of it goes with higher ratings, negative when with lower. */
  affinities: FlavourProfile;
}

const NEUTRAL_RATING = 75;
const MAX_FAVOURITES = 20;
// In a large diary, the best and worst rated entries carry nearly all the signal.
const MAX_PROFILES_PER_HALF = 150;

const getMeanProfile = createLazyGetter(() =>
  createProfile(
    (family) =>
      getCatalogue().reduce((sum, { profile }) => sum + profile[family], 0) /
      getCatalogue().length,
  ),
);

/** The user's mean with one neutral rating added, so that a lone 90 is a like and a lone 50 is not. */
function getBaselineRating(ratedProfiles: readonly RatedProfile[]): number {
  const ratingSum = ratedProfiles.reduce(
    (sum, { averageRating }) => sum + averageRating,
    NEUTRAL_RATING,
  );
  return ratingSum / (ratedProfiles.length + 1);
}

/** Returns the first MAX_PROFILES_PER_HALF of `ratedEntries` whose flavour is known. */
function takeProfiles(ratedEntries: readonly RatedEntry[]): RatedProfile[] {
  const ratedProfiles: RatedProfile[] = [];
  for (const { entry, tastings, averageRating } of ratedEntries) {
    if (ratedProfiles.length === MAX_PROFILES_PER_HALF) break;
    const profile = getBestKnownProfile(entry, tastings)?.profile;
    if (profile) ratedProfiles.push({ entry, profile, averageRating });
  }
  return ratedProfiles;
}

/** Each entry counts once, however often it was tasted. */
export function inferPreferences(
  ratedEntries: readonly RatedEntry[],
): Preferences {
  const ranked = ratedEntries.slice().sort(compareByRating);
  const middleIndex = Math.ceil(ranked.length / 2);
  const ratedProfiles = [
    ...takeProfiles(ranked.slice(0, middleIndex)),
    ...takeProfiles(ranked.slice(middleIndex).reverse()).reverse(),
  ];
  const baseline = getBaselineRating(ratedProfiles);
  return {
    favourites: ratedProfiles
      .slice(0, MAX_FAVOURITES)
      .filter(({ averageRating }) => averageRating >= baseline),
    affinities: createProfile((family) => {
      const meanScore = getMeanProfile()[family];
      return ratedProfiles.reduce(
        (sum, { profile, averageRating }) =>
          sum + (averageRating - baseline) * (profile[family] - meanScore),
        0,
      );
    }),
  };
}

/** Returns how far `profile` departs from the catalogue's mean in the direction of `affinities`, from -1 to 1. */
export function getAffinityScore(
  affinities: FlavourProfile,
  profile: FlavourProfile,
): number {
  let deviationSum = 0;
  let weightSum = 0;
  for (const family of FLAVOUR_FAMILIES) {
    const weight = FAMILY_WEIGHTS[family] * affinities[family];
    deviationSum += weight * (profile[family] - getMeanProfile()[family]);
    weightSum += Math.abs(weight);
  }
  return weightSum === 0 ? 0 : deviationSum / weightSum / MAX_FLAVOUR_SCORE;
}
