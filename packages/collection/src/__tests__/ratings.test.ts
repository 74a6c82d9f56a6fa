import { expect, test } from "vitest";
import { fromEpochDay } from "../local-date";
import {
  buildRatingSeries,
  getAverageRating,
  MAX_RATING_POINTS,
} from "../ratings";

test.each([
  [[80, 91], 86],
  [[0], 0],
  [[], null],
])("getAverageRating of %j is %j", (ratings, expected) => {
  expect(getAverageRating(ratings.map((rating) => ({ rating })))).toBe(
    expected,
  );
});

test("buildRatingSeries returns one chronological point per day", () => {
  const series = buildRatingSeries([
    { tastedOn: "2027-01-05", rating: 91 },
    { tastedOn: "2020-11-12", rating: 80 },
  ]);
  expect(series.map((point) => [point.firstDate, point.averageRating])).toEqual(
    [
      ["2020-11-12", 80],
      ["2027-01-05", 91],
    ],
  );
});

test("buildRatingSeries averages the tastings of one day", () => {
  const tastings = [70, 80, 90].map((rating) => ({
    tastedOn: "2027-01-05",
    rating,
  }));
  expect(buildRatingSeries(tastings)).toEqual([
    {
      firstDate: "2027-01-05",
      lastDate: "2027-01-05",
      averageRating: 80,
      tastingCount: 3,
    },
  ]);
});

test("buildRatingSeries reduces 25,000 tastings without dropping any", () => {
  const tastings = Array.from({ length: 25_000 }, (_, index) => ({
    tastedOn: fromEpochDay(17_000 + (index % 3001)),
    rating: 85,
  }));
  const series = buildRatingSeries(tastings);
  expect(series).toHaveLength(MAX_RATING_POINTS);
  expect(series.reduce((sum, point) => sum + point.tastingCount, 0)).toBe(
    25_000,
  );
});
