import type { EntryDraft } from "@valinch/collection/shelf-entry";
import type { TastingDraft } from "@valinch/collection/tasting";
import type { Field } from "./fields";
import type { KnownExport } from "./heading-aliases";

export interface RowLocation {
  /** Null unless the file has several sheets. */
  sheetName: string | null;
  rowNumber: number;
}

export interface SheetSummary {
  index: number;
  name: string | null;
  source: KnownExport["source"] | null;
  rowCount: number;
  isIncluded: boolean;
  /** The rows above the headings, which are not imported. */
  titleLines: readonly string[];
}

export interface Column {
  id: string;
  sheetIndex: number;
  index: number;
  /** "Column C" when the sheet gives none. */
  heading: string;
  field: Field;
  fieldLabel: string;
  /** The first value, or null for an empty column. */
  sample: string | null;
}

export interface Problem extends RowLocation {
  cause: string;
  outcome: string;
  /** True when something in the file will be stored nowhere. */
  isLeftOut: boolean;
}

export interface QuestionOption {
  value: string;
  label: string;
  /** What the question's example means under this option. */
  description: string;
}

export interface Question {
  id: string;
  kind:
    | "date-order"
    | "decimal-mark"
    | "rating-scale"
    | "header-row"
    | "name-column";
  sheetName: string | null;
  prompt: string;
  example: string;
  /** The likeliest option is first, and the reading uses it while `answer` is null. */
  options: readonly QuestionOption[];
  answer: string | null;
}

/** The id and timestamps that a Valinch export carries. */
export interface RecordIdentity {
  id: string;
  createdAt?: string;
  updatedAt?: string;
}

export interface ReadEntry extends RowLocation {
  /** Unique among a reading's entries and tastings, and stable when the choices change. */
  key: string;
  identity: RecordIdentity | null;
  draft: EntryDraft;
  /** `draft` without the facts that the catalogue supplied. */
  statedDraft: EntryDraft;
  /** True when the status is `ImportChoices.defaultStatus`. */
  hasDefaultStatus: boolean;
}

export interface ReadTasting extends RowLocation {
  key: string;
  entryKey: string;
  entryName: string;
  identity: RecordIdentity | null;
  draft: TastingDraft;
}

export interface Reading {
  sheets: readonly SheetSummary[];
  columns: readonly Column[];
  entries: readonly ReadEntry[];
  tastings: readonly ReadTasting[];
  problems: readonly Problem[];
  questions: readonly Question[];
}

export function findUnansweredQuestion(reading: Reading): Question | undefined {
  return reading.questions.find(({ answer }) => answer === null);
}
