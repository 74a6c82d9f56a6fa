import {
  previewRestore,
  restoreBackup,
  type Backup,
} from "@valinch/collection/backup";
import { toLocalDate } from "@valinch/collection/local-date";
import type { MergeCounts } from "@valinch/collection/merge";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useOperation } from "@/hooks/use-operation";
import { formatDate } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import {
  BottleWineIcon,
  NotebookPenIcon,
  QuestionIcon,
  SparklesIcon,
} from "@/lib/icons";
import { goBack } from "@/lib/navigation";
import { ActionButton } from "../ActionButton";
import { Footer } from "../Footer";
import { MenuRow } from "../MenuRow";
import { Notice } from "../Notice";
import { PanelList } from "../Panel";
import { ScrollBody } from "../ScrollBody";
import { formatRecordCounts } from "./import-summary";
import { SourceFileRow, type PreviewProps } from "./SourceFileRow";

function countChanges({ addedCount, updatedCount }: MergeCounts): number {
  return addedCount + updatedCount;
}

function describeCounts({
  addedCount,
  updatedCount,
  unchangedCount,
}: MergeCounts): string {
  return joinFacts([
    addedCount > 0 && `${formatInteger(addedCount)} new`,
    updatedCount > 0 && `${formatInteger(updatedCount)} newer than yours`,
    unchangedCount > 0 && `${formatInteger(unchangedCount)} already here`,
  ]);
}

export function BackupPreview({
  backup,
  fileName,
  onRestart,
  onDone,
}: PreviewProps & { backup: Backup }) {
  const { collection } = useRuntime();
  const runOperation = useOperation();
  const { runningTask, runTask } = useExclusiveTask<"import">();
  const [{ summary, exceededLimit }] = useState(() =>
    previewRestore(collection.getState(), backup, new Date()),
  );
  const hasChanges = Object.values(summary).some(countChanges);

  async function importBackup(): Promise<void> {
    const result = await runOperation(restoreBackup(backup));
    if (result.ok)
      onDone({
        message: `${formatRecordCounts(countChanges(result.value.entries), countChanges(result.value.tastings))} restored from your backup.`,
      });
  }

  return (
    <>
      <ScrollBody>
        <SourceFileRow
          fileName={fileName}
          description={`Backup from ${formatDate(toLocalDate(new Date(backup.exportedAt)))}`}
          onRestart={onRestart}
        />
        <PanelList>
          <MenuRow
            icon={BottleWineIcon}
            title={formatCount(backup.entries.length, "bottle")}
            description={describeCounts(summary.entries)}
          />
          <MenuRow
            icon={NotebookPenIcon}
            title={formatCount(backup.tastings.length, "tasting")}
            description={describeCounts(summary.tastings)}
          />
          <MenuRow
            icon={QuestionIcon}
            title={formatCount(backup.asks.length, "question")}
            description={describeCounts(summary.asks)}
          />
        </PanelList>
        <Notice
          text={
            hasChanges
              ? "Nothing is removed. Where both have a record, the newer one is kept."
              : "Everything in this backup is already on this device."
          }
        />
      </ScrollBody>
      <Footer>
        {exceededLimit && (
          <Notice
            icon={SparklesIcon}
            text="Adding these to your current records goes past a free limit, so it needs Pro."
          />
        )}
        {hasChanges ? (
          <ActionButton
            label="Import backup"
            isBusy={runningTask !== null}
            onPress={() => runTask("import", importBackup)}
          />
        ) : (
          <ActionButton label="Done" onPress={goBack} />
        )}
      </Footer>
    </>
  );
}
