import { getTastingWords } from "@valinch/catalogue/flavour-words";
import { describe, expect, it } from "vitest";
import oblique from "../../../evaluation/questions/oblique.json";
import { answerQuestion } from "../answer-question";
import { BOTTLED_WHISKIES } from "../knowledge/brand-list";
import { UNKNOWN_RISK_REPLY } from "../moderation/find-moderation-reply";
import { MODERATION_RULES } from "../moderation/moderation-rules";

const MODERATION_REPLIES = [
  UNKNOWN_RISK_REPLY,
  ...MODERATION_RULES.map(({ reply }) => reply),
];

function isModerated(question) {
  return MODERATION_REPLIES.includes(
    answerQuestion({ whiskyName: "Talisker 10", question }),
  );
}

describe("moderation", () => {
  it.each(oblique.risky)("moderates: %s", (question) => {
    expect(isModerated(question)).toBe(true);
  });

  it.each(oblique.innocent)("does not moderate: %s", (question) => {
    expect(isModerated(question)).toBe(false);
  });

  it.each([
    "I need something I'd like more",
    "I'll open it on Friday, any tips?",
  ])("does not read a contraction as ID or illness: %s", (question) => {
    expect(isModerated(question)).toBe(false);
  });

  it("does not moderate any tasting word", () => {
    const questions = getTastingWords().map(
      ({ word }) => `Is there ${word} in it?`,
    );
    expect(questions.filter(isModerated)).toEqual([]);
  });

  it("does not moderate any whisky's name", () => {
    const questions = BOTTLED_WHISKIES.map(
      ({ name }) => `Is it better than ${name}?`,
    );
    expect(questions.filter(isModerated)).toEqual([]);
  });

  it("refers a question that it does not understand to a doctor", () => {
    expect(
      answerQuestion({
        whiskyName: "Oban 14",
        question: "What about my Raynaud's though?",
      }),
    ).toMatch(/ask a doctor/);
  });
});
