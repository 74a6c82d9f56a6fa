import type { LocalDate } from "./local-date";
import { parseSmallNumber } from "./quantity-parsers";
import { err } from "./result";
import { validateTastingDraft, type TastingDraft } from "./tasting";
import type { ValidationResult } from "./validation";

/** A tasting as the form holds it: every field is raw text. */
export type TastingFormValues = Record<keyof TastingDraft, string>;

export function createBlankTastingValues(today: LocalDate): TastingFormValues {
  return {
    tastedOn: today,
    nose: "",
    palate: "",
    finish: "",
    rating: "",
    serving: "",
    notes: "",
  };
}

export function toTastingFormValues(draft: TastingDraft): TastingFormValues {
  return {
    ...draft,
    rating: String(draft.rating),
    serving: draft.serving ?? "",
  };
}

export function parseTastingForm(
  values: TastingFormValues,
  today: LocalDate,
  storedDate?: LocalDate,
): ValidationResult<TastingDraft> {
  const rating = parseSmallNumber(values.rating);
  const draft = {
    tastedOn: values.tastedOn,
    nose: values.nose.trim(),
    palate: values.palate.trim(),
    finish: values.finish.trim(),
    rating: rating ?? NaN,
    serving: values.serving.trim() || null,
    notes: values.notes.trim(),
  };
  const validated = validateTastingDraft(draft, today, storedDate);
  if (!validated.ok && rating === null)
    return err({ ...validated.error, rating: "Give a rating from 0 to 100" });
  return validated;
}
