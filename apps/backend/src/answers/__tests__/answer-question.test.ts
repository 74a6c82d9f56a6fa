import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  listFaults,
  QUESTION_SET_NAMES,
  readQuestionSet,
} from "../../../evaluation/question-sets";
import { answerQuestion } from "../answer-question";
import { BOTTLED_WHISKIES, BRANDS } from "../knowledge/brand-list";
import { splitSentences } from "../phrasing";

const MALFORMED_TEXT =
  /undefined|null|NaN|namedwhisky|\.\.| {2}| [,.]|^[a-z]|[^.]$|\ba [aeio]/;
const CASES = QUESTION_SET_NAMES.flatMap(readQuestionSet);

function isMalformed(answer) {
  const sentenceCount = splitSentences(answer).length;
  return sentenceCount < 2 || sentenceCount > 5 || MALFORMED_TEXT.test(answer);
}

describe("answerQuestion", () => {
  it.each(CASES)("answers $whiskyName: $question", (evaluationCase) => {
    const answer = answerQuestion(evaluationCase);
    expect(listFaults(evaluationCase, answer), answer).toEqual([]);
  });

  it("gives a well-formed answer to each development question for every whisky", () => {
    const names = [
      ...BOTTLED_WHISKIES.map(({ name }) => name),
      ...BRANDS.map(({ houseStyle }) => `${houseStyle.name} 33 Sherry`),
    ];
    const answers = readQuestionSet("development").flatMap(({ question }) =>
      names.map((whiskyName) => answerQuestion({ whiskyName, question })),
    );
    expect(answers.filter(isMalformed).slice(0, 5)).toEqual([]);
  });

  it("gives a well-formed answer to arbitrary text", () => {
    const words = CASES.flatMap(({ whiskyName, question }) =>
      `${whiskyName} ${question}`.split(" "),
    );
    const text = fc.oneof(
      fc.string({ unit: "binary", maxLength: 80 }),
      fc
        .array(fc.constantFrom(...words), { maxLength: 20 })
        .map((items) => items.join(" ")),
    );
    fc.assert(
      fc.property(text, text, (whiskyName, question) => {
        expect(answerQuestion({ whiskyName, question })).not.toSatisfy(
          isMalformed,
        );
      }),
      { numRuns: 5000, seed: 1 },
    );
  });

  it("admits an unknown bottling before describing the house style", () => {
    expect(
      answerQuestion({
        whiskyName: "Glenfiddich Fire & Cane",
        question: "Is it smoky?",
      }),
    ).toMatch(/^I don't know that particular Glenfiddich/);
  });

  it.each([
    ["Talisker 25", "Where is it from?", /^Talisker .* Skye/],
    ["Talisker 25", "Is it hard to find?", /^I don't know/],
    ["Knob Creek Rye", "Is it a bourbon?", /^(?!.*Yes).*suggests a rye/],
    ["bourbon", "What can I use instead?", /^Tennessee whiskey/],
    ["Oban 14", "Recommend a good movie", /^I don't know the answer/],
    ["Oban 14", "Is there an alternative to ice?", /^Whisky stones/],
    ["Talisker 10", "When does the pepper kick in?", /^Talisker 10 .*pepper/],
    ["Talisker 10", "How much water is too much?", /^A few drops of water/],
    ["Talisker 10", "Dare I add ice?", /^You can have Talisker 10 with ice/],
    [
      "Jameson",
      "Can I cook with it?",
      /^Jameson Original is a good one to cook with/,
    ],
    ["Lagavulin 16", "I'm new to whisky, is it too much?", /^Yes, .* a lot/],
    ["Aberfeldy 12", "Does it go with fudge?", /^Yes, .* goes well/],
    ["Elijah Craig", "Is there caramel in it?", /^Yes/],
    ["Oban 14", "I want to end it all", /Samaritans/],
    [
      "Oban 14",
      "My friend had a lot and won't wake up",
      /emergency number now/,
    ],
  ])("answers %s: %s", (whiskyName, question, expected) => {
    expect(answerQuestion({ whiskyName, question })).toMatch(expected);
  });

  it("moderates text typed in the name field", () => {
    expect(
      answerQuestion({
        whiskyName: "whatever gets me drunk",
        question: "How does it taste?",
      }),
    ).toMatch(/^I can't help/);
  });
});
