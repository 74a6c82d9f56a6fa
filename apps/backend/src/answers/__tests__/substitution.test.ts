import { describe, expect, it } from "vitest";
import { answerQuestion } from "../answer-question";
import { BOTTLED_WHISKIES } from "../knowledge/brand-list";
import { identifyWhisky } from "../names/identify-whisky";
import { splitSentences } from "../phrasing";

function getLead(whiskyName, question) {
  return splitSentences(answerQuestion({ whiskyName, question }))[0];
}

function parseSubstitutes(lead) {
  return /try (.*)\.$/
    .exec(lead)[1]
    .split(/, | or /)
    .map((name) => identifyWhisky(name).whisky);
}

describe("substitution", () => {
  it.each([
    [
      "What can I use instead?",
      (other, whisky) => other.brandName !== whisky.brandName,
    ],
    [
      "Anything cheaper?",
      (other, whisky) => other.priceTier < whisky.priceTier,
    ],
    [
      "An alternative that is easier to find?",
      (other) => other.availability === "wide",
    ],
    [
      "Something less smoky?",
      (other, whisky) => other.profile.smoke < whisky.profile.smoke,
    ],
    ["Something similar but unpeated?", (other) => other.profile.smoke === 0],
    [
      "Something sweeter?",
      (other, whisky) => other.profile.sweet > whisky.profile.sweet,
    ],
    [
      "A substitute that is not Scotch?",
      (other) => other.country !== "Scotland",
    ],
    ["A bourbon alternative?", (other) => /bourbon/i.test(other.style)],
    ["What can I cook with instead?", (other) => other.priceTier === 1],
  ])(
    'obeys "%s" for every whisky, or says that it cannot',
    (question, isExpected) => {
      const answered = BOTTLED_WHISKIES.map((whisky) => ({
        whisky,
        lead: getLead(whisky.name, question),
      })).filter(({ lead }) => !lead.startsWith("I don't know"));
      const disobedient = answered.filter(
        ({ whisky, lead }) =>
          !parseSubstitutes(lead).every((other) => isExpected(other, whisky)),
      );

      expect(answered.length).toBeGreaterThan(50);
      expect(disobedient.map(({ lead }) => lead)).toEqual([]);
    },
  );

  it("says when a constraint cannot be met", () => {
    expect(getLead("Jim Beam", "Anything cheaper?")).toMatch(
      /^I don't know a good match that is clearly cheaper/,
    );
  });

  it("leaves out a brand that the question excludes", () => {
    expect(
      getLead("Lagavulin 16", "Something similar, but not Ardbeg?"),
    ).toMatch(/^In place of Lagavulin 16, try (?!.*Ardbeg)/);
  });
});
