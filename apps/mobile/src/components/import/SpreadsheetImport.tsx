import { importReading } from "@valinch/spreadsheet/import-operations";
import { planImport, selectFittingKeys } from "@valinch/spreadsheet/plan";
import { findUnansweredQuestion } from "@valinch/spreadsheet/reading";
import type { Table } from "@valinch/spreadsheet/table";
import { useMemo, useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useOperation } from "@/hooks/use-operation";
import { SparklesIcon } from "@/lib/icons";
import { goBack } from "@/lib/navigation";
import { ActionButton, type ActionButtonProps } from "../ActionButton";
import { Footer } from "../Footer";
import { Notice } from "../Notice";
import { ProgressView } from "../ProgressView";
import { ScrollBody } from "../ScrollBody";
import { BottlesSection } from "./BottlesSection";
import { ColumnsSection } from "./ColumnsSection";
import { formatRecordCounts } from "./import-summary";
import { ImportQuestions } from "./ImportQuestions";
import { ProblemsSection } from "./ProblemsSection";
import { describeCapacity, RowSelection } from "./RowSelection";
import { SourceFileRow, type PreviewProps } from "./SourceFileRow";
import { useReading } from "./use-reading";

export function SpreadsheetImport({
  table,
  fileName,
  onRestart,
  onDone,
}: PreviewProps & { table: Table }) {
  const { collection } = useRuntime();
  const runOperation = useOperation();
  const { runningTask, runTask } = useExclusiveTask<"import">();
  const { reading, isStale, progress, choices, setChoices } = useReading(table);
  const [isSelectingRows, setIsSelectingRows] = useState(false);
  const plan = useMemo(
    () => reading && planImport(reading, collection.getState(), new Date()),
    [reading, collection],
  );
  if (!reading || !plan)
    return (
      <ProgressView
        label={`Reading the rows… ${Math.round(progress * 100)}%`}
      />
    );

  const importRows = (selectedKeys?: ReadonlySet<string>) =>
    runTask("import", async () => {
      const result = await runOperation(importReading(reading, selectedKeys));
      if (result.ok)
        onDone({
          message: `${formatRecordCounts(result.value.entries.length, result.value.tastings.length)} added.`,
          addedRecords: result.value,
        });
    });
  if (isSelectingRows)
    return (
      <RowSelection
        plan={plan}
        onImport={importRows}
        onCancel={() => setIsSelectingRows(false)}
      />
    );

  const { entries, tastings, existingCounts, exceededLimit } = plan;
  const needsAnswer = findUnansweredQuestion(reading) !== undefined;

  function getMainAction(): ActionButtonProps {
    if (needsAnswer)
      return {
        label: "Answer the question to continue",
        isDisabled: true,
        onPress: importRows,
      };
    if (entries.length + tastings.length === 0)
      return { label: "Done", onPress: goBack };
    return {
      label: exceededLimit
        ? "Get Pro and import all"
        : `Import ${formatRecordCounts(entries.length, tastings.length)}`,
      onPress: importRows,
    };
  }

  return (
    <>
      <ScrollBody>
        <SourceFileRow
          fileName={fileName}
          description={`${formatRecordCounts(reading.entries.length, reading.tastings.length)} found`}
          onRestart={onRestart}
        />
        {existingCounts.entries + existingCounts.tastings > 0 && (
          <Notice
            text={`Already here, and not added again: ${formatRecordCounts(existingCounts.entries, existingCounts.tastings)}.`}
          />
        )}
        {exceededLimit && (
          <Notice
            icon={SparklesIcon}
            text={`${describeCapacity(plan)} With Pro, everything fits.`}
          />
        )}
        <ImportQuestions
          defaultStatusCount={plan.defaultStatusCount}
          reading={reading}
          choices={choices}
          onChange={setChoices}
        />
        <ProblemsSection problems={[...reading.problems, ...plan.problems]} />
        <BottlesSection entries={entries} />
        <ColumnsSection
          reading={reading}
          choices={choices}
          onChange={setChoices}
        />
      </ScrollBody>
      <Footer>
        <ActionButton
          isBusy={isStale || runningTask !== null}
          {...getMainAction()}
        />
        {exceededLimit && !needsAnswer && selectFittingKeys(plan).size > 0 && (
          <ActionButton
            variant="tonal"
            label="Choose the rows that fit"
            onPress={() => setIsSelectingRows(true)}
          />
        )}
      </Footer>
    </>
  );
}
