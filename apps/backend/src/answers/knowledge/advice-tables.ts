import { FLAVOUR_FAMILIES } from "@valinch/catalogue/flavour-families";
import { z } from "zod";
import { compileWordPattern } from "../word-pattern";
import categories from "./advice/categories.json";
import characters from "./advice/characters.json";
import cocktails from "./advice/cocktails.json";
import families from "./advice/families.json";
import foods from "./advice/foods.json";
import generalNotes from "./advice/general-notes.json";
import glossary from "./advice/glossary.json";
import nameCues from "./advice/name-cues.json";
import otherDrinks from "./advice/other-drinks.json";
import whiskyTypes from "./advice/whisky-types.json";
import { COUNTRIES, STYLES } from "./styles";
import { CHARACTERS, type Whisky } from "./whisky";

const textSchema = z.string().min(1);
const patternSchema = textSchema.transform(compileWordPattern);
const familySchema = z.enum(FLAVOUR_FAMILIES);
const noteSchema = z.strictObject({ pattern: patternSchema, text: textSchema });

const pairingSchema = z.strictObject({
  pattern: patternSchema,
  label: textSchema,
  suits: z.array(z.enum(CHARACTERS)),
  tip: textSchema,
  /** The kinds to name when a question asks which, by character. */
  picks: z.record(z.enum(CHARACTERS), textSchema).optional(),
});

const nameCueSchema = z.strictObject({
  pattern: patternSchema,
  /** Completes "Its name suggests ...". */
  suggestion: textSchema,
  examples: z.array(textSchema).default([]),
  family: familySchema.optional(),
  style: z.enum(STYLES).optional(),
  isCaskStrength: z.boolean().default(false),
});

const categorySchema = z.strictObject({
  pattern: patternSchema,
  label: textSchema,
  country: z.enum(COUNTRIES).optional(),
  region: textSchema.optional(),
  styles: z.array(z.enum(STYLES)).optional(),
});

export type NameCue = z.infer<typeof nameCueSchema>;
/** A country, region or style that a question can name. */
export type Category = z.infer<typeof categorySchema>;

export const CATEGORIES = z.array(categorySchema).parse(categories);
export const COCKTAILS = z.array(pairingSchema).parse(cocktails);
export const FOODS = z.array(pairingSchema).parse(foods);
export const GENERAL_NOTES = z.array(noteSchema).parse(generalNotes);
export const GLOSSARY = z.array(noteSchema).parse(glossary);
export const NAME_CUES = z.array(nameCueSchema).parse(nameCues);
export const OTHER_DRINKS = z.array(noteSchema).parse(otherDrinks);

/** Replies for a name that is only a type of whisky, such as "bourbon". */
export const WHISKY_TYPES = z
  .array(
    z.strictObject({
      pattern: patternSchema,
      description: textSchema,
      substitute: textSchema,
    }),
  )
  .parse(whiskyTypes);

export const CHARACTER_ADVICE = z
  .record(
    z.enum(CHARACTERS),
    z.record(
      z.enum([
        "foods",
        "pairingTip",
        "cocktails",
        "ice",
        "cooking",
        "occasion",
        "alcoholFree",
      ]),
      textSchema,
    ),
  )
  .parse(characters);

export const FAMILY_WORDING = z
  .record(
    familySchema,
    z.record(
      z.enum(["adjective", "comparative", "noun", "source"]),
      textSchema,
    ),
  )
  .parse(families);

export function isInCategory(
  whisky: Whisky,
  { country, region, styles }: Category,
): boolean {
  if (styles) return styles.includes(whisky.style);
  return region ? whisky.region === region : whisky.country === country;
}

export function filterByPattern<Item extends { pattern: RegExp }>(
  items: readonly Item[],
  text: string,
): Item[] {
  return items.filter(({ pattern }) => pattern.test(text));
}
