import type { Question } from "./reading";

/** Records a question and returns the option value to read with. */
export type AskQuestion = (
  subjectId: string,
  question: Pick<Question, "kind" | "prompt" | "example" | "options">,
) => string | undefined;

export function createQuestionList(
  sheetName: string | null,
  answers: Readonly<Record<string, string>> = {},
): { questions: readonly Question[]; askQuestion: AskQuestion } {
  const questions: Question[] = [];
  return {
    questions,
    askQuestion(subjectId, question) {
      const id = `${question.kind}:${subjectId}`;
      const chosen = question.options.find(
        ({ value }) => value === answers[id],
      );
      questions.push({
        id,
        sheetName,
        ...question,
        answer: chosen?.value ?? null,
      });
      return (chosen ?? question.options[0])?.value;
    },
  };
}

/** The non-empty cells of one column, from which its format is judged. */
export interface ColumnValues {
  id: string;
  heading: string;
  texts: readonly string[];
}
