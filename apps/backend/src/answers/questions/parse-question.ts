import { tokenizeWithNumbers } from "../names/brand-matching";
import type { Identification } from "../names/identify-whisky";
import { extractMentions } from "../names/mentions";
import { matchWords } from "../word-pattern";
import { readPreferences, type Preference } from "./preferences";
import { selectRequests, type Clause, type TopicRequest } from "./requests";
import { correctTypo } from "./typos";
import { TERMS } from "./vocabulary";

export interface ParsedQuestion {
  subject: Identification;
  /** The other whiskies that the question names. */
  others: Identification[];
  /** The likes and dislikes that the question states, other than of the subject itself. */
  preferences: Preference[];
  requests: TopicRequest[];
  /** The whole normalized question, with commas between its clauses. */
  questionText: string;
}

const OPENERS =
  "what|whats|wat|how|hows|where|wheres|which|who|why|when|is|does|do|can|could|should|would|will|any|tell|describe|recommend|suggest";
const CLAUSE_BOUNDARY = new RegExp(
  String.raw`(?<=[?!;\n])|(?<!\b(?:vs|no|[a-z]))\.(?!\d)|(?:,| and| also| but| so| plus| [-–—]) (?=(?:${OPENERS})\b)`,
  "i",
);
const QUESTION_OPENER = matchWords`^(and |also |so |but |ok )*(${OPENERS})`;
const SUBJECT_PRONOUN = matchWords`it|its|this|mine`;

function parseClause(clause: string, named: Identification): Clause {
  const { mentions, maskedTokens } = extractMentions(
    tokenizeWithNumbers(
      clause.replaceAll("%", " percent ").replace(/n00b/gi, "noob"),
    ),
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
  if (named.genericName !== undefined) return mention;
  if (
    SUBJECT_PRONOUN.test(clause.text) ||
    (!clause.isQuestion && clauses.length > 1)
  )
    return named;
  return clause.mentions.length > 1 || !TERMS.comparisonWord.test(clause.text)
    ? mention
    : named;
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
  const preferences = readPreferences(clauses).filter(
    (preference) =>
      preference.kind !== "whisky" ||
      others.some(({ whisky }) => whisky === preference.whisky),
  );

  return {
    subject,
    others,
    preferences,
    requests: selectRequests(clauses, others, preferences),
    questionText: clauses.map(({ text }) => text).join(", "),
  };
}
