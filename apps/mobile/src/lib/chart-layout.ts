import { MAX_RATING } from "@valinch/collection/field-limits";
import { fromEpochDay, toEpochDay } from "@valinch/collection/local-date";
import type { RatingPoint } from "@valinch/collection/ratings";
import { formatDate, formatDayAndMonth, formatShortMonth } from "./format-date";

export interface RatingAxis {
  minimum: number;
  maximum: number;
  /** Highest first. */
  ticks: number[];
}

/** Each `position` runs from 0 at the left edge of the plot to 1 at the right. */
export interface ChartLayout {
  points: (RatingPoint & { position: number })[];
  timeTicks: { label: string; position: number }[];
  ratingAxis: RatingAxis;
}

const MAX_DAYS_FOR_DAY_LABELS = 300;

function createRatingAxis(ratings: readonly number[]): RatingAxis {
  const [lowest, highest] = [Math.min(...ratings), Math.max(...ratings)];
  const step =
    [5, 10].find((candidate) => highest - lowest <= candidate * 3) ?? 25;
  const minimum = Math.min(
    Math.floor(lowest / step) * step,
    MAX_RATING - 2 * step,
  );
  const maximum = Math.max(
    Math.ceil(highest / step) * step,
    minimum + 2 * step,
  );
  return {
    minimum,
    maximum,
    ticks: Array.from(
      { length: (maximum - minimum) / step + 1 },
      (_, index) => maximum - index * step,
    ),
  };
}

/** Places `series`, which must be chronological and not empty, on a linear time axis. */
export function layOutChart(series: readonly RatingPoint[]): ChartLayout {
  const firstDay = Math.min(
    ...series.map((point) => toEpochDay(point.firstDate)),
  );
  const lastDay = Math.max(
    ...series.map((point) => toEpochDay(point.lastDate)),
  );
  const spanDays = lastDay - firstDay;
  const getPosition = (day: number) =>
    spanDays === 0 ? 0.5 : (day - firstDay) / spanDays;
  const formatSpanTick =
    spanDays > MAX_DAYS_FOR_DAY_LABELS ? formatShortMonth : formatDayAndMonth;
  const formatTick = spanDays === 0 ? formatDate : formatSpanTick;
  const tickDays = new Set([
    firstDay,
    firstDay + Math.floor(spanDays / 2),
    lastDay,
  ]);

  return {
    points: series.map((point) => ({
      ...point,
      position: getPosition(
        (toEpochDay(point.firstDate) + toEpochDay(point.lastDate)) / 2,
      ),
    })),
    timeTicks: [...tickDays].map((day) => ({
      label: formatTick(fromEpochDay(day)),
      position: getPosition(day),
    })),
    ratingAxis: createRatingAxis(series.map((point) => point.averageRating)),
  };
}
