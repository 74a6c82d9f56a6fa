import { countByStatus } from "@valinch/collection/shelf-query";
import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { getPalate } from "../palate";
import { listTopRated } from "../rated-entries";
import {
  listRatingBands,
  listRatingsByRegion,
  listTastingsInRange,
} from "../rating-spread";
import { listRecentActivity } from "../recent-activity";
import { listRecommendations } from "../recommendations";
import { listShelfByRegion } from "../shelf-regions";
import { listSpending } from "../spending";
import { listTastingsMentioning } from "../tasting-flavours";

function getInsights(entries, tastings) {
  return {
    statusCounts: countByStatus(entries),
    spending: listSpending(entries),
    shelfByRegion: listShelfByRegion(entries),
    ratingsByRegion: listRatingsByRegion(entries, tastings),
    ratingBands: listRatingBands(tastings),
    topRated: listTopRated(entries, tastings, 5),
    recentActivity: listRecentActivity(entries, tastings, 6),
    palate: getPalate(tastings),
    recommendations: listRecommendations(entries, tastings, 3),
  };
}

const entries = [
  {
    id: "open",
    status: "open",
    region: "Islay",
    pricePaid: 70.1,
    purchaseDate: "2026-10-31",
    openedAt: "2026-12-01",
  },
  { id: "sealed", region: "Islay", pricePaid: 40.2 },
  {
    id: "finished",
    status: "finished",
    region: "Speyside",
    pricePaid: 55,
    purchaseDate: "2026-08-01",
    finishedAt: "2026-12-20",
  },
  {
    id: "euro",
    region: "Ireland",
    pricePaid: 60,
    currency: "EUR",
    purchaseDate: "2026-09-15",
  },
  { id: "wish", status: "wishlist", region: "Japan", pricePaid: 500 },
  { id: "unpriced" },
].map(buildEntry);

const tastings = [
  ["open", "2026-12-01", 80, "Smoke, peat, ash"],
  ["open", "2027-01-05", 91, "Smokey figs"],
  ["finished", "2026-09-01", 69, "Raisins, no smoke"],
  ["finished", "2026-10-01", 74, "Sherry and honey"],
  ["unpriced", "2026-11-01", 95, "Bonfire"],
].map(([id, tastedOn, rating, nose]) =>
  buildTasting({ id }, { tastedOn, rating, nose }),
);

const insights = getInsights(entries, tastings);

function getRatings(records) {
  return records.map(({ rating }) => rating);
}

describe("the figures of a collection in two currencies", () => {
  it("counts bottles by status", () => {
    expect(insights.statusCounts).toEqual({
      all: 6,
      owned: 3,
      open: 1,
      wishlist: 1,
      finished: 1,
    });
  });

  it("sums each currency separately, without the wishlist", () => {
    expect(insights.spending).toMatchObject([
      {
        currency: "GBP",
        onShelf: {
          amount: 110.3,
          averagePrice: 55.15,
          entryIds: ["open", "sealed"],
        },
        allTime: { amount: 165.3, entryIds: ["open", "sealed", "finished"] },
      },
      { currency: "EUR", onShelf: { amount: 60 }, allTime: { amount: 60 } },
    ]);
  });

  it("spreads each currency over consecutive months", () => {
    expect(insights.spending.map(({ timeline }) => timeline)).toMatchObject([
      {
        periods: [
          { key: "2026-08", amount: 55, entryIds: ["finished"] },
          { key: "2026-09", amount: 0, entryIds: [] },
          { key: "2026-10", amount: 70.1, entryIds: ["open"] },
        ],
        undated: { amount: 40.2 },
      },
      { periods: [{ key: "2026-09", amount: 60 }] },
    ]);
  });

  it("counts owned and open bottles by region", () => {
    expect(insights.shelfByRegion).toEqual([
      { region: "Islay", bottleCount: 2, entryIds: ["open", "sealed"] },
      { region: "Ireland", bottleCount: 1, entryIds: ["euro"] },
      { region: null, bottleCount: 1, entryIds: ["unpriced"] },
    ]);
  });

  it("gives each region's average rating and range", () => {
    expect(insights.ratingsByRegion).toMatchObject([
      { region: "Islay", averageRating: 86, minRating: 80, maxRating: 91 },
      { region: "Speyside", averageRating: 72, minRating: 69, maxRating: 74 },
      { region: null, averageRating: 95, tastingCount: 1 },
    ]);
  });

  it("counts ratings by band", () => {
    expect(
      insights.ratingBands.map(({ tastingCount }) => tastingCount),
    ).toEqual([1, 1, 0, 1, 0, 1, 1]);
  });

  it("ranks entries by average rating", () => {
    expect(
      insights.topRated.map(({ entry, averageRating }) => [
        entry.id,
        averageRating,
      ]),
    ).toEqual([
      ["unpriced", 95],
      ["open", 86],
      ["finished", 72],
    ]);
  });

  it("lists activity newest first", () => {
    expect(
      insights.recentActivity.map(({ date, kind, entry }) => [
        date,
        kind,
        entry.id,
      ]),
    ).toEqual([
      ["2027-01-05", "tasted", "open"],
      ["2026-12-20", "finished", "finished"],
      ["2026-12-01", "tasted", "open"],
      ["2026-12-01", "opened", "open"],
      ["2026-11-01", "tasted", "unpriced"],
      ["2026-10-01", "tasted", "finished"],
    ]);
  });

  it("dates an added bottle by the local day", () => {
    const entry = buildEntry({
      createdAt: new Date(2027, 0, 2, 23, 30).toISOString(),
    });
    expect(getInsights([entry], []).recentActivity).toEqual([
      { kind: "added", entry, date: "2027-01-02" },
    ]);
  });

  it("averages each family that three tastings affirm", () => {
    expect(insights.palate.families).toEqual([
      {
        family: "smoke",
        averageRating: Math.round((80 + 91 + 95) / 3),
        tastingCount: 3,
      },
      {
        family: "driedFruit",
        averageRating: (91 + 69 + 74) / 3,
        tastingCount: 3,
      },
    ]);
  });

  it("claims no palate from two tastings", () => {
    expect(getInsights(entries, tastings.slice(0, 2)).palate).toEqual({
      state: "tooFewTastings",
    });
  });

  it("has no figures for an empty collection", () => {
    expect(getInsights([], [])).toMatchObject({
      spending: [],
      shelfByRegion: [],
      ratingsByRegion: [],
      topRated: [],
      recentActivity: [],
      recommendations: [],
    });
  });
});

describe("records behind a figure", () => {
  it("lists the tastings that affirm a family, newest first", () => {
    expect(getRatings(listTastingsMentioning(tastings, "smoke"))).toEqual([
      91, 80, 95,
    ]);
  });

  it("lists the tastings of a rating band", () => {
    expect(
      getRatings(listTastingsInRange(tastings, insights.ratingBands[1])),
    ).toEqual([74]);
  });
});
