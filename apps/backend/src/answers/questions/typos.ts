import { z } from "zod";
import { createPhoneticKey, isCloseSpelling } from "../names/spelling";
import spellings from "./spellings.json";

const MIN_TYPO_LENGTH = 5;

const wordsSchema = z.array(z.string().regex(/^[a-z]+$/));
const { keywords, lookAlikes, shorthand } = z
  .strictObject({
    keywords: wordsSchema,
    /** Real words that are one or two edits from a keyword. */
    lookAlikes: wordsSchema,
    shorthand: z.record(z.string(), wordsSchema),
  })
  .parse(spellings);

const KEYWORDS_BY_SOUND = new Map(
  keywords.map((keyword) => [createPhoneticKey(keyword), keyword]),
);
const CORRECT_WORDS = new Set([...keywords, ...lookAlikes]);
const SHORTHAND = new Map(
  Object.entries(shorthand).flatMap(([word, variants]) =>
    variants.map((variant) => [variant, word] as const),
  ),
);

/** Corrects only the words on which understanding a question depends. */
export function correctTypo(token: string): string {
  const expansion = SHORTHAND.get(token);
  if (expansion || token.length < MIN_TYPO_LENGTH || CORRECT_WORDS.has(token))
    return expansion ?? token;
  return (
    KEYWORDS_BY_SOUND.get(createPhoneticKey(token)) ??
    keywords.find((keyword) => isCloseSpelling(token, keyword)) ??
    token
  );
}
