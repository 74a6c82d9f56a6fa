import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { FIELD_LABELS } from "./fields";
import type { Problem, ReadEntry, ReadTasting } from "./reading";
import { areCompatible, getTastingKey } from "./record-keys";

/** Status and fill level are absent, because the shelf is expected to move on from the file. */
const COMPARED_FIELDS = [
  "distillery",
  "bottler",
  "region",
  "ageYears",
  "abv",
  "caskType",
  "sizeMl",
  "location",
  "purchaseDate",
  "pricePaid",
  "openedAt",
  "finishedAt",
] as const;

/** An import never edits a stored record, so what only the file says about it is reported. */
export function listEntryProblems(
  { sheetName, rowNumber, statedDraft: draft }: ReadEntry,
  stored: ShelfEntry | undefined,
): Problem[] {
  if (!stored) return [];
  const labels: string[] = COMPARED_FIELDS.filter(
    (field) =>
      draft[field] !== null &&
      (stored[field] === null || !areCompatible(draft, stored, [field])),
  ).map((field) => FIELD_LABELS[field]);
  if (draft.notes.split("\n").some((line) => !stored.notes.includes(line)))
    labels.push(FIELD_LABELS.notes);
  if (labels.length === 0) return [];
  return [
    {
      sheetName,
      rowNumber,
      cause: `${stored.name} is already on your shelf, and the file differs in: ${labels.join(", ")}.`,
      outcome: "The bottle on your shelf stays as it is.",
      isLeftOut: true,
    },
  ];
}

export function listTastingProblems(
  { sheetName, rowNumber, entryName, draft }: ReadTasting,
  stored: Tasting | undefined,
): Problem[] {
  if (!stored || getTastingKey(stored) === getTastingKey(draft)) return [];
  return [
    {
      sheetName,
      rowNumber,
      cause: `This tasting of ${entryName} is already in your diary, and the file’s version differs.`,
      outcome: "The tasting in your diary stays as it is.",
      isLeftOut: true,
    },
  ];
}
