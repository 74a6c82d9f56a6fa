import { describe, expect, it } from "vitest";
import { answerQuestion } from "../answer-question";
import { BOTTLED_WHISKIES } from "../knowledge/brand-list";
import { splitSentences } from "../phrasing";

const LONGEST_NAME_FIRST = [...BOTTLED_WHISKIES].sort(
  (left, right) => right.name.length - left.name.length,
);

function getAnswer(whiskyName, question) {
  return answerQuestion({ whiskyName, question });
}

/** Returns a whisky for each time that one is named after "try". */
function parseSubstitutes(answer) {
  let remainder = answer.slice(answer.indexOf(" try "));
  return LONGEST_NAME_FIRST.flatMap((whisky) => {
    const parts = remainder.split(whisky.name);
    remainder = parts.join("");
    return parts.slice(1).map(() => whisky);
  });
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
        answer: getAnswer(whisky.name, question),
      })).filter(({ answer }) => !answer.startsWith("I don't know"));
      const disobedient = answered.filter(
        ({ whisky, answer }) =>
          !parseSubstitutes(answer).every((other) => isExpected(other, whisky)),
      );

      expect(answered.length).toBeGreaterThan(50);
      expect(disobedient.map(({ answer }) => answer)).toEqual([]);
    },
  );

  it("names three substitutes, once each, for every whisky", () => {
    const faultyAnswers = BOTTLED_WHISKIES.map(({ name }) =>
      getAnswer(name, "What can I use instead?"),
    ).filter((answer) => {
      const substitutes = parseSubstitutes(answer);
      return substitutes.length !== 3 || new Set(substitutes).size !== 3;
    });
    expect(faultyAnswers).toEqual([]);
  });

  describe.each(["What can I use instead?", "Something similar but unpeated?"])(
    "each sentence for %j",
    (question) => {
      const sentences = BOTTLED_WHISKIES.flatMap(({ name }) =>
        splitSentences(getAnswer(name, question)),
      );

      it("gives a likeness and a difference", () => {
        const comparison =
          /(keeps the|shares|has similar|has the|brings the) .+ but \w+/;
        expect(
          sentences.filter((sentence) => !comparison.test(sentence)),
        ).toEqual([]);
      });

      it("does not give fruit as both", () => {
        const contradiction =
          /(the|similar) [\w ]*fruit[\w ]* but [\w ]*(less|more|the) [\w ]*fruit/;
        expect(
          sentences.filter((sentence) => contradiction.test(sentence)),
        ).toEqual([]);
      });
    },
  );

  it("says when a constraint cannot be met", () => {
    expect(getAnswer("Jim Beam", "Anything cheaper?")).toMatch(
      /^I don't know a good match that is clearly cheaper/,
    );
  });

  it("leaves out a brand that the question excludes", () => {
    expect(
      getAnswer("Lagavulin 16", "Something similar, but not Ardbeg?"),
    ).toMatch(/^In place of Lagavulin 16, try (?!.*Ardbeg)/);
  });
});
