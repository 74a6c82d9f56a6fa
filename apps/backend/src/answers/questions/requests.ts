import type { Identification } from "../names/identify-whisky";
import { detectTopics, guessTopic } from "./detect-topics";
import { TERMS, type Topic } from "./vocabulary";

export interface Clause {
  text: string;
  mentions: Identification[];
  isQuestion: boolean;
}

export interface TopicRequest {
  topic: Topic;
  /** The normalized clause that raised the topic. */
  clauseText: string;
  /** True when the topic comes from hints alone. */
  isGuess?: boolean;
}

const MAX_REQUEST_COUNT = 3;
const MAX_TERSE_WORD_COUNT = 3;
// Answered last, because "it" is ambiguous once other whiskies have been named.
const MULTI_WHISKY_TOPICS: readonly Topic[] = ["comparison", "substitute"];

function listRequests(
  { text, mentions }: Clause,
  others: readonly Identification[],
): TopicRequest[] {
  let topics = detectTopics(text);
  if (
    others.length > 0 &&
    !(topics[0] === "substitute" && TERMS.openRequest.test(text))
  ) {
    const namesOther = mentions.some((mention) => others.includes(mention));
    const isComparison = namesOther
      ? topics.length === 0 || TERMS.comparisonWord.test(text)
      : TERMS.impliedComparison.test(text);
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
    isAboutWhisky && !TERMS.offTopic.test(clauseText)
      ? guessTopic(clauseText)
      : undefined;
  return topic ? [{ topic, clauseText, isGuess: true }] : [];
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
    ({ topic, clauseText }) =>
      topic === "beginner" ||
      topic === "gift" ||
      (topic === "flavour" && TERMS.preference.test(clauseText)),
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
      TERMS.whiskyReference.test(text) ||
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
    TERMS.alcoholFree.test(text),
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
