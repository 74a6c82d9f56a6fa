import {
  applyOperation,
  buildState,
  PRO_SETTINGS,
  TODAY,
} from "@valinch/collection/test-builders";
import { readFileSync } from "node:fs";
import Papa from "papaparse";
import writeXlsxFile from "write-excel-file/node";
import { importReading } from "../import-operations";
import { interpretTable } from "../interpret-table";
import { readTable } from "../read-table";

export const CHOICES = { today: TODAY, defaultCurrency: "GBP" };

export function loadFixture(fileName) {
  return readFileSync(new URL(`fixtures/${fileName}`, import.meta.url));
}

/** `content` is text or bytes. */
export async function loadTable(content) {
  const table = await readTable(Buffer.from(content), "sheet.csv");
  if (!table.ok) throw new Error(table.error.message);
  return table.value;
}

export async function readSheet(content, choices = {}) {
  return interpretTable(await loadTable(content), { ...CHOICES, ...choices });
}

/** Reads one bottle for each of `cells`. `otherCells` are the same in every row. */
export function readColumn(heading, cells, choices = {}, otherCells = {}) {
  const rows = cells.map((cell, index) => ({
    Name: `Malt ${index + 1}`,
    [heading]: cell,
    ...otherCells,
  }));
  return readSheet(Papa.unparse(rows), choices);
}

export function getDrafts(records) {
  return records.map(({ draft }) => draft);
}

export function pluckField(records, field) {
  return records.map(({ draft }) => draft[field]);
}

export function buildProState(records = {}) {
  return buildState({ ...records, settings: PRO_SETTINGS });
}

/** Returns `{ state, value }`. */
export async function importSheet(content, state = buildProState()) {
  return applyOperation(importReading(await readSheet(content)), state);
}

export function buildXlsx(rowsBySheetName) {
  const sheets = Object.entries(rowsBySheetName).map(([sheet, data]) => ({
    sheet,
    data,
    dateFormat: "dd/mm/yyyy",
  }));
  return writeXlsxFile(sheets).toBuffer();
}

export function buildCsv(header, rowCount, buildRow) {
  const rows = Array.from({ length: rowCount }, (_, index) => buildRow(index));
  return [header, ...rows].join("\n");
}
