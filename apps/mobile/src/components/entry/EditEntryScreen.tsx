import { getChangedFields } from "@valinch/collection/changed-fields";
import { deleteEntry, updateEntry } from "@valinch/collection/entry-operations";
import { getEntryTastings } from "@valinch/collection/record-index";
import type { EntryDraft, ShelfEntry } from "@valinch/collection/shelf-entry";
import { formatCount } from "@valinch/text/format-count";
import { useCollection } from "@/hooks/use-collection";
import { useOperation } from "@/hooks/use-operation";
import { DeleteAction } from "../form/DeleteAction";
import { FormScreen } from "../form/FormScreen";
import { EntryFields } from "./EntryFields";
import { useEntryForm } from "./use-entry-form";

export function EditEntryScreen({ entry }: { entry: ShelfEntry }) {
  const runOperation = useOperation();
  const tastingCount = useCollection(
    (state) => getEntryTastings(state.tastings, entry.id).length,
  );

  const { form, controls } = useEntryForm(entry, async (draft) => {
    const result = await runOperation(
      updateEntry(entry.id, getChangedFields<EntryDraft>(entry, draft)),
    );
    return result.ok ? { message: "Bottle saved" } : null;
  });

  return (
    <FormScreen title="Edit bottle" controls={controls}>
      <EntryFields form={form} isNewEntry={false} />
      <DeleteAction
        subject="Bottle"
        consequence={`${entry.name}${tastingCount > 0 ? ` and its ${formatCount(tastingCount, "tasting")}` : ""} will be removed.`}
        operation={deleteEntry(entry.id)}
        exitGuard={controls.exitGuard}
      />
    </FormScreen>
  );
}
