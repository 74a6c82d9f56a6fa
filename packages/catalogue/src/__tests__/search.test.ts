import { describe, expect, it } from "vitest";
import { matchCatalogueBottle } from "../bottle-matching";
import { getCatalogue } from "../bottles";
import { searchCatalogue, suggestCatalogueBottles } from "../search";

function getIds(bottles) {
  return bottles.map(({ id }) => id);
}

describe("searchCatalogue", () => {
  it("returns every bottle for a blank query", () => {
    expect(searchCatalogue(" ")).toEqual(getCatalogue());
  });

  it.each([
    ["abunadh", ["aberlour-abunadh"]],
    ["glengyle", ["kilkerran-12"]],
    ["campbeltown 15", ["glen-scotia-15"]],
    ["mizunara", ["yamazaki-12", "hibiki-japanese-harmony"]],
    ["pedro ximenez", ["glendronach-12"]],
    ["laps", ["lagavulin-16"]],
    ["unpeated islay", ["bunnahabhain-12"]],
    ["islay, not smoky", ["bunnahabhain-12"]],
    ["tequila", []],
  ])("searches for %j", (query, expected) => {
    expect(getIds(searchCatalogue(query))).toEqual(expected);
  });

  it.each(["smoky", "smokey", "smok", "peated", "peat smoke"])(
    "finds exactly the smoky bottles for %j",
    (query) => {
      const expected = getCatalogue().filter(
        ({ profile }) => profile.smoke >= 2,
      );
      expect(getIds(searchCatalogue(query))).toEqual(getIds(expected));
    },
  );

  it("finds exactly the sherried bottles", () => {
    const expected = getCatalogue().filter(
      ({ profile }) => profile.driedFruit >= 3,
    );
    expect(getIds(searchCatalogue("sherry"))).toEqual(getIds(expected));
  });
});

describe("suggestCatalogueBottles", () => {
  it.each(["", "  ", "Talisker 18", "smoky"])(
    "suggests nothing for %j",
    (typedName) => {
      expect(suggestCatalogueBottles(typedName)).toEqual([]);
    },
  );

  it.each([
    ["lag", "lagavulin-16"],
    ["y", "yamazaki-12"],
    ["the mac", "macallan-12-sherry-oak"],
    ["glen dronach", "glendronach-12"],
    ["turkey", "wild-turkey-101"],
  ])("ranks the best completion of %j first", (typedName, expected) => {
    expect(suggestCatalogueBottles(typedName)[0].id).toBe(expected);
  });

  it("keeps suggesting a bottle at every keystroke of its name", () => {
    for (const { id, name } of getCatalogue()) {
      for (let length = 1; length <= name.length; length += 1) {
        const typedName = name.slice(0, length);
        expect(getIds(suggestCatalogueBottles(typedName)), typedName).toContain(
          id,
        );
      }
    }
  });
});

describe("matchCatalogueBottle", () => {
  it.each(["name", "shortName"])("matches every bottle by its %s", (field) => {
    for (const bottle of getCatalogue())
      expect(matchCatalogueBottle({ name: bottle[field] })?.id).toBe(bottle.id);
  });

  it.each([
    [{ name: "Ardbeg Ten" }, "ardbeg-10"],
    [{ name: "Lagavulin 16-year-old" }, "lagavulin-16"],
    [{ name: "Lagavulin 16yo Islay Single Malt 70cl 43%" }, "lagavulin-16"],
    [{ name: "Aberlour A’bunadh" }, "aberlour-abunadh"],
    [{ name: "A'bunadh batch #63", abv: 61 }, "aberlour-abunadh"],
    [{ name: "Talisker", ageYears: 10, abv: 46 }, "talisker-10"],
    [{ name: "Laphroaig 10", abv: 43, bottler: "Official" }, "laphroaig-10"],
    [{ name: "Jameson Irish Whiskey" }, "jameson-original"],
  ])("matches %j", (facts, expected) => {
    expect(matchCatalogueBottle(facts)?.id).toBe(expected);
  });

  it.each([
    { name: "" },
    { name: "Nikka" },
    { name: "Hibiki" },
    { name: "Talisker" },
    { name: "Talisker 18" },
    { name: "Macallan 12" },
    { name: "Laphroaig 10 Cask Strength" },
    { name: "Laphroaig 10 Batch 15" },
    { name: "Laphroaig 10 58.6%" },
    { name: "Bowmore 12 Sherry Oak" },
    { name: "Wild Turkey 101 Rye" },
    { name: "Jameson Single Pot Still" },
    { name: "Clynelish 14", bottler: "Signatory" },
    { name: "Talisker 10", ageYears: 18 },
    { name: "Redbreast 12", abv: 57.2 },
  ])("rejects %j", (facts) => {
    expect(matchCatalogueBottle(facts)).toBeUndefined();
  });
});
