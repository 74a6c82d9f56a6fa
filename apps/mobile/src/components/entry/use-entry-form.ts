import { getChangedFields } from "@valinch/collection/changed-fields";
import {
  parseEntryForm,
  toEntryFormValues,
  type EntryFormValues,
} from "@valinch/collection/entry-form";
import { listKnownRegions } from "@valinch/collection/region-names";
import type { EntryDraft } from "@valinch/collection/shelf-entry";
import { useCollection } from "@/hooks/use-collection";
import { useRecordForm, type SaveRecord } from "../form/use-record-form";

export type EntryFormApi = ReturnType<typeof useEntryForm>["form"];

export function useEntryForm(
  initialDraft: EntryDraft,
  save: SaveRecord<EntryDraft>,
) {
  const entries = useCollection((state) => state.entries);
  return useRecordForm({
    initialValues: toEntryFormValues(initialDraft),
    parse: (values) => parseEntryForm(values, listKnownRegions(entries)),
    save,
  });
}

export function setFormValues(
  form: EntryFormApi,
  changes: Partial<EntryFormValues>,
): void {
  const nextValues = { ...form.state.values, ...changes };
  const changedNames = Object.keys(
    getChangedFields(form.state.values, nextValues),
  ) as (keyof EntryFormValues)[];
  for (const name of changedNames) form.setFieldValue(name, nextValues[name]);
}
