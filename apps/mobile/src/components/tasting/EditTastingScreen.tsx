import { getChangedFields } from "@valinch/collection/changed-fields";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting, TastingDraft } from "@valinch/collection/tasting";
import { updateTasting } from "@valinch/collection/tasting-operations";
import { useOperation } from "@/hooks/use-operation";
import { FormScreen } from "../form/FormScreen";
import { DeleteTastingAction } from "./DeleteTastingAction";
import { TastingFields } from "./TastingFields";
import { useTastingForm } from "./use-tasting-form";

export function EditTastingScreen({
  entry,
  tasting,
}: {
  entry: ShelfEntry;
  tasting: Tasting;
}) {
  const runOperation = useOperation();
  const { form, controls } = useTastingForm(tasting, async (draft) => {
    const result = await runOperation(
      updateTasting(tasting.id, getChangedFields<TastingDraft>(tasting, draft)),
    );
    return result.ok ? { message: "Tasting saved" } : null;
  });

  return (
    <FormScreen title="Edit tasting" controls={controls}>
      <TastingFields form={form} entry={entry} lastRating={null} />
      <DeleteTastingAction tasting={tasting} exitGuard={controls.exitGuard} />
    </FormScreen>
  );
}
