import {
  createBlankDraft,
  createDraftFromEntry,
} from "@valinch/collection/entry-drafts";
import { addEntry } from "@valinch/collection/entry-operations";
import { router } from "expo-router";
import { useRuntime } from "@/contexts/runtime-context";
import { useDefaultCurrency } from "@/hooks/use-default-currency";
import { useInitialEntry } from "@/hooks/use-initial-record";
import { useOperation } from "@/hooks/use-operation";
import { getTastingFormHref, openEntry } from "@/lib/navigation";
import { clearFiltersHiding } from "@/stores/filter-store";
import { FormScreen } from "../form/FormScreen";
import { UsageCounter } from "../UsageCounter";
import { EntryFields } from "./EntryFields";
import { useEntryForm } from "./use-entry-form";

export type AddEntryParams = {
  /** The id of an entry whose facts are copied. */
  copyOf?: string;
  name?: string;
  /** With "tasting", the tasting form for the new entry opens after the save. */
  next?: "tasting";
};

const SAVED_MESSAGE = "Bottle saved";

export function AddEntryScreen({ copyOf, name = "", next }: AddEntryParams) {
  const { filters } = useRuntime();
  const runOperation = useOperation();
  const currency = useDefaultCurrency();
  const original = useInitialEntry(copyOf);
  const initialDraft = original
    ? createDraftFromEntry(original)
    : { ...createBlankDraft(currency), name };

  const { form, controls } = useEntryForm(initialDraft, async (draft) => {
    const result = await runOperation(addEntry(draft));
    if (!result.ok) return null;
    const { id, status } = result.value;
    clearFiltersHiding(filters, status);
    const openTastingForm = () => router.replace(getTastingFormHref(id));
    return next === "tasting"
      ? { message: SAVED_MESSAGE, navigate: openTastingForm }
      : {
          message: SAVED_MESSAGE,
          action: { label: "View", onPress: () => openEntry(id) },
        };
  });

  return (
    <FormScreen
      title="Add bottle"
      trailing={<UsageCounter limit="entries" />}
      controls={controls}
    >
      <EntryFields form={form} isNewEntry />
    </FormScreen>
  );
}
