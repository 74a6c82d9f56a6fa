import { cleanText, unescapeFormula } from "./cell-text";
import { findKnownExport, matchHeading } from "./headings";
import { MAX_ROW_COUNT } from "./refusals";

/** Only xlsx yields numbers, which have no decimal mark to judge. */
export type Cell = string | number;

export interface Row {
  /** One-based, counting empty rows, as a spreadsheet program shows it. */
  rowNumber: number;
  cells: readonly Cell[];
}

export interface Sheet {
  /** Null for CSV and TSV. */
  name: string | null;
  /** Non-empty rows only. */
  rows: readonly Row[];
  /** Index into `rows`, or -1 when no heading was recognised. */
  headerIndex: number;
  columnCount: number;
}

export interface Table {
  sheets: readonly Sheet[];
}

const CERTAIN_HEADING_COUNT = 3;
export const HEADER_SEARCH_ROW_COUNT = 30;
/** Past this many non-empty rows a sheet is over the limit wherever its header is. */
export const MAX_PARSED_ROW_COUNT = MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT;

export function isFilledCell(cell: Cell): boolean {
  return typeof cell === "number" || cell.trim() !== "";
}

export function countKnownHeadings(cells: readonly Cell[]): number {
  return new Set(
    cells.flatMap((cell) => matchHeading(String(cell))?.meaning ?? []),
  ).size;
}

function isValueCell(cell: Cell): boolean {
  return /\d/.test(String(cell)) && matchHeading(String(cell)) === null;
}

function findHeaderIndex(rows: readonly Row[]): number {
  let headerIndex = -1;
  let bestScore = 0;
  let widestCellCount = 0;
  rows.slice(0, HEADER_SEARCH_ROW_COUNT).forEach((row, index) => {
    const cells = row.cells.filter(isFilledCell);
    const score = countKnownHeadings(cells);
    // A row of data can hold a known word too, such as "Bourbon" or "Open".
    const valueCount = cells.filter(isValueCell).length;
    const standsOut =
      cells.length > widestCellCount || score > Math.max(1, cells.length / 2);
    const isPlausible =
      score >= CERTAIN_HEADING_COUNT || (standsOut && score > valueCount);
    if (isPlausible && score > bestScore) {
      headerIndex = index;
      bestScore = score;
    }
    widestCellCount = Math.max(widestCellCount, cells.length);
  });
  return headerIndex;
}

export function createSheet(name: string | null, rows: readonly Row[]): Sheet {
  const headerIndex = findHeaderIndex(rows);
  const headings = rows[headerIndex]?.cells.map(String) ?? [];
  const isOwnExport = findKnownExport(headings)?.source === "Valinch";

  function cleanCell(cell: Cell): Cell {
    if (typeof cell === "number") return cell;
    const text = unescapeFormula(cell.trim());
    return isOwnExport ? text : cleanText(text);
  }

  return {
    name,
    rows: rows.map(({ rowNumber, cells }) => ({
      rowNumber,
      cells: cells.map(cleanCell),
    })),
    headerIndex,
    columnCount: rows.reduce(
      (count, { cells }) =>
        Math.max(count, cells.findLastIndex(isFilledCell) + 1),
      0,
    ),
  };
}

export function countDataRows({ rows, headerIndex }: Sheet): number {
  return rows.length - headerIndex - 1;
}
