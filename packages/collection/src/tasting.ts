import * as z from "zod/mini";
import { MAX_RATING, TASTING_TEXT_MAX_LENGTH } from "./field-limits";
import {
  createDateSchema,
  createIntegerRangeSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from "./field-schemas";
import type { LocalDate } from "./local-date";
import { validateFields, type ValidationResult } from "./validation";

export const tastingDraftSchema = z.object({
  tastedOn: createDateSchema("Date"),
  nose: createTextSchema("Nose", TASTING_TEXT_MAX_LENGTH),
  palate: createTextSchema("Palate", TASTING_TEXT_MAX_LENGTH),
  finish: createTextSchema("Finish", TASTING_TEXT_MAX_LENGTH),
  rating: createIntegerRangeSchema("Rating", 0, MAX_RATING),
  serving: z.nullable(createTextSchema("Serving", TASTING_TEXT_MAX_LENGTH)),
  notes: createTextSchema("Notes", TASTING_TEXT_MAX_LENGTH),
});

export const tastingSchema = z.object({
  id: idSchema,
  shelfEntryId: idSchema,
  ...tastingDraftSchema.shape,
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});

export type TastingDraft = Readonly<z.infer<typeof tastingDraftSchema>>;
export type Tasting = Readonly<z.infer<typeof tastingSchema>>;

/** `storedDate` stays valid after `today`: travelling west moves the device's date back. */
export function validateTastingDraft(
  draft: TastingDraft,
  today: LocalDate,
  storedDate?: LocalDate,
): ValidationResult<TastingDraft> {
  const isInFuture = draft.tastedOn > today && draft.tastedOn !== storedDate;
  return validateFields(
    tastingDraftSchema,
    draft,
    isInFuture ? { tastedOn: "The tasting date cannot be in the future" } : {},
  );
}
