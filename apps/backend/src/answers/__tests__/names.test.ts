import { getCatalogue } from "@valinch/catalogue/bottles";
import { describe, expect, it } from "vitest";
import { NAME_CUES } from "../knowledge/advice-tables";
import { BOTTLED_WHISKIES, BRANDS } from "../knowledge/brand-list";
import { identifyWhisky } from "../names/identify-whisky";
import { extractMentions } from "../names/mentions";

describe("identifyWhisky", () => {
  it.each(getCatalogue())("links $name to its catalogue bottle", (bottle) => {
    expect(identifyWhisky(bottle.name).whisky?.catalogueBottle).toBe(bottle);
  });

  it("identifies every bottling by its own name", () => {
    const names = BOTTLED_WHISKIES.map(({ name }) => name);
    expect(names.map((name) => identifyWhisky(name).whisky?.name)).toEqual(
      names,
    );
  });

  it("identifies every brand by each of its names", () => {
    const misidentifiedNames = BRANDS.flatMap((brand) =>
      brand.names.filter((name) => identifyWhisky(name).brand !== brand),
    );
    expect(misidentifiedNames).toEqual([]);
  });

  it("knows every example that a name cue offers", () => {
    const names = NAME_CUES.flatMap(({ examples }) => examples);
    expect(names.map((name) => identifyWhisky(name).whisky?.name)).toEqual(
      names,
    );
  });

  it.each([
    ["lafroaig", "Laphroaig 10"],
    ["Jack Danials", "Jack Daniel's Old No. 7"],
    ["山崎12年", "Yamazaki 12"],
    ["サントリー シングルモルト ウイスキー 山崎１８年", "Yamazaki 18"],
    ["白州", "Hakushu 12"],
    ["響21年", "Hibiki 21"],
    ["余市", "Yoichi Single Malt"],
    ["ニッカ宮城峡", "Miyagikyo Single Malt"],
    ["竹鶴ピュアモルト", "Taketsuru Pure Malt"],
    ["知多", "Chita"],
    ["WT101", "Wild Turkey 101"],
    ["uigeadail", "Ardbeg Uigeadail"],
    ["Glen Dronach 15yo", "GlenDronach 15"],
    ["Caol Ila 12 Islay Single Malt Scotch Whisky 70cl 43%", "Caol Ila 12"],
    ["Aberlour A’bunadh Batch 70", "Aberlour A'bunadh"],
  ])("reads %s as %s", (typed, expected) => {
    expect(identifyWhisky(typed).whisky?.name).toBe(expected);
  });

  it.each([
    "Talisker 25",
    "Talisker 8",
    "山崎25年",
    "Ardbeg 10 57%",
    "Knob Creek Rye",
    "Teeling Single Malt",
    "Signatory Caol Ila 12",
  ])("gives %s no other bottling's facts", (name) => {
    expect(identifyWhisky(name)).toMatchObject({
      isUnknownBottling: true,
      whisky: { abvs: [] },
    });
  });

  it.each([
    "Glenfoyle",
    "Dalmunach",
    "Yukon Jack",
    "Mac-Talla",
    "Glen Mhor",
    "Glenugie",
    "Longbranch",
    "Baker's",
    "Balmenach",
    "Glenmore",
    "影響",
  ])("does not match %s to a similar brand", (name) => {
    expect(identifyWhisky(name).whisky?.name).toBeUndefined();
  });
});

describe("extractMentions", () => {
  it.each([
    "who makes it",
    "the price doubled",
    "good in a sazerac",
    "who are the makers",
    "is there a more mellow one",
    "what matters most",
  ])('finds no whisky in "%s"', (text) => {
    expect(extractMentions(text.split(" "), undefined).mentions).toHaveLength(
      0,
    );
  });
});
