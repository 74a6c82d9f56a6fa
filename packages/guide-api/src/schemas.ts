import * as z from "zod/mini";

export const ASK_PATH = "/guide/ask";
export const FREE_QUESTIONS_PER_MONTH = 5;
export const WHISKY_NAME_MAX_LENGTH = 80;
export const QUESTION_MAX_LENGTH = 300;
const QUESTION_MIN_LENGTH = 5;
const ANSWER_MAX_LENGTH = 10_000;

const QUESTION_MESSAGE = `Ask a question of ${QUESTION_MIN_LENGTH} to ${QUESTION_MAX_LENGTH} characters`;
const WHISKY_NAME_MESSAGE = "Enter the name of a whisky";

/** The two fields that the user types. */
export const askInputSchema = z.object({
  whiskyName: z
    .string(WHISKY_NAME_MESSAGE)
    .check(
      z.trim(),
      z.minLength(1, WHISKY_NAME_MESSAGE),
      z.maxLength(
        WHISKY_NAME_MAX_LENGTH,
        `Whisky name must be ${WHISKY_NAME_MAX_LENGTH} characters or fewer`,
      ),
    ),
  question: z
    .string(QUESTION_MESSAGE)
    .check(
      z.trim(),
      z.minLength(QUESTION_MIN_LENGTH, QUESTION_MESSAGE),
      z.maxLength(QUESTION_MAX_LENGTH, QUESTION_MESSAGE),
    ),
});

export const askRequestSchema = z.strictObject({
  ...askInputSchema.shape,
  installId: z.uuid("installId must be a UUID"),
  pro: z.boolean("pro must be a boolean"),
});

export const askResponseSchema = z.object({
  answer: z.string().check(z.minLength(1), z.maxLength(ANSWER_MAX_LENGTH)),
});

export const quotaResponseSchema = z.object({ code: z.literal("quota") });

export type AskInput = z.infer<typeof askInputSchema>;
export type AskRequest = z.infer<typeof askRequestSchema>;
