import {
  createProfile,
  FLAVOUR_FAMILIES,
  MAX_FLAVOUR_SCORE,
} from "@valinch/catalogue/flavour-families";
import { z } from "zod";
import { COUNTRIES, STYLES } from "./styles";

const textSchema = z.string().min(1);
const styleSchema = z.enum(STYLES);

/** Scores in the order of FLAVOUR_FAMILIES. */
const profileSchema = z
  .array(z.int().min(0).max(MAX_FLAVOUR_SCORE))
  .length(FLAVOUR_FAMILIES.length)
  .transform((scores) => createProfile((_, index) => scores[index] ?? 0));

const sharedFields = {
  aliases: z.array(textSchema).default([]),
  style: styleSchema.optional(),
  priceTier: z.literal([1, 2, 3, 4, 5]),
  availability: z.enum(["wide", "specialist", "scarce"]),
};

const bottlingSchema = z.strictObject({
  ...sharedFields,
  /** Follows the brand's name; empty when the brand's name is the whole name. */
  name: z.string(),
  /** Other words that a label or a drinker may add to the name. */
  keywords: z.string().default(""),
  catalogueId: textSchema.optional(),
  /** Null means no age statement; absent means not known. */
  ageYears: z.int().min(3).max(50).nullish(),
  /** One value for each strength at which it is sold. */
  abvs: z.array(z.number().min(40).max(70)).default([]),
  isCaskStrength: z.boolean().default(false),
  cask: textSchema.optional(),
  place: textSchema.optional(),
  profile: profileSchema.optional(),
  notes: textSchema.optional(),
});

const brandSchema = z.strictObject({
  ...sharedFields,
  name: textSchema,
  /** Completes "It is made ...". */
  place: textSchema,
  profile: profileSchema,
  /** Completes "Expect ...". */
  notes: textSchema,
  history: textSchema.optional(),
  /** Completes "The barley is usually peated to ... ppm". */
  peatPpm: textSchema.optional(),
  pronunciation: textSchema.optional(),
  /** The first is assumed when a name gives no bottling. */
  bottlings: z.array(bottlingSchema).default([]),
});

export const brandGroupSchema = z.strictObject({
  country: z.enum(COUNTRIES),
  region: textSchema.optional(),
  style: styleSchema,
  brands: z.array(brandSchema),
});

export type BottlingRecord = z.infer<typeof bottlingSchema>;
export type BrandRecord = z.infer<typeof brandSchema>;
export type BrandGroup = z.infer<typeof brandGroupSchema>;
