import { findCatalogueBottle } from "@valinch/catalogue/bottles";
import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { findClosestToBottle, findClosestToEntry } from "../closest-entries";

function findClosestToArdbeg(entries, tastings = []) {
  return findClosestToBottle(
    entries,
    tastings,
    findCatalogueBottle("ardbeg-10"),
    3,
  ).map(({ entry }) => entry);
}

describe("findClosestToBottle", () => {
  it("ranks the closest bottle first", () => {
    const talisker = buildEntry({ name: "Talisker 10" });
    const laphroaig = buildEntry({ name: "Laphroaig 10" });
    expect(findClosestToArdbeg([talisker, laphroaig])).toEqual([
      laphroaig,
      talisker,
    ]);
  });

  it.each([
    { name: "Laphroaig 10", status: "finished" },
    { name: "Laphroaig 10", status: "wishlist" },
    { name: "Ardbeg Ten" },
    { name: "Glenlivet 12" },
    { name: "Mystery cask" },
  ])("excludes %j", (overrides) => {
    expect(findClosestToArdbeg([buildEntry(overrides)])).toEqual([]);
  });

  it("offers only the open one of two identical bottles", () => {
    const open = buildEntry({ name: "Laphroaig 10", status: "open" });
    expect(
      findClosestToArdbeg([buildEntry({ name: "Laphroaig 10" }), open]),
    ).toEqual([open]);
  });

  it("finds a custom bottle by its notes", () => {
    const entry = buildEntry({ name: "Caol Ila 12" });
    expect(
      findClosestToArdbeg(
        [entry],
        [buildTasting(entry, { nose: "Smoke, brine, lemon" })],
      ),
    ).toEqual([entry]);
  });
});

describe("findClosestToEntry", () => {
  it("offers a spare bottle before a similar one", () => {
    const finished = buildEntry({ name: "Ardbeg 10", status: "finished" });
    const similar = buildEntry({ name: "Lagavulin 16" });
    const spare = buildEntry({ name: "Ardbeg Ten" });
    expect(
      findClosestToEntry([finished, similar, spare], [], finished, 3),
    ).toEqual([
      { entry: spare, reason: "Another bottle of the same whisky" },
      {
        entry: similar,
        reason: "Shares the smoke and sea salt, with more dried fruit",
      },
    ]);
  });

  it("offers nothing for a bottle of unknown flavour", () => {
    const wish = buildEntry({ name: "Mystery cask", status: "wishlist" });
    expect(findClosestToEntry([wish, buildEntry()], [], wish, 3)).toEqual([]);
  });
});
