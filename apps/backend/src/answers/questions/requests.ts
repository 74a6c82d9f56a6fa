import type { Identification } from "../names/identify-whisky";
import { matchWords } from "../word-pattern";
import { detectTopics } from "./detect-topics";
import { guessTopic } from "./topic-hints";
import { ALCOHOL_FREE_PATTERN, OFF_TOPIC_PATTERN, type Topic } from "./topics";

export interface Clause {
  text: string;
  mentions: Identification[];
  isQuestion: boolean;
}

export interface TopicRequest {
  topic: Topic;
  /** The normalized clause that raised the topic. */
  clauseText: string;
}

export const COMPARISON_WORD = matchWords`
  than|vs|v|versus|compar\w+|differ\w*|between|or|against|same|similar|alike
  close|as \w+ as|which|better|prefer|beats?|next to
  (like|love|enjoy|liked|loved|hate|hated|drink) namedwhisky|instead|substitute
  sub|replace\w*|swap|alternative|stand in|more|less|over namedwhisky
  (cheap|strong|sweet|smok|peat|smooth|old|young|spic|fruit|light|rich|mild|pric|dear)i?er`;

const MAX_REQUEST_COUNT = 3;
const MAX_TERSE_WORD_COUNT = 3;
// Answered last, because "it" is ambiguous once other whiskies have been named.
const MULTI_WHISKY_TOPICS: readonly Topic[] = ["comparison", "substitute"];
const OPEN_REQUEST = matchWords`
  (something|anything)(?! like namedwhisky)|else|other than|others|besides
  apart from|not namedwhisky|next|what (can|could|should)`;
const IMPLIED_COMPARISON = matchWords`
  (will|would) \w+ (like|enjoy)|going to like|compare
  is (it|this) (\w+ )?(similar|different|\w+er|like)|which is`;
const WHISKY_REFERENCE = matchWords`
  it|its|this|that|one|stuff|bottles?|drams?|whiske?y|whiskies|namedwhisky
  my money`;

function listRequests(
  { text, mentions }: Clause,
  others: readonly Identification[],
): TopicRequest[] {
  let topics = detectTopics(text);
  if (
    others.length > 0 &&
    !(topics[0] === "substitute" && OPEN_REQUEST.test(text))
  ) {
    const namesOther = mentions.some((mention) => others.includes(mention));
    const isComparison = namesOther
      ? topics.length === 0 || COMPARISON_WORD.test(text)
      : IMPLIED_COMPARISON.test(text);
    if (isComparison) topics = ["comparison"];
  }
  return topics.map((topic) => ({ topic, clauseText: text }));
}

function guessRequests(
  clauses: readonly Clause[],
  isAboutWhisky: boolean,
): TopicRequest[] {
  const clauseText = clauses.map(({ text }) => text).join(" ");
  const topic =
    isAboutWhisky && !OFF_TOPIC_PATTERN.test(clauseText)
      ? guessTopic(clauseText)
      : undefined;
  return topic ? [{ topic, clauseText }] : [];
}

/** Statements are background ("I had it with steak."), and count only when no question is understood. */
function findRequests(
  clauses: readonly Clause[],
  others: readonly Identification[],
): TopicRequest[] {
  const questions = clauses.filter(({ isQuestion }) => isQuestion);
  const stated = clauses
    .filter(({ isQuestion }) => !isQuestion)
    .flatMap((clause) => listRequests(clause, others));
  // In "I'm new to whisky, will I like it?", the statement says what is being asked.
  const audience = stated.find(
    ({ topic }) => topic === "beginner" || topic === "gift",
  );
  const asked = questions
    .flatMap((clause) => listRequests(clause, others))
    .map((request) =>
      audience &&
      request.topic === "taste" &&
      !/tast|flavour/.test(request.clauseText)
        ? audience
        : request,
    );
  if (asked.length > 0) return asked;
  if (
    others.length > 0 &&
    questions[0] &&
    stated.every(({ topic }) => topic !== "substitute")
  )
    return [{ topic: "comparison", clauseText: questions[0].text }];

  const isAboutWhisky = clauses.some(
    ({ text }) =>
      WHISKY_REFERENCE.test(text) ||
      text.split(" ").length <= MAX_TERSE_WORD_COUNT,
  );
  const guessed = guessRequests(questions, isAboutWhisky).filter(
    ({ topic }) => topic !== "taste",
  );
  if (guessed.length > 0) return guessed;
  const guessedFromAll = guessRequests(clauses, isAboutWhisky);
  // A flavour word in passing ("hosting a barbecue") is weaker evidence than a specific hint.
  const isStatedWeakly =
    stated.every(({ topic }) => topic === "flavour") &&
    guessedFromAll.some(({ topic }) => topic !== "taste");
  return stated.length === 0 || isStatedWeakly ? guessedFromAll : stated;
}

/** Returns the distinct topics to answer, in order. `others` are the named whiskies other than the subject. */
export function selectRequests(
  clauses: readonly Clause[],
  others: readonly Identification[],
): TopicRequest[] {
  const isAlcoholFree = clauses.some(({ text }) =>
    ALCOHOL_FREE_PATTERN.test(text),
  );
  return findRequests(clauses, others)
    .map((request): TopicRequest =>
      isAlcoholFree && request.topic === "substitute"
        ? { ...request, topic: "alcoholFree" }
        : request,
    )
    .filter(
      ({ topic }, index, requests) =>
        requests.findIndex((other) => other.topic === topic) === index,
    )
    .slice(0, MAX_REQUEST_COUNT)
    .sort(
      (left, right) =>
        Number(MULTI_WHISKY_TOPICS.includes(left.topic)) -
        Number(MULTI_WHISKY_TOPICS.includes(right.topic)),
    );
}
