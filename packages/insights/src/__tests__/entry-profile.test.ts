import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import {
  buildEntry,
  buildTasting,
  buildTastings,
} from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { compareEntries } from "../entry-comparison";
import { getBestKnownProfile, getOwnProfile } from "../entry-profile";

const talisker = buildEntry({ name: "Talisker 10" });
const custom = buildEntry({ name: "Mystery cask" });

describe("getOwnProfile", () => {
  it("scales families against the most mentioned one", () => {
    const tasting = buildTasting(custom, {
      nose: "Smoke, tar",
      palate: "Peat, honey, no sherry",
      notes: "Ashy",
    });
    expect(getOwnProfile([tasting])).toMatchObject({
      smoke: 5,
      sweet: 3,
      driedFruit: 0,
    });
  });

  it("is null when the notes name no flavour", () => {
    expect(
      getOwnProfile([buildTasting(custom, { finish: "Long" })]),
    ).toBeNull();
  });
});

describe("getBestKnownProfile", () => {
  it("prefers the catalogue to a few words", () => {
    expect(
      getBestKnownProfile(talisker, [
        buildTasting(talisker, { nose: "Honey" }),
      ]),
    ).toEqual({
      source: "catalogue",
      profile: findCatalogueBottle("talisker-10").profile,
    });
  });

  it("prefers detailed notes to the catalogue", () => {
    const tastings = buildTastings(talisker, 2, {
      nose: "Honey, smoke, brine, pepper",
    });
    expect(getBestKnownProfile(talisker, tastings).source).toBe("notes");
  });

  it("is null for an untasted custom bottle", () => {
    expect(getBestKnownProfile(custom, [])).toBeNull();
  });
});

describe("compareEntries", () => {
  it("gives each side's average and latest tasting", () => {
    const latestTasting = buildTasting(talisker, {
      tastedOn: "2027-01-05",
      rating: 91,
    });
    const tastings = [latestTasting, buildTasting(talisker, { rating: 80 })];
    expect(compareEntries(talisker, custom, tastings)).toMatchObject({
      left: { averageRating: 86, tastingCount: 2, latestTasting },
      right: { averageRating: null, latestTasting: null, flavours: null },
      summary: null,
    });
  });

  it("describes what is shared and what differs", () => {
    expect(
      compareEntries(talisker, buildEntry({ name: "Lagavulin 16" }), [])
        .summary,
    ).toBe(
      "Both have smoke and sea salt. The Talisker 10 has more spice and fresh fruit. The Lagavulin 16 has more smoke and dried fruit.",
    );
  });
});
