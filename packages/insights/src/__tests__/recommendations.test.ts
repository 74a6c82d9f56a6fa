import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { listRecommendations } from "../recommendations";

function recommendFromDiary(rows, { otherEntries = [], count = 2 } = {}) {
  const entries = rows.map(([name]) => buildEntry({ name }));
  const tastings = rows.map(([, rating, nose = ""], index) =>
    buildTasting(entries[index], { rating, nose }),
  );
  return listRecommendations([...entries, ...otherEntries], tastings, count);
}

function getSortedIds(recommendations) {
  return recommendations.map(({ bottle }) => bottle.id).sort();
}

function buildCatalogueDiary(smokeRating, sherryRating) {
  return [
    ["Ardbeg 10", smokeRating],
    ["Talisker 10", smokeRating],
    ["GlenDronach 12", sherryRating],
    ["Redbreast 12", sherryRating],
  ];
}

function buildCustomDiary(smokeRating, sherryRating) {
  return [
    ["Caol Ila 12", smokeRating, "Smoke, ash, brine, lemon"],
    ["Ledaig 10", smokeRating, "Very peaty, tar, pepper"],
    ["Glenfarclas 15", sherryRating, "Sherry, raisins, toffee, no smoke"],
    ["Tamdhu 12", sherryRating, "Figs, fruitcake, cinnamon"],
  ];
}

describe("listRecommendations", () => {
  it("recommends smoke to a diary that prefers smoke to sherry", () => {
    expect(
      getSortedIds(recommendFromDiary(buildCatalogueDiary(92, 70))),
    ).toEqual(["lagavulin-16", "laphroaig-10"]);
  });

  it("recommends sherry to a diary that prefers sherry to smoke", () => {
    expect(
      getSortedIds(recommendFromDiary(buildCatalogueDiary(70, 92))),
    ).toEqual(["aberlour-abunadh", "macallan-12-sherry-oak"]);
  });

  it.each([
    ["smoke", 92, 70],
    ["smoke", 70, 45],
    ["smoke", 94, 88],
    ["driedFruit", 70, 92],
    ["driedFruit", 88, 94],
  ])(
    "infers %s from the notes alone, with smoke at %i and sherry at %i",
    (family, smokeRating, sherryRating) => {
      const recommendations = recommendFromDiary(
        buildCustomDiary(smokeRating, sherryRating),
      );
      expect(
        recommendations.map(({ bottle }) => bottle.profile[family]),
      ).toEqual([5, 5]);
    },
  );

  it("infers the same preference from a diary of 1,000 bottles", () => {
    const rows = Array.from({ length: 250 }, () =>
      buildCatalogueDiary(92, 70),
    ).flat();
    expect(getSortedIds(recommendFromDiary(rows))).toEqual([
      "lagavulin-16",
      "laphroaig-10",
    ]);
  });

  it("names the shared flavours, the bottle and its rating", () => {
    const [{ reason }] = recommendFromDiary([["Lagavulin 16 Year Old", 91]]);
    expect(reason).toBe(
      "Smoke and sea salt, like the Lagavulin 16 you rated 91",
    );
  });

  it.each([
    { name: "Birthday present", catalogueId: "ardbeg-10" },
    { name: "Ardbeg Ten", status: "wishlist" },
    { name: "ardbeg 10yo", status: "finished" },
  ])("excludes the bottle of the entry %j", (overrides) => {
    const ids = getSortedIds(
      recommendFromDiary([["Laphroaig 10", 91]], {
        otherEntries: [buildEntry(overrides)],
        count: 30,
      }),
    );
    expect(ids).toContain("lagavulin-16");
    expect(ids).not.toContain("ardbeg-10");
  });

  it("recommends nothing from a disliked bottle", () => {
    expect(recommendFromDiary([["Laphroaig 10", 50]])).toEqual([]);
  });

  it("recommends nothing from a bottle of unknown flavour", () => {
    expect(recommendFromDiary([["Mystery cask", 95]])).toEqual([]);
  });
});
