import { getLastRating } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { addTasting } from "@valinch/collection/tasting-operations";
import { useState } from "react";
import { useCollection } from "@/hooks/use-collection";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { useOperation } from "@/hooks/use-operation";
import { goBack } from "@/lib/navigation";
import { FormScreen } from "../form/FormScreen";
import { PromptDialog } from "../PromptDialog";
import { UsageCounter } from "../UsageCounter";
import { TastingFields } from "./TastingFields";
import { useTastingAutosave } from "./use-tasting-autosave";
import { useTastingForm } from "./use-tasting-form";

export function AddTastingScreen({ entry }: { entry: ShelfEntry }) {
  const runOperation = useOperation();
  const { changeStatus } = useEntryActions();
  const [lastRating] = useState(
    useCollection((state) => getLastRating(state.tastings, entry.id)),
  );
  const [isWishlistPromptOpen, setIsWishlistPromptOpen] = useState(
    entry.status === "wishlist",
  );

  const autosave = useTastingAutosave(entry.id);
  const { form, controls } = useTastingForm(
    null,
    async (draft) => {
      const result = await runOperation(addTasting(entry.id, draft));
      return result.ok ? { message: "Tasting saved" } : null;
    },
    autosave,
  );

  function markAsOpen(): void {
    setIsWishlistPromptOpen(false);
    void changeStatus(entry, "open");
  }

  return (
    <FormScreen
      title="Log tasting"
      trailing={<UsageCounter limit="tastings" />}
      controls={controls}
    >
      <TastingFields form={form} entry={entry} lastRating={lastRating} />
      {isWishlistPromptOpen && (
        <PromptDialog
          title="This bottle is on your wishlist"
          message="Have you opened a bottle of your own, or did you taste it somewhere else?"
          actions={[
            { label: "Mark as open", onPress: markAsOpen },
            {
              label: "Log a bar tasting",
              variant: "tonal",
              onPress: () => setIsWishlistPromptOpen(false),
            },
          ]}
          onCancel={goBack}
        />
      )}
    </FormScreen>
  );
}
