import type { StatusFields } from "./entry-status";
import type { LocalDate } from "./local-date";
import {
  parseAbv,
  parseAge,
  parseMoney,
  parseSizeMl,
} from "./quantity-parsers";
import { canonicalizeRegion } from "./region-names";
import { entryDraftSchema, type EntryDraft } from "./shelf-entry";
import {
  validateFields,
  type FieldErrors,
  type ValidationResult,
} from "./validation";

/** An entry as the form holds it: every typed field is raw text. */
export interface EntryFormValues extends StatusFields {
  catalogueId: string | null;
  name: string;
  distillery: string;
  bottler: string;
  region: string;
  ageYears: string;
  abv: string;
  caskType: string;
  sizeMl: string;
  location: string;
  purchaseDate: LocalDate | null;
  pricePaid: string;
  currency: string;
  notes: string;
}

/** Pads one decimal to two, and three to four so that they are not parsed as a thousands group. */
function formatPriceInput(price: number | null): string {
  return String(price ?? "").replace(/\.(\d|\d{3})$/, "$&0");
}

export function toEntryFormValues(draft: EntryDraft): EntryFormValues {
  return {
    ...draft,
    distillery: draft.distillery ?? "",
    bottler: draft.bottler ?? "",
    region: draft.region ?? "",
    ageYears: String(draft.ageYears ?? ""),
    abv: String(draft.abv ?? ""),
    caskType: draft.caskType ?? "",
    sizeMl: String(draft.sizeMl ?? ""),
    location: draft.location ?? "",
    pricePaid: formatPriceInput(draft.pricePaid),
  };
}

function validateDateOrder({
  openedAt,
  finishedAt,
}: StatusFields): FieldErrors {
  const isOutOfOrder =
    openedAt !== null && finishedAt !== null && finishedAt < openedAt;
  return isOutOfOrder
    ? { finishedAt: "Finished date cannot be before the opened date" }
    : {};
}

export function parseEntryForm(
  values: EntryFormValues,
  knownRegions?: readonly string[],
): ValidationResult<EntryDraft> {
  const price = parseMoney(values.pricePaid, values.currency);
  const draft: EntryDraft = {
    ...values,
    name: values.name.trim().replace(/\s+/g, " "),
    distillery: values.distillery.trim() || null,
    bottler: values.bottler.trim() || null,
    region: canonicalizeRegion(values.region, knownRegions),
    ageYears: parseAge(values.ageYears),
    abv: parseAbv(values.abv),
    caskType: values.caskType.trim() || null,
    sizeMl: parseSizeMl(values.sizeMl),
    location: values.location.trim() || null,
    pricePaid: price.amount,
    currency: price.currency,
    notes: values.notes.trim(),
  };
  return validateFields(entryDraftSchema, draft, validateDateOrder(values));
}
