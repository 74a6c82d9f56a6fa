import { toExcerpt } from "./cell-text";
import type { ImportChoices } from "./choices";
import { assignFields } from "./column-fields";
import { FIELD_LABELS, type Field } from "./fields";
import type { KnownExport } from "./heading-aliases";
import { findKnownExport } from "./headings";
import type { AskQuestion } from "./questions";
import type { Column } from "./reading";
import { isFilledCell, type Row, type Sheet } from "./table";

export interface SheetLayout {
  columns: readonly Column[];
  dataRows: readonly Row[];
  titleLines: readonly string[];
  knownExport: KnownExport | undefined;
  hasNameHeading: boolean;
}

const NAME_FIELDS: readonly Field[] = [
  "name",
  "brand",
  "expression",
  "distillery",
];

export function describeRow(row: Row | undefined): string {
  return toExcerpt(row?.cells.filter(isFilledCell).join(", ") ?? "");
}

function getColumnLetters(index: number): string {
  const prefix = index < 26 ? "" : getColumnLetters(Math.floor(index / 26) - 1);
  return prefix + String.fromCharCode(65 + (index % 26));
}

function formatHeading({
  heading,
  index,
}: Pick<Column, "heading" | "index">): string {
  return heading.replace(/\s+/g, " ") || `Column ${getColumnLetters(index)}`;
}

function askForNameIndex(
  candidates: readonly Pick<Column, "heading" | "index" | "sample">[],
  sheetIndex: number,
  askQuestion: AskQuestion,
): number {
  return Number(
    askQuestion(String(sheetIndex), {
      kind: "name-column",
      prompt: "Which column holds the bottles’ names?",
      example: candidates[0]?.sample ?? "",
      options: candidates.map((column) => ({
        value: String(column.index),
        label: formatHeading(column),
        description: column.sample ?? "",
      })),
    }),
  );
}

function askForHeaderIndex(
  { rows, columnCount }: Sheet,
  sheetIndex: number,
  askQuestion: AskQuestion,
): number {
  const example = describeRow(rows[0]);
  const options = [
    { value: "bottle", label: "A bottle", description: "Import this row" },
    { value: "headings", label: "Headings", description: "Start below it" },
  ];
  const isLikelyHeader = columnCount > 1 && !/\d/.test(example);
  const answer = askQuestion(String(sheetIndex), {
    kind: "header-row",
    prompt: "What is in the first row?",
    example,
    options: isLikelyHeader ? options.reverse() : options,
  });
  return answer === "headings" ? 0 : -1;
}

export function createSheetLayout(
  sheet: Sheet,
  sheetIndex: number,
  choices: ImportChoices,
  askQuestion: AskQuestion,
): SheetLayout {
  const headerIndex =
    sheet.headerIndex >= 0
      ? sheet.headerIndex
      : askForHeaderIndex(sheet, sheetIndex, askQuestion);
  const dataRows = sheet.rows.slice(headerIndex + 1);
  const columns = Array.from({ length: sheet.columnCount }, (_, index) => {
    const sampleRow = dataRows.find(({ cells }) => (cells[index] ?? "") !== "");
    return {
      id: `${sheetIndex}:${index}`,
      sheetIndex,
      index,
      heading: String(sheet.rows[headerIndex]?.cells[index] ?? ""),
      sample: sampleRow ? toExcerpt(String(sampleRow.cells[index])) : null,
    };
  });

  const headings = columns.map(({ heading }) => heading);
  const overrides = Object.entries(choices.fields ?? {})
    .map(([id, field]) => ({
      index: columns.findIndex((column) => column.id === id),
      field,
    }))
    .filter(({ index }) => index >= 0);
  const fields = assignFields(headings, overrides);
  const hasNameHeading = NAME_FIELDS.some((field) => fields.includes(field));
  if (!hasNameHeading) {
    const candidates = columns.filter(
      ({ id, index, sample }) =>
        fields[index] === "extra" &&
        !choices.fields?.[id] &&
        /[^\d\s.,:/-]/.test(sample ?? ""),
    );
    if (candidates.length > 0)
      fields[askForNameIndex(candidates, sheetIndex, askQuestion)] = "name";
  }

  return {
    columns: columns
      .filter(({ heading, sample }) => heading !== "" || sample !== null)
      .map((column) => {
        const field = fields[column.index] ?? "extra";
        const heading = formatHeading(column);
        return { ...column, heading, field, fieldLabel: FIELD_LABELS[field] };
      }),
    dataRows,
    titleLines: sheet.rows.slice(0, Math.max(0, headerIndex)).map(describeRow),
    knownExport: findKnownExport(headings),
    hasNameHeading,
  };
}
