import { err, ok, type Result } from "@valinch/collection/result";
import { strFromU8, unzipSync, zipSync, type UnzipFileInfo } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { createRefusal, type Refusal, type RefusalCode } from "./refusals";
import {
  createSheet,
  isFilledCell,
  MAX_PARSED_ROW_COUNT,
  type Cell,
  type Sheet,
} from "./table";

const MAX_XML_BYTES = 150 * 1024 * 1024;

function isXmlPart({ name }: UnzipFileInfo): boolean {
  return /^xl\/(?!pivot|drawings|calcChain).*\.(xml|rels)$/.test(name);
}

/** Reads only the archive's directory. */
function findArchiveRefusal(bytes: Uint8Array): RefusalCode | null {
  const names = new Set<string>();
  let xmlByteCount = 0;
  unzipSync(bytes, {
    filter(part) {
      names.add(part.name);
      if (isXmlPart(part)) xmlByteCount += part.originalSize;
      return false;
    },
  });
  if (names.has("content.xml")) return "ods";
  if (names.has("Index/Document.iwa")) return "numbers";
  if (!names.has("xl/workbook.xml")) return "not-spreadsheet";
  return xmlByteCount > MAX_XML_BYTES ? "too-many-cells" : null;
}

/** Counts the rows that hold a value, many times faster than parsing them. */
function exceedsRowLimit(part: Uint8Array): boolean {
  const rows = strFromU8(part).split("</row>");
  return (
    rows.length > MAX_PARSED_ROW_COUNT &&
    rows.filter((row) => /<v>[^<]|<is>/.test(row)).length > MAX_PARSED_ROW_COUNT
  );
}

function toCell(value: unknown): Cell {
  // The library returns a cell's calendar date in UTC.
  if (value instanceof Date)
    return Number.isNaN(value.getTime())
      ? "#VALUE!"
      : value.toISOString().replace("T00:00:00.000Z", "");
  // Excel shows 15 significant digits; the rest is binary rounding error.
  if (typeof value === "number") return Number(value.toPrecision(15));
  return String(value ?? "");
}

function toSheet(name: string, values: readonly unknown[][]): Sheet {
  const rows = values
    .map((row, index) => ({ rowNumber: index + 1, cells: row.map(toCell) }))
    .filter(({ cells }) => cells.some(isFilledCell));
  return createSheet(name, rows);
}

export async function readXlsxSheets(
  bytes: Uint8Array,
): Promise<Result<Sheet[], Refusal>> {
  try {
    const refusalCode = findArchiveRefusal(bytes);
    if (refusalCode) return err(createRefusal(refusalCode));

    const parts = unzipSync(bytes, { filter: isXmlPart });
    if (Object.values(parts).some(exceedsRowLimit))
      return err(createRefusal("too-many-rows"));

    // readXlsxFile inflates parts over 512 KB in a Worker, which Hermes lacks.
    // An uncompressed archive leaves it nothing to inflate.
    const sheets = await readXlsxFile(zipSync(parts, { level: 0 }));
    return ok(sheets.map(({ sheet, data }) => toSheet(sheet, data)));
  } catch {
    return err(createRefusal("damaged"));
  }
}
