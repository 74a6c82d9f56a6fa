import { formatCount } from "@valinch/text/format-count";
import type { ImportChoices } from "./choices";
import { createQuestionList } from "./questions";
import type { Problem, Reading, SheetSummary } from "./reading";
import { RecordCollector } from "./record-collector";
import { RowReader } from "./row-reader";
import { createSheetContext } from "./sheet-context";
import { createSheetLayout } from "./sheet-layout";
import type { Table } from "./table";

export interface InterpretOptions {
  /** Receives the fraction of rows read, after each batch. A table of one batch reports nothing. */
  onProgress?: (fraction: number) => void;
  /** Aborting rejects the promise at the next batch. */
  signal?: AbortSignal;
}

const BATCH_ROW_COUNT = 1000;

function prepareSheets({ sheets }: Table, choices: ImportChoices) {
  const prepared = sheets.map((sheet, index) => {
    const name = sheets.length > 1 ? sheet.name : null;
    const { questions, askQuestion } = createQuestionList(
      name,
      choices.answers,
    );
    const layout = createSheetLayout(sheet, index, choices, askQuestion);
    const context = createSheetContext(name, layout, choices, askQuestion);
    return { layout, context, questions };
  });

  // Beside a sheet of bottles, one without a name heading holds totals or lookup lists.
  const hasBottleSheet = prepared.some(({ layout }) => layout.hasNameHeading);
  return prepared.map((sheet, index) => {
    const { dataRows, hasNameHeading, knownExport, titleLines } = sheet.layout;
    const summary: SheetSummary = {
      index,
      name: sheet.context.name,
      source: knownExport?.source ?? null,
      rowCount: dataRows.length,
      isIncluded:
        choices.includedSheets?.[index] ??
        (hasBottleSheet ? hasNameHeading : index === 0),
      titleLines,
    };
    return { ...sheet, summary };
  });
}

function describeSkippedSheet({ name, rowCount }: SheetSummary): Problem {
  return {
    sheetName: name,
    rowNumber: 1,
    cause: `The sheet “${name}” has no column of bottle names.`,
    outcome: `The sheet is left out (${formatCount(rowCount, "row")}).`,
    isLeftOut: true,
  };
}

function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Reads `table` under `choices`, in batches so that the screen can draw progress. */
export async function interpretTable(
  table: Table,
  choices: ImportChoices,
  { onProgress, signal }: InterpretOptions = {},
): Promise<Reading> {
  const sheets = prepareSheets(table, choices);
  const included = sheets.filter(({ summary }) => summary.isIncluded);
  const rowCount = included.reduce(
    (count, { summary }) => count + summary.rowCount,
    0,
  );

  const collector = new RecordCollector(choices);
  let readCount = 0;
  // Logs go last, so that their tastings join the bottles of the other sheets.
  const logsLast = [...included].sort(
    (left, right) => Number(left.context.isLog) - Number(right.context.isLog),
  );
  for (const { layout, context } of logsLast) {
    for (const row of layout.dataRows) {
      collector.addRow(new RowReader(row, context));
      readCount += 1;
      if (readCount % BATCH_ROW_COUNT !== 0) continue;
      onProgress?.(readCount / rowCount);
      await yieldToEventLoop();
      if (signal?.aborted) throw new Error("interpretTable was aborted");
    }
  }

  const summaries = sheets.map(({ summary }) => summary);
  const skippedSheets = summaries.filter(
    ({ index, isIncluded }) =>
      !isIncluded && choices.includedSheets?.[index] === undefined,
  );
  return {
    sheets: summaries,
    columns: included.flatMap(({ layout }) => layout.columns),
    entries: collector.listEntries(),
    tastings: collector.tastings,
    problems: skippedSheets
      .map(describeSkippedSheet)
      .concat(collector.problems),
    questions: included.flatMap(({ questions }) => questions),
  };
}
