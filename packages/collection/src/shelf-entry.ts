import * as z from "zod/mini";
import { ENTRY_STATUSES } from "./entry-status";
import {
  ENTRY_NOTES_MAX_LENGTH,
  FULL_FILL_LEVEL,
  NAME_MAX_LENGTH,
  SHORT_TEXT_MAX_LENGTH,
} from "./field-limits";
import {
  createDateSchema,
  createIntegerRangeSchema,
  createRangeSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./field-schemas";

function createOptionalTextSchema(label: string) {
  return z.nullable(createTextSchema(label, SHORT_TEXT_MAX_LENGTH));
}

export const entryDraftSchema = z.object({
  catalogueId: z.nullable(idSchema),
  name: createTextSchema("Name", NAME_MAX_LENGTH).check(
    z.regex(/\S/, "Name is required"),
  ),
  distillery: createOptionalTextSchema("Distillery"),
  bottler: createOptionalTextSchema("Bottler"),
  region: createOptionalTextSchema("Region"),
  ageYears: z.nullable(createIntegerRangeSchema("Age", 0, 80)),
  abv: z.nullable(createRangeSchema("ABV", 20, 80)),
  caskType: createOptionalTextSchema("Cask or type"),
  sizeMl: z.nullable(createIntegerRangeSchema("Size in ml", 1, 20_000)),
  location: createOptionalTextSchema("Location"),
  status: z.enum(ENTRY_STATUSES),
  purchaseDate: z.nullable(createDateSchema("Purchase date")),
  pricePaid: z.nullable(
    z
      .number("Price must be a number")
      .check(
        z.minimum(0, "Price must be 0 or more"),
        z.lt(1e12, "Price must have 12 digits or fewer"),
      ),
  ),
  currency: z
    .string()
    .check(z.regex(/^[A-Z]{3}$/, "Currency must be a three-letter code")),
  fillLevel: z.nullable(
    createIntegerRangeSchema("Fill level", 0, FULL_FILL_LEVEL),
  ),
  openedAt: z.nullable(createDateSchema("Opened date")),
  finishedAt: z.nullable(createDateSchema("Finished date")),
  notes: createTextSchema("Notes", ENTRY_NOTES_MAX_LENGTH),
});

export const shelfEntrySchema = z.object({
  id: idSchema,
  ...entryDraftSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type EntryDraft = Readonly<z.infer<typeof entryDraftSchema>>;
export type ShelfEntry = Readonly<z.infer<typeof shelfEntrySchema>>;
