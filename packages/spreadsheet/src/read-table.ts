import { err, ok, type Result } from "@valinch/collection/result";
import { readCsvSheets } from "./csv-sheets";
import { detectFileKind, findSizeRefusal } from "./file-kind";
import { createRefusal, MAX_ROW_COUNT, type Refusal } from "./refusals";
import { countDataRows, type Sheet, type Table } from "./table";

const MAX_COLUMN_COUNT = 1000;

/** Any text parses as CSV, so text without a known heading needs the extension to count as a sheet. */
function isProse(sheet: Sheet, fileName: string): boolean {
  return (
    sheet.name === null &&
    sheet.headerIndex < 0 &&
    !/\.(csv|tsv|tab)$/i.test(fileName)
  );
}

async function readSheets(
  bytes: Uint8Array,
): Promise<Result<Sheet[], Refusal>> {
  const kind = detectFileKind(bytes);
  if (kind === "text") return readCsvSheets(bytes);
  if (kind !== "zip") return err(createRefusal(kind));
  const { readXlsxSheets } = await import("./xlsx-sheets");
  return readXlsxSheets(bytes);
}

export async function readTable(
  bytes: Uint8Array,
  fileName: string,
): Promise<Result<Table, Refusal>> {
  const sizeRefusal = findSizeRefusal(bytes.length);
  if (sizeRefusal) return err(sizeRefusal);
  const result = await readSheets(bytes);
  if (!result.ok) return result;

  const sheets = result.value.filter((sheet) => countDataRows(sheet) > 0);
  const rowCount = sheets.reduce((sum, sheet) => sum + countDataRows(sheet), 0);
  if (rowCount === 0) return err(createRefusal("empty"));
  if (sheets.some((sheet) => isProse(sheet, fileName)))
    return err(createRefusal("not-spreadsheet"));
  if (rowCount > MAX_ROW_COUNT) return err(createRefusal("too-many-rows"));
  if (sheets.some((sheet) => sheet.columnCount > MAX_COLUMN_COUNT))
    return err(createRefusal("too-many-cells"));
  return ok({ sheets });
}
