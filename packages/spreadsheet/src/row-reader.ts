import { timestampSchema, idSchema } from "@valinch/collection/field-schemas";
import { toExcerpt } from "./cell-text";
import { FIELD_LABELS, type Field } from "./fields";
import type { Problem, RecordIdentity, RowLocation } from "./reading";
import type { SheetContext } from "./sheet-context";
import type { Cell, Row } from "./table";

/** The part of a zod schema that validates one field. */
export interface FieldSchema<Value> {
  safeParse(
    input: unknown,
  ):
    | { success: true; data: Value }
    | { success: false; error: { issues: readonly { message: string }[] } };
}

/** Bounds the work of the number and date patterns. */
const MAX_VALUE_LENGTH = 60;
const PLACEHOLDER =
  /^([-–—?]+|n\/?a|n\.a\.|k\.\s?a\.|null|unknown|unbekannt)$/i;
const EXPONENT_NOTATION = /^\d(?:[.,]\d+)?e[+-]?\d\d?$/i;

const KEPT_IN_NOTES = "Kept in the bottle’s notes.";

/** Returns the text of a number, date or keyword cell, or "" when it only says that there is none. */
export function toValueText(cell: Cell): string {
  const text = String(cell);
  if (text.length > MAX_VALUE_LENGTH) return toExcerpt(text);
  if (PLACEHOLDER.test(text)) return "";
  return EXPONENT_NOTATION.test(text)
    ? String(Number(text.replace(",", ".")))
    : text;
}

/** Reads one row's cells by field, and collects its problems and the text bound for the entry's notes. */
export class RowReader {
  readonly location: RowLocation;
  readonly noteLines: string[] = [];
  readonly problems: Problem[] = [];

  constructor(
    readonly row: Row,
    readonly sheet: SheetContext,
  ) {
    this.location = { sheetName: sheet.name, rowNumber: row.rowNumber };
  }

  getCell(field: Field): Cell {
    const column = this.sheet.columnsByField.get(field);
    return column ? (this.row.cells[column.index] ?? "") : "";
  }

  getText(field: Field): string {
    return String(this.getCell(field));
  }

  /** Collapses line breaks and repeated spaces, except in an export, which must come back equal. */
  getSingleLine(field: Field): string {
    const text = this.getText(field);
    return this.sheet.isOwnExport ? text : text.replace(/\s+/g, " ");
  }

  getValueText(field: Field): string {
    const cell = this.getCell(field);
    return cell === "" ? "" : toValueText(cell);
  }

  /** Returns "Heading: text" for each cell that has no field of its own. */
  listExtraLines(): string[] {
    return this.sheet.extraColumns.flatMap(({ index, heading }) => {
      const cell = this.row.cells[index] ?? "";
      return cell === "" ? [] : `${heading}: ${cell}`;
    });
  }

  addNote(field: Field, text = this.getText(field)): void {
    if (text !== "") this.noteLines.push(`${FIELD_LABELS[field]}: ${text}`);
  }

  reportProblem(cause: string, outcome: string): void {
    this.problems.push({ ...this.location, cause, outcome, isLeftOut: false });
  }

  reportLeftOut(cause: string, outcome: string): void {
    this.problems.push({ ...this.location, cause, outcome, isLeftOut: true });
  }

  describeCell(field: Field, message: string): string {
    return `${message}, but the cell says “${toExcerpt(this.getText(field))}”.`;
  }

  /** Moves the cell's text to the notes and reports `message`. */
  rejectCell(field: Field, message: string): null {
    this.addNote(field);
    this.reportProblem(this.describeCell(field, message), KEPT_IN_NOTES);
    return null;
  }

  validateCell<Value>(
    field: Field,
    schema: FieldSchema<Value>,
    value: unknown,
  ): Value | null {
    const result = schema.safeParse(value);
    return result.success
      ? result.data
      : this.rejectCell(field, result.error.issues[0]?.message ?? "");
  }

  /** Returns null for an empty cell, and for an invalid one after rejecting it. */
  readValue<Value>(
    field: Field,
    schema: FieldSchema<Value>,
    parse: (text: string) => unknown,
  ): Value | null {
    const text = this.getValueText(field);
    return text === "" ? null : this.validateCell(field, schema, parse(text));
  }

  readIdentity(recordKind: "entry" | "tasting"): RecordIdentity | null {
    const id = this.getText(`${recordKind}Id`);
    if (id === "" || !idSchema.safeParse(id).success) return null;
    const createdAt = this.getText(`${recordKind}CreatedAt`);
    const updatedAt = this.getText(`${recordKind}UpdatedAt`);
    const hasTimestamps = [createdAt, updatedAt].every(
      (timestamp) => timestampSchema.safeParse(timestamp).success,
    );
    return hasTimestamps ? { id, createdAt, updatedAt } : { id };
  }
}
