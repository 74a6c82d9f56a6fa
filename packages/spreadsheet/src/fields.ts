/** What a user can assign a column to, in the order of the picker. */
const ASSIGNABLE_FIELD_LABELS = {
  name: "Name",
  brand: "Brand (start of the name)",
  expression: "Expression (end of the name)",
  distillery: "Distillery",
  bottler: "Bottler",
  region: "Region",
  ageYears: "Age",
  abv: "ABV",
  proof: "Proof",
  strengthUnit: "Strength unit",
  caskType: "Cask or type",
  sizeMl: "Size",
  quantity: "Number of bottles",
  status: "Status",
  location: "Location",
  purchaseDate: "Purchase date",
  pricePaid: "Price paid",
  currency: "Currency",
  fillLevel: "Fill level",
  remainingMl: "Amount left (ml)",
  openedAt: "Opened on",
  finishedAt: "Finished on",
  addedOn: "Added on",
  notes: "Bottle notes",
  tastedOn: "Tasting date",
  rating: "Rating",
  nose: "Nose",
  palate: "Palate",
  finish: "Finish",
  serving: "Serving",
  tastingNotes: "Tasting notes",
  extra: "Add to the notes",
  ignored: "Leave out",
} as const;

export const FIELD_LABELS = {
  ...ASSIGNABLE_FIELD_LABELS,
  catalogueId: "Valinch guide ID",
  entryId: "Valinch bottle ID",
  entryCreatedAt: "Valinch bottle created",
  entryUpdatedAt: "Valinch bottle updated",
  tastingId: "Valinch tasting ID",
  tastingCreatedAt: "Valinch tasting created",
  tastingUpdatedAt: "Valinch tasting updated",
} as const;

export type Field = keyof typeof FIELD_LABELS;

export function listAssignableFields(): { field: Field; label: string }[] {
  return Object.entries(ASSIGNABLE_FIELD_LABELS).map(([field, label]) => ({
    field: field as Field,
    label,
  }));
}

/** Every other field belongs to at most one column of a sheet. */
export function isRepeatableField(field: Field): boolean {
  return field === "extra" || field === "ignored";
}

/** Fields that describe one purchased bottle, not the bottling. */
const OWNERSHIP_FIELDS: readonly Field[] = [
  "status",
  "quantity",
  "purchaseDate",
  "pricePaid",
  "fillLevel",
  "remainingMl",
  "openedAt",
  "finishedAt",
];

export function isTastingLog(fields: readonly Field[]): boolean {
  return (
    fields.includes("tastedOn") &&
    !OWNERSHIP_FIELDS.some((field) => fields.includes(field))
  );
}
