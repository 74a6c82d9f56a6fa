import { layOutChart } from "@/lib/chart-layout";
import { buildRatingSeries } from "@valinch/collection/ratings";
import { buildEntry, buildTasting } from "@valinch/collection/test-builders";

const entry = buildEntry();

function layOutTastings(...datedRatings) {
  const tastings = datedRatings.map(([tastedOn, rating]) =>
    buildTasting(entry, { tastedOn, rating }),
  );
  return layOutChart(buildRatingSeries(tastings));
}

function getRatingAxis(lowest, highest) {
  return layOutTastings(["2026-03-01", lowest], ["2026-03-02", highest])
    .ratingAxis;
}

describe("time axis", () => {
  test("positions are proportional to elapsed days", () => {
    const { points } = layOutTastings(
      ["2026-03-01", 80],
      ["2026-03-02", 85],
      ["2026-03-11", 90],
    );
    expect(points.map(({ position }) => position)).toEqual([0, 0.1, 1]);
  });

  test("one tasting is centred above its full date", () => {
    expect(layOutTastings(["2026-03-01", 80])).toMatchObject({
      points: [{ position: 0.5 }],
      timeTicks: [{ label: "1 Mar 2026", position: 0.5 }],
    });
  });

  test("tastings of one day share a point at their average", () => {
    const { points } = layOutTastings(["2026-03-01", 80], ["2026-03-01", 91]);
    expect(points).toMatchObject([{ position: 0.5, averageRating: 86 }]);
  });

  test("two consecutive days have one tick each", () => {
    const { timeTicks } = layOutTastings(
      ["2026-03-01", 80],
      ["2026-03-02", 91],
    );
    expect(timeTicks).toEqual([
      { label: "1 Mar", position: 0 },
      { label: "2 Mar", position: 1 },
    ]);
  });

  test("a span of years has month labels", () => {
    const { timeTicks } = layOutTastings(
      ["2024-03-15", 80],
      ["2026-03-15", 91],
    );
    expect(timeTicks.map(({ label }) => label)).toEqual([
      "Mar 2024",
      "Mar 2025",
      "Mar 2026",
    ]);
  });
});

describe("rating axis", () => {
  test.each([
    [0, 0, [10, 5, 0]],
    [100, 100, [100, 95, 90]],
    [0, 100, [100, 75, 50, 25, 0]],
    [80, 91, [95, 90, 85, 80]],
  ])(
    "ratings %i and %i have the ticks %j",
    (lowest, highest, expectedTicks) => {
      expect(getRatingAxis(lowest, highest).ticks).toEqual(expectedTicks);
    },
  );

  test("contains any two ratings and stays within 0 to 100", () => {
    const ratings = Array.from({ length: 101 }, (_, rating) => rating);
    const ranges = ratings.flatMap((lowest) =>
      ratings.slice(lowest).map((highest) => [lowest, highest]),
    );
    const invalidRanges = ranges.filter(([lowest, highest]) => {
      const { minimum, maximum } = getRatingAxis(lowest, highest);
      return (
        minimum < 0 || minimum > lowest || maximum < highest || maximum > 100
      );
    });
    expect(invalidRanges).toEqual([]);
  });
});
