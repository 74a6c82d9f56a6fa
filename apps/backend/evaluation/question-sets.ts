import { readFileSync } from "node:fs";
import { splitSentences } from "../src/answers/phrasing";

export const QUESTION_SET_NAMES = [
  "development",
  "held-out",
  "varied-styles-1",
  "varied-styles-2",
  "moderation",
  "blind-a",
  "blind-b",
  "blind-c",
];

export interface EvaluationCase {
  kind: string;
  whiskyName: string;
  question: string;
  /** The first must match the answer's first sentence, and the others any part of it. */
  expectedPatterns: RegExp[];
  forbiddenPattern: RegExp | null;
}

export function readQuestionSet(setName: string): EvaluationCase[] {
  const text = readFileSync(
    new URL(`questions/${setName}.tsv`, import.meta.url),
    "utf8",
  );
  const [, ...rows] = text.trimEnd().split("\n");
  return rows.map((row) => {
    const [
      kind = "",
      whiskyName = "",
      question = "",
      expected = "",
      forbidden,
    ] = row.split("\t");
    return {
      kind,
      whiskyName,
      question,
      expectedPatterns: expected
        .split(" && ")
        .map((source) => new RegExp(source, "i")),
      forbiddenPattern: forbidden ? new RegExp(forbidden, "i") : null,
    };
  });
}

/** Returns the reasons why `answer` fails the case; none means a pass. */
export function listFaults(
  { expectedPatterns, forbiddenPattern }: EvaluationCase,
  answer: string,
): string[] {
  const sentences = splitSentences(answer);
  const faults = expectedPatterns
    .filter(
      (pattern, index) =>
        !pattern.test(index === 0 ? (sentences[0] ?? "") : answer),
    )
    .map((pattern) => `lacks ${pattern}`);
  if (forbiddenPattern?.test(answer))
    faults.push(`contains ${forbiddenPattern}`);
  if (sentences.length < 2 || sentences.length > 5)
    faults.push(`has ${sentences.length} sentences`);
  return faults;
}
