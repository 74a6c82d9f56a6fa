import { describe, expect, it } from "vitest";
import {
  findFlavourWords,
  findTastingWords,
  findWordMentions,
} from "../flavour-mentions";
import { getTastingWords, listSpellings } from "../flavour-words";

function readWords(text) {
  return findFlavourWords(text).map(({ word }) => word);
}

describe("findFlavourWords", () => {
  it("returns each word once, with its family", () => {
    expect(findFlavourWords("Figs, smoke and more figs")).toEqual([
      { word: "fig", family: "driedFruit" },
      { word: "smoke", family: "smoke" },
    ]);
  });

  it.each([
    ["Cherries, peaches, raisins", ["cherry", "peach", "raisin"]],
    ["SMOKEY and peppery", ["smoke", "pepper"]],
    ["dried fruits, sea-spray", ["dried fruit", "sea spray"]],
    ["peat, smoke", ["peat", "smoke"]],
    ["Crème brûlée", ["custard"]],
    ["pineapple tart, a splash", ["pineapple"]],
    ["the best single malt to date", []],
    ["long and oily", []],
  ])("reads %j", (text, expected) => {
    expect(readWords(text)).toEqual(expected);
  });

  it.each([
    "no smoke",
    "not very smoky",
    "not at all sweet",
    "without peat or smoke",
    "no smoke, peat or iodine",
    "neither sweet nor spicy",
    "no sherry sweetness",
    "unpeated",
    "non-peated",
    "smoke-free",
    "I don’t get any smoke",
    "the smoke has gone",
  ])("finds nothing in the negation %j", (text) => {
    expect(readWords(text)).toEqual([]);
  });

  it.each([
    "no smoke, lots of honey",
    "no smoke, honey",
    "no smoke and lots of honey",
    "no smoke just honey",
    "no smoke - honey",
    "no smoke\nhoney",
    "not smoky but honeyed",
    "unpeated and honeyed",
    "nothing but honey",
    "not only honey",
    "no lack of honey",
    "without water it is all honey",
  ])("affirms only honey in %j", (text) => {
    expect(readWords(text)).toEqual(["honey"]);
  });
});

describe("findTastingWords", () => {
  it("reads every spelling as its own word", () => {
    for (const word of getTastingWords()) {
      for (const spelling of listSpellings(word))
        expect(findTastingWords(spelling), spelling).toEqual([word]);
    }
  });
});

describe("findWordMentions", () => {
  it("returns offsets into the original text", () => {
    const text = "İyi 🥃 pineapple, Apple and Sea  Spray";
    expect(
      findWordMentions(text).map(({ start, end }) => text.slice(start, end)),
    ).toEqual(["pineapple", "Apple", "Sea  Spray"]);
  });
});
