import {
  undoImport,
  type ImportResult,
} from "@valinch/spreadsheet/import-operations";
import { router } from "expo-router";
import { useRuntime } from "@/contexts/runtime-context";
import { useOperation } from "@/hooks/use-operation";
import { showSuccess } from "@/lib/feedback";
import { ActionButton } from "../ActionButton";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { MessageView } from "../MessageView";
import { ScrollBody } from "../ScrollBody";
import type { ImportSummary } from "./import-summary";

export function ImportDone({
  summary: { message, addedRecords },
  onUndone,
}: {
  summary: ImportSummary;
  onUndone: () => void;
}) {
  const { filters } = useRuntime();
  const runOperation = useOperation();

  function openShelf(): void {
    filters.setState(filters.getInitialState());
    router.dismissTo("/");
  }

  async function removeAddedRecords(records: ImportResult): Promise<void> {
    if (!(await runOperation(undoImport(records))).ok) return;
    showSuccess("Import undone");
    onUndone();
  }

  return (
    <ScrollBody>
      <MessageView
        title="Import complete"
        message={message}
        illustration={<ShelfIllustration maxHeight={140} />}
      >
        <ActionButton label="View shelf" onPress={openShelf} />
        {addedRecords && (
          <ActionButton
            variant="text"
            label="Undo"
            onPress={() => removeAddedRecords(addedRecords)}
          />
        )}
      </MessageView>
    </ScrollBody>
  );
}
