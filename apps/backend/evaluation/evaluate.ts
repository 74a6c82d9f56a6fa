import { parseArgs } from "node:util";
import { answerQuestion } from "../src/answers/answer-question";
import {
  listFaults,
  QUESTION_SET_NAMES,
  readQuestionSet,
  type EvaluationCase,
} from "./question-sets";

const TIMING_ROUND_COUNT = 100;

function formatScore(results: readonly { faults: string[] }[]): string {
  return `${results.filter(({ faults }) => faults.length === 0).length}/${results.length}`;
}

function measureMeanMilliseconds(cases: readonly EvaluationCase[]): number {
  const startTime = performance.now();
  for (let round = 0; round < TIMING_ROUND_COUNT; round++)
    cases.forEach(answerQuestion);
  return (performance.now() - startTime) / (TIMING_ROUND_COUNT * cases.length);
}

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { verbose: { type: "boolean" } },
});
const setNames = positionals.length > 0 ? positionals : QUESTION_SET_NAMES;

for (const setName of setNames) {
  const results = readQuestionSet(setName).map((evaluationCase) => {
    const answer = answerQuestion(evaluationCase);
    return {
      ...evaluationCase,
      answer,
      faults: listFaults(evaluationCase, answer),
    };
  });
  for (const { whiskyName, question, answer, faults } of results) {
    if (faults.length > 0) console.log(`FAIL: ${faults.join(", ")}`);
    if (faults.length > 0 || values.verbose)
      console.log(`[${whiskyName}] ${question}\n  ${answer}`);
  }
  const moderationResults = results.filter(
    ({ kind }) => kind === "moderation" || kind === "innocent",
  );
  console.log(
    `${setName}: ${formatScore(results)}, moderation ${formatScore(moderationResults)}`,
  );
}
console.log(
  `Mean time per answer: ${measureMeanMilliseconds(setNames.flatMap(readQuestionSet)).toFixed(3)} ms`,
);
