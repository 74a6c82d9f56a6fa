import { expect, test } from "vitest";
import { askInputSchema, askRequestSchema } from "../schemas";

const INPUT = { whiskyName: "Talisker 10", question: "How does it taste?" };
const REQUEST = { ...INPUT, installId: crypto.randomUUID(), pro: false };

test("trims both typed fields", () => {
  expect(
    askInputSchema.parse({
      whiskyName: " Talisker 10 ",
      question: "How does it taste?\n",
    }),
  ).toEqual(INPUT);
});

test.each([
  ["whiskyName", 1],
  ["whiskyName", 80],
  ["question", 5],
  ["question", 300],
])("accepts a padded %s of %i characters", (field, length) => {
  const input = { ...INPUT, [field]: ` ${"a".repeat(length)} ` };
  expect(askInputSchema.safeParse(input).success).toBe(true);
});

test.each([
  ["whiskyName", 0, "Enter the name of a whisky"],
  ["whiskyName", 81, "Whisky name must be 80 characters or fewer"],
  ["question", 4, "Ask a question of 5 to 300 characters"],
  ["question", 301, "Ask a question of 5 to 300 characters"],
])("rejects a padded %s of %i characters", (field, length, message) => {
  const input = { ...INPUT, [field]: ` ${"a".repeat(length)} ` };
  expect(askInputSchema.safeParse(input).error?.issues).toMatchObject([
    { path: [field], message },
  ]);
});

test("accepts a request of the four fields", () => {
  expect(askRequestSchema.parse(REQUEST)).toEqual(REQUEST);
});

test("rejects a request with a fifth field", () => {
  expect(askRequestSchema.safeParse({ ...REQUEST, notes: "" }).success).toBe(
    false,
  );
});
