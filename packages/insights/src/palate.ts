import {
  FLAVOUR_FAMILIES,
  type FlavourFamily,
} from "@valinch/catalogue/flavour-families";
import { memoizeByIdentity } from "@valinch/collection/memoize";
import type { Tasting } from "@valinch/collection/tasting";
import { compareByRating } from "./rated-entries";
import { getMentionCount, readTastingFlavours } from "./tasting-flavours";

export interface FamilyRating {
  family: FlavourFamily;
  averageRating: number;
  tastingCount: number;
}

export type Palate =
  { state: "tooFewTastings" } | { state: "ready"; families: FamilyRating[] };

export const MIN_TASTINGS_PER_FAMILY = 3;

/** Returns the average rating of each family that enough tastings mention, highest first. */
export const getPalate = memoizeByIdentity(
  (tastings: readonly Tasting[]): Palate => {
    const readings = tastings.map(readTastingFlavours);
    const ratings = tastings.map(({ rating }) => rating);
    const totals = FLAVOUR_FAMILIES.map((family, familyIndex) => {
      let ratingSum = 0;
      let tastingCount = 0;
      for (let index = 0; index < readings.length; index += 1) {
        if (getMentionCount(readings[index] ?? 0, familyIndex) === 0) continue;
        ratingSum += ratings[index] ?? 0;
        tastingCount += 1;
      }
      return { family, ratingSum, tastingCount };
    });

    const families = totals
      .filter(({ tastingCount }) => tastingCount >= MIN_TASTINGS_PER_FAMILY)
      .map(({ family, ratingSum, tastingCount }) => ({
        family,
        averageRating: Math.round(ratingSum / tastingCount),
        tastingCount,
      }))
      .sort(compareByRating);
    return families.length > 0
      ? { state: "ready", families }
      : { state: "tooFewTastings" };
  },
);
