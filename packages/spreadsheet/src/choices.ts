import type { EntryStatus } from "@valinch/collection/entry-status";
import type { LocalDate } from "@valinch/collection/local-date";
import type { Field } from "./fields";

export interface ImportChoices {
  today: LocalDate;
  defaultCurrency: string;
  /** For rows that have no status. Defaults to "owned". */
  defaultStatus?: EntryStatus;
  /** By `Column.id`, oldest choice first. Change it with `assignColumn`. */
  fields?: Readonly<Record<string, Field>>;
  /** `QuestionOption.value` by `Question.id`. */
  answers?: Readonly<Record<string, string>>;
  /** Overrides `SheetSummary.isIncluded`, by `SheetSummary.index`. */
  includedSheets?: Readonly<Record<number, boolean>>;
  /** The shelf's spellings, from `listKnownRegions`. */
  knownRegions?: readonly string[];
}

/** Assigns `field` to a column; "ignored" leaves it out. A column that held `field` moves to the notes. */
export function assignColumn(
  choices: ImportChoices,
  columnId: string,
  field: Field,
): ImportChoices {
  const earlierFields = Object.entries(choices.fields ?? {}).filter(
    ([id]) => id !== columnId,
  );
  return {
    ...choices,
    fields: Object.fromEntries([...earlierFields, [columnId, field]]),
  };
}

export function answerQuestion(
  choices: ImportChoices,
  questionId: string,
  value: string,
): ImportChoices {
  return { ...choices, answers: { ...choices.answers, [questionId]: value } };
}
