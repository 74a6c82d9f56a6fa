import { useStore } from "@tanstack/react-form";
import {
  applyStatusChange,
  pickStatusFields,
  type EntryStatus,
  type StatusFields,
} from "@valinch/collection/entry-status";
import { useRef } from "react";
import { useToday } from "@/hooks/use-clock";
import { FillLevelControl } from "./FillLevelControl";
import { StatusChips } from "./StatusChips";
import { setFormValues, type EntryFormApi } from "./use-entry-form";

export function StatusSection({ form }: { form: EntryFormApi }) {
  const today = useToday();
  const status = useStore(form.store, (state) => state.values.status);
  const fillLevel = useStore(form.store, (state) => state.values.fillLevel);
  const fieldsByStatusRef = useRef(new Map<EntryStatus, StatusFields>());
  const initialStatusRef = useRef(status);

  // Every chip applies one transition from the initial status, so trying chips loses no date or fill level.
  function selectStatus(nextStatus: EntryStatus): void {
    const currentFields = pickStatusFields(form.state.values);
    const fieldsByStatus = fieldsByStatusRef.current.set(status, currentFields);
    const initialFields =
      fieldsByStatus.get(initialStatusRef.current) ?? currentFields;
    setFormValues(
      form,
      fieldsByStatus.get(nextStatus) ??
        applyStatusChange(initialFields, nextStatus, today),
    );
  }

  return (
    <>
      <StatusChips value={status} onChange={selectStatus} />
      {status === "open" && (
        <FillLevelControl
          value={fillLevel}
          onChange={(value) => form.setFieldValue("fillLevel", value)}
        />
      )}
      {(status === "open" || status === "finished") && (
        <form.AppField name="openedAt">
          {(field) => <field.Date label="Opened date" isOptional />}
        </form.AppField>
      )}
      {status === "finished" && (
        <form.AppField name="finishedAt">
          {(field) => <field.Date label="Finished date" isOptional />}
        </form.AppField>
      )}
    </>
  );
}
