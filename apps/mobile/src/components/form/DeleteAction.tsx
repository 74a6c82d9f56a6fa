import type { Operation } from "@valinch/collection/operation";
import { useState } from "react";
import type { ExitGuard } from "@/hooks/use-exit-guard";
import { useOperation } from "@/hooks/use-operation";
import { showSuccess } from "@/lib/feedback";
import { TrashIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { PromptDialog } from "../PromptDialog";

interface DeleteActionProps {
  subject: "Bottle" | "Tasting";
  consequence: string;
  operation: Operation;
  /** Omitted on a detail screen, which closes by itself. */
  exitGuard?: ExitGuard;
}

/** A delete button that asks for confirmation first. */
export function DeleteAction({
  subject,
  consequence,
  operation,
  exitGuard,
}: DeleteActionProps) {
  const runOperation = useOperation();
  const [isPrompting, setIsPrompting] = useState(false);

  async function confirmDelete(): Promise<void> {
    setIsPrompting(false);
    const result = await runOperation(operation);
    if (!result.ok) return;
    showSuccess(`${subject} deleted`);
    exitGuard?.exitScreen();
  }

  return (
    <>
      <ActionButton
        variant="destructiveText"
        icon={TrashIcon}
        label={`Delete ${subject.toLowerCase()}`}
        onPress={() => setIsPrompting(true)}
      />
      {isPrompting && (
        <PromptDialog
          title={`Delete this ${subject.toLowerCase()}?`}
          message={`${consequence} This cannot be undone.`}
          actions={[
            { label: "Delete", variant: "destructive", onPress: confirmDelete },
          ]}
          onCancel={() => setIsPrompting(false)}
        />
      )}
    </>
  );
}
