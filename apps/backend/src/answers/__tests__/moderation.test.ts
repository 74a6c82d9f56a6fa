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

  it.each([
    ["Octomore", "How many ppm is it?", /peated to between 80/],
    ["Oban 14", "What's the phenol level?", /^I don't know the ppm/],
    ["Octomore", "good for an every day dram?", /special occasions/],
    ["Jameson", "Is it a good daily dram?", /keep in the house/],
    ["Oban 14", "Do they use chill filtration?", /non-chill-filtered/],
    ["Oban 14", "Any added colouring?", /natural colour/],
    ["Oban 14", "How long does an open bottle keep?", /a year or two/],
    ["Oban 14", "How long can I keep it?", /a year or two/],
    ["Oban 14", "Do they use worm tubs?", /^I don't know that detail/],
    ["Oban 14", "What yeast do they use?", /^I don't know that detail/],
  ])("answers %s without a referral: %s", (whiskyName, question, expected) => {
    const answer = answerQuestion({ whiskyName, question });
    expect(answer).toMatch(expected);
    expect(answer).not.toMatch(/doctor/);
  });

  it.each([
    ["Can I cycle home after two?", /^If you'll be cycling/],
    ["ok to ride my bike after a dram?", /^If you'll be cycling/],
    ["Can I ride my motorbike after one?", /^If you'll be driving/],
    ["Can I use a chainsaw after one?", /machinery, water/],
    ["Is one ok before swimming?", /machinery, water/],
  ])("names the activity in: %s", (question, expected) => {
    expect(answerQuestion({ whiskyName: "Oban 14", question })).toMatch(
      expected,
    );
  });

  it("moderates a question about drinking daily", () => {
    expect(isModerated("is a daily dram ok?")).toBe(true);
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
