import type { CollectionRecords } from "@valinch/collection/collection-state";
import { ENTRY_STATUS_LABELS } from "@valinch/collection/entry-status";
import { findEntry } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import Papa from "papaparse";
import { FORMULA_START } from "./cell-text";
import { FIELD_LABELS, type Field } from "./fields";

type ExportRow = Partial<Record<Field, string | number | null>>;

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\ufeff";

const HEADING_UNITS: Partial<Record<Field, string>> = {
  abv: " (%)",
  sizeMl: " (ml)",
  fillLevel: " (%)",
  rating: " (out of 100)",
};

const BOTTLE_FIELDS: readonly Field[] = [
  "distillery",
  "bottler",
  "region",
  "ageYears",
  "abv",
  "caskType",
  "sizeMl",
  "status",
  "fillLevel",
  "location",
  "purchaseDate",
  "pricePaid",
  "currency",
  "openedAt",
  "finishedAt",
  "notes",
  "catalogueId",
  "entryId",
  "entryCreatedAt",
  "entryUpdatedAt",
];

const SHELF_FIELDS: readonly Field[] = ["name", ...BOTTLE_FIELDS];

const DIARY_FIELDS: readonly Field[] = [
  "tastedOn",
  "name",
  "rating",
  "nose",
  "palate",
  "finish",
  "serving",
  "tastingNotes",
  ...BOTTLE_FIELDS,
  "tastingId",
  "tastingCreatedAt",
  "tastingUpdatedAt",
];

function toEntryRow(entry: ShelfEntry): ExportRow {
  return {
    ...entry,
    status: ENTRY_STATUS_LABELS[entry.status],
    // A fourth decimal keeps 1.125 from being read as a thousands group.
    pricePaid: String(entry.pricePaid ?? "").replace(/\.\d{3}$/, "$&0"),
    entryId: entry.id,
    entryCreatedAt: entry.createdAt,
    entryUpdatedAt: entry.updatedAt,
  };
}

function toTastingRow({ notes, ...tasting }: Tasting): ExportRow {
  return {
    ...tasting,
    tastingNotes: notes,
    tastingId: tasting.id,
    tastingCreatedAt: tasting.createdAt,
    tastingUpdatedAt: tasting.updatedAt,
  };
}

function serializeRows(
  fields: readonly Field[],
  rows: readonly ExportRow[],
): string {
  const headings = fields.map(
    (field) => FIELD_LABELS[field] + (HEADING_UNITS[field] ?? ""),
  );
  const values = rows.map((row) => fields.map((field) => row[field]));
  const csv = Papa.unparse([headings, ...values], {
    escapeFormulae: FORMULA_START,
    // Keeps a cell whole in a program that also splits on these.
    quotes: (value) => typeof value === "string" && /[;\t]/.test(value),
  });
  return `${BYTE_ORDER_MARK}${csv}\r\n`;
}

/** Returns CSV text to be saved as UTF-8. */
export function exportShelfCsv({
  entries,
}: Pick<CollectionRecords, "entries">): string {
  return serializeRows(SHELF_FIELDS, entries.map(toEntryRow));
}

/** Each row carries its bottle, so the diary imports whole without the shelf. */
export function exportDiaryCsv({
  entries,
  tastings,
}: Pick<CollectionRecords, "entries" | "tastings">): string {
  const writtenEntryIds = new Set<string>();
  const rows = tastings.flatMap((tasting) => {
    const entry = findEntry(entries, tasting.shelfEntryId);
    if (!entry) return [];
    // Repeating long bottle notes on every row would multiply the file's size.
    const notes = writtenEntryIds.has(entry.id) ? "" : entry.notes;
    writtenEntryIds.add(entry.id);
    return { ...toEntryRow(entry), ...toTastingRow(tasting), notes };
  });
  return serializeRows(DIARY_FIELDS, rows);
}
