import { FLAVOUR_FAMILIES } from "@valinch/catalogue/flavour-families";
import { listFamilyWords } from "@valinch/catalogue/flavour-words";
import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import { getMentionCount, readTastingFlavours } from "../tasting-flavours";

function readCounts(fields) {
  const counts = readTastingFlavours(buildTasting(buildEntry(), fields));
  return Object.fromEntries(
    FLAVOUR_FAMILIES.map((family, index) => [
      family,
      getMentionCount(counts, index),
    ]).filter(([, count]) => count > 0),
  );
}

describe("readTastingFlavours", () => {
  it("counts the words of all four fields", () => {
    expect(
      readCounts({ nose: "Tar", palate: "Fig", finish: "Ash", notes: "Nutty" }),
    ).toEqual({ smoke: 2, driedFruit: 1, nutty: 1 });
  });

  it("ends a negation with its field", () => {
    expect(readCounts({ nose: "No smoke", palate: "Honey" })).toEqual({
      sweet: 1,
    });
  });

  it.each(FLAVOUR_FAMILIES)(
    "caps %s without overflow into another family",
    (family) => {
      const nose = listFamilyWords(family)
        .map(({ word }) => word)
        .join(", ");
      expect(readCounts({ nose })).toEqual({ [family]: 7 });
    },
  );
});
