import { describe, expect, it } from "vitest";
import { answerQuestion } from "../answer-question";
import { identifyWhisky } from "../names/identify-whisky";

function getAlternative(whiskyName, question) {
  const [, name] = /safer choice is (.*?), with/.exec(
    answerQuestion({ whiskyName, question }),
  );
  return identifyWhisky(name).whisky;
}

describe("a stated preference", () => {
  it.each([
    ["Laphroaig 10", "I don't like smoke, will I enjoy it?"],
    ["Talisker 10", "My dad hates peat, would he like it?"],
    ["Talisker 10", "Is it a good gift for someone who can't stand peat?"],
    ["Ardbeg 10", "not a big fan of smoky whisky should i buy it"],
    ["Ardbeg 10", "I'm not a peat fan. Is this for me?"],
    ["Ardbeg 10", "Smoke isn't my thing"],
    ["Ardbeg Uigeadail", "I love sherry but hate peat, will I like it?"],
    ["Ardbeg Uigeadail", "I love sherry but not smoke, will I like it?"],
    ["Glenlivet 12", "I love peat, will I like it?"],
    ["Glenlivet 12", "I love Ardbeg, will I like this?"],
    ["Ardbeg 10", "I hated Laphroaig, would I like this?"],
    ["Aberlour A'bunadh", "She likes smooth whisky, would she enjoy it?"],
    ["Balvenie Peated Cask", "I hate smoke, will I like it?"],
  ])("advises against %s: %s", (whiskyName, question) => {
    expect(answerQuestion({ whiskyName, question })).toMatch(
      /^Probably not: .* A safer choice is /,
    );
  });

  it.each([
    ["Glenlivet 12", "I don't like smoke, will I enjoy it?"],
    ["Laphroaig 10", "Would a peat lover like it?"],
    ["GlenDronach 12", "My wife loves sherry, would she like it?"],
    ["Laphroaig 10", "I love Lagavulin 16, will I like this?"],
    ["Laphroaig 10", "Will I like it if I like Ardbeg?"],
    ["Buffalo Trace", "I'm into bourbon, will I like it?"],
  ])("recommends %s: %s", (whiskyName, question) => {
    expect(answerQuestion({ whiskyName, question })).toMatch(
      /^Yes, probably: /,
    );
  });

  it("is undecided about a supporting flavour", () => {
    expect(
      answerQuestion({
        whiskyName: "Hakushu 12",
        question: "I dislike smoke, will I like it?",
      }),
    ).toMatch(/^Possibly: /);
  });

  it("is not judged from an unknown whisky", () => {
    expect(
      answerQuestion({
        whiskyName: "Oban 14",
        question: "I love Glenfoyle, will I like this?",
      }),
    ).toMatch(/^It's hard to say/);
  });

  it("lists several liked notes in one phrase", () => {
    expect(
      answerQuestion({
        whiskyName: "Buffalo Trace",
        question: "I like vanilla and caramel, will I like it?",
      }),
    ).toContain("a clear note of vanilla and caramel.");
  });

  it("gets an alternative without the disliked flavour", () => {
    expect(
      getAlternative("Talisker 10", "I hate peat, will I like it?").profile
        .smoke,
    ).toBe(0);
  });

  it("gets an alternative with the liked flavour", () => {
    expect(
      getAlternative("Glenlivet 12", "I love peat, will I like it?").profile
        .smoke,
    ).toBeGreaterThanOrEqual(3);
  });

  it.each([
    [
      "I hate peat, what would I like instead?",
      /^For something without the smoke/,
    ],
    ["I love smoke, how old is it?", /10 years/],
    ["Does it taste like smoke?", /^Yes, Talisker/],
  ])("does not displace the question in: %s", (question, expected) => {
    expect(answerQuestion({ whiskyName: "Talisker 10", question })).toMatch(
      expected,
    );
  });
});
