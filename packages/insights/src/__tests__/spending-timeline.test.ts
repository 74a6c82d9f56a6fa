import { buildEntry } from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { buildSpendingTimeline } from "../spending-timeline";

function buildTimeline(...dates) {
  return buildSpendingTimeline(
    dates.map((purchaseDate) => buildEntry({ purchaseDate, pricePaid: 10 })),
  );
}

describe("buildSpendingTimeline", () => {
  it("uses months for a span of twelve", () => {
    expect(buildTimeline("2026-02-01", "2027-01-31").periods).toHaveLength(12);
  });

  it("uses years for a span of thirteen months", () => {
    expect(buildTimeline("2026-01-31", "2027-01-01")).toMatchObject({
      unit: "year",
      periods: [
        { key: "2026", amount: 10 },
        { key: "2027", amount: 10 },
      ],
    });
  });

  it("sums purchases before the last twelve years separately", () => {
    const { earlier, periods } = buildTimeline(
      "1985-05-05",
      "2015-12-31",
      "2016-01-01",
      "2027-01-01",
    );
    expect(earlier.amount).toBe(20);
    expect(periods[0]).toMatchObject({ key: "2016", amount: 10 });
  });

  it("has no periods without a purchase date", () => {
    expect(buildTimeline(null)).toMatchObject({
      periods: [],
      undated: { amount: 10 },
    });
  });
});
