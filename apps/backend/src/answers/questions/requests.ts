import type { Identification } from "../names/identify-whisky";
import { detectTopics, guessTopic } from "./detect-topics";
import { hasPreferenceMarker, type Preference } from "./preferences";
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
/** Topics that the wording of "I hate peat, will I like it?" raises in passing. */
const PREFERENCE_TOPICS: readonly Topic[] = [
  "taste",
  "flavour",
  "style",
  "comparison",
  "gift",
  "beginner",
  "price",
  "smoothness",
  "strength",
  "body",
  "cask",
];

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

/** Returns undefined unless the question asks for a verdict on `preferences`, or only states them. */
function findPreferenceRequests(
  clauses: readonly Clause[],
  others: readonly Identification[],
  preferences: readonly Preference[],
): TopicRequest[] | undefined {
  if (preferences.length === 0) return undefined;
  const questions = clauses.filter(({ isQuestion }) => isQuestion);
  const isBareStatement =
    questions.length === 0 &&
    clauses.every(({ text }) => !TERMS.embeddedQuestion.test(text));
  const clause =
    clauses.find(({ text }) => TERMS.verdictRequest.test(text)) ??
    (isBareStatement ? clauses.at(-1) : undefined);
  if (!clause) return undefined;

  const isAboutOther = clause.mentions.some(
    (mention) =>
      others.includes(mention) &&
      !preferences.some(
        (preference) =>
          preference.kind === "whisky" && preference.whisky === mention.whisky,
      ),
  );
  const hasOtherTopic = listRequests(clause, others).some(
    ({ topic }) => !PREFERENCE_TOPICS.includes(topic),
  );
  if (isAboutOther || hasOtherTopic) return undefined;
  return [
    { topic: "preference", clauseText: clause.text },
    ...questions
      .filter((other) => other !== clause)
      .flatMap((other) => listRequests(other, others)),
  ];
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
    )
    .map((request): TopicRequest =>
      request.topic === "taste" &&
      TERMS.verdictRequest.test(request.clauseText) &&
      clauses.some(hasPreferenceMarker) &&
      others.length === 0
        ? { ...request, topic: "preference" }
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
  preferences: readonly Preference[] = [],
): TopicRequest[] {
  const isAlcoholFree = clauses.some(({ text }) =>
    TERMS.alcoholFree.test(text),
  );
  return (
    findPreferenceRequests(clauses, others, preferences) ??
    findRequests(clauses, others)
  )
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
