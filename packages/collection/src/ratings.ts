import { toEpochDay, type LocalDate } from "./local-date";
import { memoizeByIdentity } from "./memoize";
import type { Tasting } from "./tasting";

export interface RatingPoint {
  firstDate: LocalDate;
  lastDate: LocalDate;
  averageRating: number;
  tastingCount: number;
}

interface RatingTotal {
  ratingSum: number;
  tastingCount: number;
}

export const MAX_RATING_POINTS = 40;

/** Returns the mean rounded to the nearest integer, or null without tastings. */
export function getAverageRating(
  tastings: readonly Pick<Tasting, "rating">[],
): number | null {
  if (tastings.length === 0) return null;
  return Math.round(
    tastings.reduce((sum, tasting) => sum + tasting.rating, 0) /
      tastings.length,
  );
}

function sumRatingsByDate(
  tastings: readonly Tasting[],
): (RatingTotal & { date: LocalDate })[] {
  const totals = new Map<LocalDate, RatingTotal & { date: LocalDate }>();
  for (const { tastedOn, rating } of tastings) {
    const total = totals.get(tastedOn);
    if (total) {
      total.ratingSum += rating;
      total.tastingCount += 1;
    } else {
      totals.set(tastedOn, {
        date: tastedOn,
        ratingSum: rating,
        tastingCount: 1,
      });
    }
  }
  return [...totals.values()].sort((left, right) =>
    left.date < right.date ? -1 : 1,
  );
}

/**
 * Returns chronological chart points: one per day, or one per interval of
 * equal length when there are more than MAX_RATING_POINTS days.
 */
export const buildRatingSeries = memoizeByIdentity(
  (tastings: readonly Tasting[]): readonly RatingPoint[] => {
    const days = sumRatingsByDate(tastings);
    const firstDay = days.at(0);
    const lastDay = days.at(-1);
    if (!firstDay || !lastDay) return [];

    const origin = toEpochDay(firstDay.date);
    const spanDays = toEpochDay(lastDay.date) - origin + 1;
    const intervalDays =
      days.length > MAX_RATING_POINTS ? spanDays / MAX_RATING_POINTS : 1;

    const intervals = new Map<
      number,
      RatingTotal & { firstDate: LocalDate; lastDate: LocalDate }
    >();
    for (const { date, ratingSum, tastingCount } of days) {
      const intervalIndex = Math.floor(
        (toEpochDay(date) - origin) / intervalDays,
      );
      const interval = intervals.get(intervalIndex);
      intervals.set(intervalIndex, {
        firstDate: interval?.firstDate ?? date,
        lastDate: date,
        ratingSum: (interval?.ratingSum ?? 0) + ratingSum,
        tastingCount: (interval?.tastingCount ?? 0) + tastingCount,
      });
    }
    return [...intervals.values()].map(({ ratingSum, ...point }) => ({
      ...point,
      averageRating: Math.round(ratingSum / point.tastingCount),
    }));
  },
);
