import { tokenizeWithNumbers } from "../names/brand-matching";
import type { Identification } from "../names/identify-whisky";
import { extractMentions } from "../names/mentions";
import { matchWords } from "../word-pattern";
import { detectTopics, type Topic } from "./topics";
import { correctTypo } from "./typos";

interface Clause {
  text: string;
  mentions: Identification[];
  isQuestion: boolean;
}

export interface TopicRequest {
  topic: Topic;
  /** The normalized clause that raised the topic. */
  clauseText: string;
}

export interface ParsedQuestion {
  subject: Identification;
  /** The other whiskies that the question names. */
  others: Identification[];
  requests: TopicRequest[];
  /** The whole normalized question, with commas between its clauses. */
  questionText: string;
}

const MAX_REQUEST_COUNT = 3;
// Answered last, because "it" is ambiguous once other whiskies have been named.
const MULTI_WHISKY_TOPICS: readonly Topic[] = ["comparison", "substitute"];
const OPENERS =
  "what|whats|wat|how|hows|where|wheres|which|who|why|when|is|does|do|can|could|should|would|will|any|tell|describe|recommend|suggest";
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`(?<=[?!;\n])|(?<!\b(?:vs|no|[a-z]))\.(?!\d)|(?:,| and| also| but| so| plus| [-–—]) (?=(?:${OPENERS})\b)`,
  "i",
);
const QUESTION_OPENER = matchWords`^(${OPENERS})`;
const SUBJECT_PRONOUN = matchWords`it|its|this|mine`;
const COMPARISON_WORD = matchWords`
  than|vs|v|versus|compar\w+|differ\w*|between|or|against|same|similar|alike|close|as \w+ as|which|better|prefer|beats?|next to
  (like|love|enjoy|liked|loved|hate|hated|drink) namedwhisky|instead|substitute|sub|replace\w*|swap|alternative|stand in|more|less
  (cheap|strong|sweet|smok|peat|smooth|old|young|spic|fruit|light|rich|mild|pric|dear)i?er`;
const OPEN_REQUEST = matchWords`(something|anything)(?! like namedwhisky)|else|other than|others|besides|apart from|not namedwhisky|next|what (can|could|should)`;

function parseClause(clause: string, named: Identification): Clause {
  const { mentions, maskedTokens } = extractMentions(
    tokenizeWithNumbers(clause.replaceAll("%", " percent ")),
    named.brand,
  );
  const text = maskedTokens
    .map(correctTypo)
    .join(" ")
    .replace(
      /\b(hospitals?|medicine|band ?aids?|plasters|disinfectant)\b/g,
      "medicinal",
    )
    .replace(/\bun(?=peated|smok|sherried)/g, "not ");
  return {
    text,
    mentions,
    isQuestion: clause.includes("?") || QUESTION_OPENER.test(text),
  };
}

function isSameWhisky(
  mention: Identification,
  subject: Identification,
): boolean {
  const isBrandOnly =
    mention.isAssumedBottling ||
    (mention.whisky?.isHouseStyle && mention.ageInName === undefined);
  const isSameBottling =
    mention.whisky?.name === subject.whisky?.name &&
    mention.ageInName === subject.ageInName;
  return mention.brand === subject.brand && (isBrandOnly || isSameBottling);
}

/** The name field gives the subject, unless the question is plainly about whiskies that it names itself. */
function chooseSubject(
  named: Identification,
  clauses: readonly Clause[],
): Identification {
  const clause = clauses.find(({ mentions }) => mentions.length > 0);
  const mention = clause?.mentions[0];
  if (
    !clause ||
    !mention ||
    clause.mentions.some((other) => isSameWhisky(other, named))
  )
    return named;
  if (named.isPlaceholder) return mention;
  if (
    SUBJECT_PRONOUN.test(clause.text) ||
    (!clause.isQuestion && clauses.length > 1)
  )
    return named;
  return clause.mentions.length > 1 || !COMPARISON_WORD.test(clause.text)
    ? mention
    : named;
}

function detectClauseTopics(
  { text, mentions }: Clause,
  others: readonly Identification[],
): Topic[] {
  const topics = detectTopics(text);
  if (
    others.length === 0 ||
    (topics[0] === "substitute" && OPEN_REQUEST.test(text))
  )
    return topics;
  const namesOther = mentions.some((mention) => others.includes(mention));
  const isComparison = namesOther
    ? topics.length === 0 || COMPARISON_WORD.test(text)
    : /\b((will|would) \w+ (like|enjoy)|compare|is (it|this) (\w+ )?(similar|different|\w+er)|which is)\b/.test(
        text,
      );
  return isComparison ? ["comparison"] : topics;
}

export function parseQuestion(
  question: string,
  named: Identification,
): ParsedQuestion {
  const clauses = question
    .split(CLAUSE_BOUNDARY)
    .map((clause) => parseClause(clause, named))
    .filter(({ text }) => text !== "");
  const subject = chooseSubject(named, clauses);
  const others = clauses
    .flatMap(({ mentions }) => mentions)
    .filter((mention) => !isSameWhisky(mention, subject));

  const allRequests = clauses.flatMap((clause) =>
    detectClauseTopics(clause, others).map((topic) => ({
      topic,
      clauseText: clause.text,
      isQuestion: clause.isQuestion,
    })),
  );
  // Statements are background ("I had it with steak.") whenever a question is understood.
  const askedRequests = allRequests.filter(({ isQuestion }) => isQuestion);
  const requests = (askedRequests.length > 0 ? askedRequests : allRequests)
    .filter(
      ({ topic }, index, list) =>
        list.findIndex((other) => other.topic === topic) === index,
    )
    .slice(0, MAX_REQUEST_COUNT)
    .sort(
      (left, right) =>
        Number(MULTI_WHISKY_TOPICS.includes(left.topic)) -
        Number(MULTI_WHISKY_TOPICS.includes(right.topic)),
    );
  return {
    subject,
    others,
    requests,
    questionText: clauses.map(({ text }) => text).join(", "),
  };
}
