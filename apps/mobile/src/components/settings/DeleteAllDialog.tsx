import { useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { showDispatchError } from "@/hooks/use-operation";
import { deleteCachedFiles } from "@/lib/device-files";
import { showSuccess } from "@/lib/feedback";
import { TextField } from "../form/TextField";
import { PromptDialog } from "../PromptDialog";

const CONFIRMATION_WORD = "DELETE";

export function DeleteAllDialog({ onClose }: { onClose: () => void }) {
  const { collection, filters } = useRuntime();
  const [typedText, setTypedText] = useState("");

  async function deleteAllData(): Promise<void> {
    onClose();
    const result = await collection.deleteAllData();
    if (!result.ok) return showDispatchError(result.error);
    filters.setState(filters.getInitialState());
    deleteCachedFiles();
    showSuccess("All data deleted");
  }

  return (
    <PromptDialog
      title="Delete all data?"
      message="Your shelf, tastings and questions will be removed from this device. This cannot be undone, so export them first if you may want them again. A Pro subscription is kept."
      actions={[
        {
          label: "Delete everything",
          variant: "destructive",
          isDisabled: typedText.trim() !== CONFIRMATION_WORD,
          onPress: deleteAllData,
        },
      ]}
      onCancel={onClose}
    >
      <TextField
        isOnSurface
        label={`Type ${CONFIRMATION_WORD} to confirm`}
        autoCapitalize="characters"
        autoCorrect={false}
        onChangeText={setTypedText}
      />
    </PromptDialog>
  );
}
