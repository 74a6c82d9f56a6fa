import { MAX_RATING } from "@valinch/collection/field-limits";
import { sortTastingsNewestFirst } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { groupByKey } from "@valinch/collection/group-by";
import {
  compareByRating,
  listRatedEntries,
  type RatedEntry,
  type RatingSummary,
} from "./rated-entries";

export interface RatingRange {
  minRating: number;
  maxRating: number;
}

export interface RegionRating extends RatingSummary, RatingRange {
  /** Null for entries without a region. */
  region: string | null;
  entryIds: string[];
}

export interface RatingBand extends RatingRange {
  label: string;
  tastingCount: number;
}

const RATING_BANDS = [
  { label: "Under 70", minRating: 0, maxRating: 69 },
  { label: "70–74", minRating: 70, maxRating: 74 },
  { label: "75–79", minRating: 75, maxRating: 79 },
  { label: "80–84", minRating: 80, maxRating: 84 },
  { label: "85–89", minRating: 85, maxRating: 89 },
  { label: "90–94", minRating: 90, maxRating: 94 },
  { label: "95–100", minRating: 95, maxRating: MAX_RATING },
];

function summarizeRegion(
  region: string | null,
  ratedEntries: readonly RatedEntry[],
): RegionRating {
  let ratingSum = 0;
  let tastingCount = 0;
  let minRating = MAX_RATING;
  let maxRating = 0;
  for (const { tastings } of ratedEntries) {
    for (const { rating } of tastings) {
      ratingSum += rating;
      tastingCount += 1;
      minRating = Math.min(minRating, rating);
      maxRating = Math.max(maxRating, rating);
    }
  }
  return {
    region,
    averageRating: Math.round(ratingSum / tastingCount),
    tastingCount,
    minRating,
    maxRating,
    entryIds: ratedEntries.map(({ entry }) => entry.id),
  };
}

/** Averages over tastings, as the Diary's region filter does. Highest first, and no region last. */
export function listRatingsByRegion(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
): RegionRating[] {
  const groups = groupByKey(
    listRatedEntries(entries, tastings),
    ({ entry }) => entry.region,
  );
  return [...groups]
    .map(([region, ratedEntries]) => summarizeRegion(region, ratedEntries))
    .sort(
      (left, right) =>
        Number(left.region === null) - Number(right.region === null) ||
        compareByRating(left, right),
    );
}

/** Returns every band, lowest first, including the empty ones. */
export function listRatingBands(tastings: readonly Tasting[]): RatingBand[] {
  const countsByRating = new Array<number>(MAX_RATING + 1).fill(0);
  for (const { rating } of tastings)
    countsByRating[rating] = (countsByRating[rating] ?? 0) + 1;
  return RATING_BANDS.map((band) => ({
    ...band,
    tastingCount: countsByRating
      .slice(band.minRating, band.maxRating + 1)
      .reduce((sum, count) => sum + count, 0),
  }));
}

/** Returns the tastings behind a band, newest first. Both bounds are inclusive. */
export function listTastingsInRange(
  tastings: readonly Tasting[],
  { minRating, maxRating }: RatingRange,
): readonly Tasting[] {
  return sortTastingsNewestFirst(tastings).filter(
    ({ rating }) => rating >= minRating && rating <= maxRating,
  );
}
