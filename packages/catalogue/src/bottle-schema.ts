import * as z from "zod/mini";
import { FLAVOUR_FAMILIES, MAX_FLAVOUR_SCORE } from "./flavour-families";
import { REGIONS } from "./regions";

const textSchema = z.string().check(z.minLength(1));

export const flavourProfileSchema = z.record(
  z.enum(FLAVOUR_FAMILIES),
  z.number().check(z.minimum(0), z.maximum(MAX_FLAVOUR_SCORE)),
);

export const catalogueBottleSchema = z.strictObject({
  id: textSchema,
  name: textSchema,
  shortName: textSchema,
  distillery: textSchema,
  region: z.enum(REGIONS),
  ageYears: z.nullable(z.int().check(z.positive())),
  abv: z.number().check(z.minimum(40), z.maximum(80)),
  abvNote: z.nullable(textSchema),
  caskType: textSchema,
  nose: textSchema,
  palate: textSchema,
  finish: textSchema,
  foodPairing: textSchema,
  history: textSchema,
  commonMistakes: textSchema,
  profile: flavourProfileSchema,
});

export type CatalogueBottle = Readonly<z.infer<typeof catalogueBottleSchema>>;
