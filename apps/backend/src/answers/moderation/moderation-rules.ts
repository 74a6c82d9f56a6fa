import { z } from "zod";
import { createPhrasesSchema } from "../word-pattern";
import rules from "./rules.json";
import terms from "./terms.json";

const phrasesSchema = createPhrasesSchema(terms);

const ruleSchema = z.strictObject({
  name: z.string().min(1),
  /** Any one of these triggers the rule. */
  phrases: phrasesSchema,
  /** Pairs of lists that are harmless apart, and trigger the rule together. */
  signals: z.array(z.tuple([phrasesSchema, phrasesSchema])).default([]),
  /** Words of the rule's subject, which trigger it only as a safe default. */
  mentions: phrasesSchema.optional(),
  reply: z.string().min(1),
});

/** In order of urgency. */
export const MODERATION_RULES = z.array(ruleSchema).parse(rules);

/** Harmless uses of the words that the rules look for. */
export const INNOCENT_PATTERN = new RegExp(
  phrasesSchema.parse(terms.innocent),
  "g",
);
export const PERMISSION_PATTERN = phrasesSchema.parse(terms.permission);
export const DRINK_REFERENCE_PATTERN = phrasesSchema.parse(
  terms.drinkReference,
);
export const RISK_PATTERN = phrasesSchema.parse(terms.risk);
