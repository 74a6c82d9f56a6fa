import { findTastingWords } from "@valinch/catalogue/flavour-mentions";
import { getTastingWords } from "@valinch/catalogue/flavour-words";
import fc from "fast-check";
import { describe, expect, it } from "vitest";
import { toggleWord } from "../word-toggle";

function toggleSpelling(text, spelling, cursor) {
  return toggleWord(text, findTastingWords(spelling)[0], cursor);
}

function toggleAll(text, words) {
  return words.reduce((current, word) => toggleWord(current, word).value, text);
}

describe("toggleWord", () => {
  it.each([
    ["", "Honey"],
    ["Fig", "Fig, honey"],
    ["Fig, ", "Fig, honey"],
    ["Wet dog ", "Wet dog, honey"],
    ["A hint of ", "A hint of honey"],
    ["Lovely.", "Lovely. Honey"],
    ["Lovely\n", "Lovely\nHoney"],
    ["No smoke", "No smoke, honey"],
    ["Honeysuckle", "Honeysuckle, honey"],
  ])("appends to %j", (text, expected) => {
    expect(toggleSpelling(text, "honey").value).toBe(expected);
  });

  it.each([
    ["Fig, van", "vanilla", "Fig, vanilla"],
    ["Dark ch", "dark chocolate", "Dark chocolate"],
    ["Dark ", "dark chocolate", "Dark chocolate"],
    ["peat sm", "peat smoke", "peat smoke"],
  ])("completes %j", (text, spelling, expected) => {
    expect(toggleSpelling(text, spelling).value).toBe(expected);
  });

  it("completes at the cursor", () => {
    expect(toggleSpelling("Van, fig", "vanilla", 3).value).toBe("Vanilla, fig");
  });

  it("does not extend a word that is already complete", () => {
    expect(toggleSpelling("Honey", "honeysuckle").value).toBe(
      "Honey, honeysuckle",
    );
  });

  it.each([
    ["Figs", ""],
    ["Fig, smoke", "Smoke"],
    ["Oak, fig, smoke", "Oak, smoke"],
    ["Oak, figs and smoke.", "Oak and smoke."],
    ["Oak and fig.", "Oak."],
    ["Fig and oak", "Oak"],
    ["Lovely. Fig. Needs time.", "Lovely. Needs time."],
    ["Fig, oak, figs", "Oak"],
    ["Like fig rolls, fig", "Like fig rolls"],
  ])("removes from %j", (text, expected) => {
    expect(toggleSpelling(text, "fig").value).toBe(expected);
  });

  it.each([
    "Gran's salted butter",
    "Salt and vinegar crisps",
    "A pinch of salt",
  ])("refuses to break the phrase %j", (text) => {
    expect(toggleSpelling(text, "salt").error).toBe("partOfPhrase");
  });

  it("fills the field to its limit", () => {
    expect(toggleSpelling("x".repeat(995), "fig").value).toHaveLength(1000);
  });

  it("refuses to exceed the limit", () => {
    expect(toggleSpelling("x".repeat(996), "fig").error).toBe("tooLong");
  });

  it("restores the text after words are added and then removed in any order", () => {
    const texts = fc.constantFrom(
      "",
      "Wet dog",
      "Grandad’s shed!",
      "Closed.\n",
      "9/10 🥃",
    );
    const wordLists = fc.shuffledSubarray([...getTastingWords()], {
      maxLength: 8,
    });
    fc.assert(
      fc.property(texts, wordLists, (text, words) => {
        const removalOrder = getTastingWords().filter((word) =>
          words.includes(word),
        );
        expect(toggleAll(toggleAll(text, words), removalOrder)).toBe(text);
      }),
      { numRuns: 1000 },
    );
  });
});
