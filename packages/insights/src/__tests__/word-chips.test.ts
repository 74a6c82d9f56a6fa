import {
  buildEntry,
  buildTasting,
  buildTastings,
} from "@valinch/collection/test-builders";
import { describe, expect, it } from "vitest";
import {
  listVocabularySections,
  listWordChips,
  refreshWordChips,
} from "../word-chips";
import {
  FLAVOUR_FIELDS,
  listSuggestedWords,
  SUGGESTED_WORD_COUNT,
} from "../word-suggestions";
import { toggleWord } from "../word-toggle";

const lagavulin = buildEntry({ name: "Lagavulin 16" });
const custom = buildEntry({ name: "Mystery cask" });
const noseWords = listSuggestedWords(lagavulin, [], "nose");

function suggestWords(entry, tastings, field = "nose") {
  return listSuggestedWords(entry, tastings, field).map(({ word }) => word);
}

function getLabels(chips) {
  return chips.map(({ label }) => label);
}

function getSelectedLabels(chips) {
  return getLabels(chips.filter(({ isSelected }) => isSelected));
}

describe("listSuggestedWords", () => {
  it("starts with the guide's words for the field", () => {
    expect(suggestWords(lagavulin, [], "finish").slice(0, 3)).toEqual([
      "long",
      "drying",
      "embers",
    ]);
  });

  it("puts the user's words for this bottle first", () => {
    expect(
      suggestWords(lagavulin, [
        buildTasting(lagavulin, { nose: "Kippers" }),
      ])[0],
    ).toBe("kipper");
  });

  it("includes the user's frequent words from other bottles", () => {
    expect(
      suggestWords(lagavulin, buildTastings(custom, 3, { nose: "Marzipan" })),
    ).toContain("marzipan");
  });

  it("reads a custom bottle's cask", () => {
    expect(suggestWords({ ...custom, caskType: "Sherry butt" }, [])[0]).toBe(
      "sherry",
    );
  });

  it("uses a custom bottle's region", () => {
    expect(suggestWords({ ...custom, region: "Islay" }, [])).toContain(
      "iodine",
    );
  });

  it.each(FLAVOUR_FIELDS)(
    "fills the %s row for an unknown bottle and an empty diary",
    (field) => {
      expect(suggestWords(custom, [], field)).toHaveLength(
        SUGGESTED_WORD_COUNT,
      );
    },
  );
});

describe("listWordChips", () => {
  it("selects the words that the text affirms", () => {
    expect(
      getSelectedLabels(listWordChips(noseWords, "Mango, figs, no iodine")),
    ).toEqual(["Fig", "Mango"]);
  });

  it("puts completions first", () => {
    expect(listWordChips(noseWords, "Fig, marz")[0].label).toBe("Marzipan");
  });
});

describe("refreshWordChips", () => {
  it("keeps every chip in position after a tap on any of them", () => {
    const text = "Mango, pecan, marz";
    const chips = listWordChips(noseWords, text);
    chips.forEach((chip, index) => {
      const refreshed = refreshWordChips(
        chips,
        toggleWord(text, chip.word).value,
      );
      expect(getLabels(refreshed)).toEqual(getLabels(chips));
      expect(refreshed[index].isSelected).toBe(!chip.isSelected);
    });
  });
});

describe("listVocabularySections", () => {
  it("selects a word in its family's section", () => {
    const section = listVocabularySections("Raisins").find(
      ({ title }) => title === "Dried fruit",
    );
    expect(getSelectedLabels(section.chips)).toEqual(["Raisin"]);
  });
});
