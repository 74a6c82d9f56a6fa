import { INITIAL_STATUS_FIELDS } from "./entry-status";
import type { EntryDraft } from "./shelf-entry";

type CatalogueFacts = Pick<
  EntryDraft,
  "name" | "distillery" | "region" | "ageYears" | "abv" | "caskType"
>;

/** Used when neither the settings nor the device give a currency. */
export const FALLBACK_CURRENCY = "USD";

export function createBlankDraft(currency: string): EntryDraft {
  return {
    catalogueId: null,
    name: "",
    distillery: null,
    bottler: null,
    region: null,
    ageYears: null,
    abv: null,
    caskType: null,
    sizeMl: null,
    location: null,
    purchaseDate: null,
    pricePaid: null,
    currency,
    notes: "",
    ...INITIAL_STATUS_FIELDS,
  };
}

function pickCatalogueFacts({
  name,
  distillery,
  region,
  ageYears,
  abv,
  caskType,
}: CatalogueFacts): CatalogueFacts {
  return { name, distillery, region, ageYears, abv, caskType };
}

export function createDraftFromCatalogue(
  bottle: CatalogueFacts & { id: string },
  currency: string,
): EntryDraft {
  return {
    ...createBlankDraft(currency),
    ...pickCatalogueFacts(bottle),
    catalogueId: bottle.id,
  };
}

/** Copies what describes the bottling, and nothing that describes the one purchased bottle. */
export function createDraftFromEntry(entry: EntryDraft): EntryDraft {
  const { catalogueId, bottler, sizeMl } = entry;
  return {
    ...createBlankDraft(entry.currency),
    ...pickCatalogueFacts(entry),
    catalogueId,
    bottler,
    sizeMl,
  };
}
