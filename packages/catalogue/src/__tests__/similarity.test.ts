import { describe, expect, it } from "vitest";
import { findCatalogueBottle } from "../bottles";
import { createProfile } from "../flavour-families";
import {
  compareProfiles,
  describeSimilarity,
  findSimilarBottles,
  getProfileSimilarity,
} from "../similarity";

function buildProfile(scores) {
  return createProfile((family) => scores[family] ?? 0);
}

describe("getProfileSimilarity", () => {
  it("is 1 for equal profiles", () => {
    const profile = buildProfile({ smoke: 4 });
    expect(getProfileSimilarity(profile, profile)).toBe(1);
  });

  it("is 0 for opposite profiles", () => {
    expect(
      getProfileSimilarity(
        buildProfile({}),
        createProfile(() => 5),
      ),
    ).toBe(0);
  });
});

describe("compareProfiles", () => {
  it("lists the most marked family first", () => {
    const reference = buildProfile({ smoke: 5, coastal: 4, fruit: 3, oak: 2 });
    const other = buildProfile({ smoke: 5, coastal: 4, sweet: 2, spice: 4 });
    expect(compareProfiles(reference, other)).toEqual({
      shared: ["smoke", "coastal"],
      stronger: ["spice", "sweet"],
      weaker: ["fruit", "oak"],
    });
  });

  it("ignores a difference in a flavour that is faint in both", () => {
    expect(
      compareProfiles(buildProfile({}), buildProfile({ smoke: 1 })).stronger,
    ).toEqual([]);
  });
});

describe("describeSimilarity", () => {
  it.each([
    [{ smoke: 5, coastal: 4 }, "Shares the smoke and sea salt"],
    [
      { smoke: 5, coastal: 4, spice: 3 },
      "Shares the smoke and sea salt, with more spice",
    ],
    [{ smoke: 2, coastal: 4 }, "Shares the sea salt, with less smoke"],
    [{ fruit: 4 }, "Has less smoke"],
  ])("describes %j", (scores, expected) => {
    const reference = buildProfile({ smoke: 5, coastal: 4 });
    expect(describeSimilarity(reference, buildProfile(scores))).toBe(expected);
  });
});

describe("findSimilarBottles", () => {
  it.each([
    ["laphroaig-10", ["ardbeg-10", "lagavulin-16"]],
    ["macallan-12-sherry-oak", ["glendronach-12", "aberlour-abunadh"]],
    ["buffalo-trace", ["makers-mark", "wild-turkey-101"]],
  ])("finds the nearest styles to %s", (id, expected) => {
    const similarBottles = findSimilarBottles(findCatalogueBottle(id), 2);
    expect(similarBottles.map(({ bottle }) => bottle.id)).toEqual(expected);
  });
});
