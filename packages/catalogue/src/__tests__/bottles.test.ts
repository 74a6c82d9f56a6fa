import { describe, expect, it } from "vitest";
import { flavourProfileSchema } from "../bottle-schema";
import { findCatalogueBottle, getCatalogue } from "../bottles";
import { createProfile, FLAVOUR_FAMILIES } from "../flavour-families";
import { findFlavourWords } from "../flavour-mentions";
import { REGIONS } from "../regions";

describe("getCatalogue", () => {
  it("has 30 distinct ids", () => {
    expect(new Set(getCatalogue().map(({ id }) => id)).size).toBe(30);
  });

  it("covers the regions in order", () => {
    const regions = new Set(getCatalogue().map(({ region }) => region));
    expect([...regions]).toEqual(REGIONS);
  });

  it.each(getCatalogue())(
    "has notes that agree with the profile of $id",
    ({ nose, palate, finish, profile }) => {
      const notedFamilies = findFlavourWords(`${nose} ${palate} ${finish}`).map(
        ({ family }) => family,
      );
      const conflicts = FLAVOUR_FAMILIES.filter((family) =>
        notedFamilies.includes(family)
          ? profile[family] === 0
          : profile[family] >= 4,
      );
      expect(conflicts).toEqual([]);
    },
  );
});

describe("findCatalogueBottle", () => {
  it("finds a bottle by id", () => {
    expect(findCatalogueBottle("talisker-10")).toMatchObject({
      shortName: "Talisker 10",
      abv: 45.8,
    });
  });

  it.each([null, "talisker-18", "constructor"])(
    "returns undefined for %s",
    (id) => {
      expect(findCatalogueBottle(id)).toBeUndefined();
    },
  );
});

describe("flavourProfileSchema", () => {
  it("rejects a missing family", () => {
    expect(flavourProfileSchema.safeParse({ smoke: 1 }).success).toBe(false);
  });

  it("rejects a score above the maximum", () => {
    expect(flavourProfileSchema.safeParse(createProfile(() => 6)).success).toBe(
      false,
    );
  });
});
