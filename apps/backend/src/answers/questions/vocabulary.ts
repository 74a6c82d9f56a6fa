import { z } from "zod";
import {
  CATEGORIES,
  COCKTAILS,
  FOODS,
  GENERAL_NOTES,
  GLOSSARY,
} from "../knowledge/advice-tables";
import { createPhrasesSchema } from "../word-pattern";
import terms from "./terms.json";
import topicHints from "./topic-hints.json";
import topics from "./topics.json";

const topicSchema = z.enum([
  "age",
  "alcoholFree",
  "availability",
  "beginner",
  "body",
  "cask",
  "cocktail",
  "comparison",
  "cooking",
  "definition",
  "everyday",
  "finish",
  "flavour",
  "food",
  "generalNote",
  "gift",
  "history",
  "mistakes",
  "nose",
  "occasion",
  "origin",
  "palate",
  "peatLevel",
  "preference",
  "price",
  "pronunciation",
  "serving",
  "smoothness",
  "strength",
  "style",
  "substitute",
  "taste",
]);

export type Topic = z.infer<typeof topicSchema>;

function listSources(items: readonly { pattern: RegExp }[]): string[] {
  return items.map(({ pattern }) => pattern.source);
}

const phrasesSchema = createPhrasesSchema({
  ...terms,
  category: listSources(CATEGORIES),
  cocktail: listSources(COCKTAILS),
  food: listSources(FOODS),
  generalNote: listSources(GENERAL_NOTES),
  glossaryTerm: listSources(GLOSSARY),
});

export const TERMS = z
  .record(z.enum(Object.keys(terms) as (keyof typeof terms)[]), phrasesSchema)
  .parse(terms);

/** In order of precedence. The rule without phrases matches the catalogue's flavour words. */
export const TOPIC_RULES = z
  .array(
    z.strictObject({ topic: topicSchema, phrases: phrasesSchema.optional() }),
  )
  .parse(topics);

/** Words that only suggest a topic. Earlier topics win ties. */
export const TOPIC_HINTS = z
  .array(
    z.strictObject({
      topic: topicSchema,
      phrases: phrasesSchema.transform((pattern) => new RegExp(pattern, "g")),
    }),
  )
  .parse(topicHints);
