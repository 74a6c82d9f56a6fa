import {
  changeEntryStatus,
  revertStatusChange,
  updateEntry,
  type EntryChange,
} from "@valinch/collection/entry-operations";
import {
  ENTRY_STATUS_LABELS,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import type { Operation } from "@valinch/collection/operation";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { router } from "expo-router";
import { showSuccess } from "@/lib/feedback";
import { getTastingFormHref } from "@/lib/navigation";
import { useOperation } from "./use-operation";
import { useCapacityCheck } from "./use-paywall";

export function useEntryActions() {
  const runOperation = useOperation();
  const checkCapacity = useCapacityCheck();

  async function runWithUndo(
    operation: Operation<EntryChange>,
    message: string,
  ): Promise<void> {
    const result = await runOperation(operation);
    if (result.ok)
      showSuccess(message, {
        label: "Undo",
        onPress: () => runOperation(revertStatusChange(result.value)),
      });
  }

  async function changeStatus(
    entry: ShelfEntry,
    status: EntryStatus,
  ): Promise<void> {
    if (status === entry.status) return;
    await runWithUndo(
      changeEntryStatus(entry.id, status),
      `${entry.name} moved to ${ENTRY_STATUS_LABELS[status]}`,
    );
  }

  function changeFillLevel(
    entry: ShelfEntry,
    fillLevel: number,
  ): Promise<void> {
    return runWithUndo(
      updateEntry(entry.id, { fillLevel }),
      "Fill level saved",
    );
  }

  async function startEntry(params: { copyOf?: string } = {}): Promise<void> {
    if (await checkCapacity("entries"))
      router.navigate({ pathname: "/entries/new", params });
  }

  /** Without `entryId`, the user picks a bottle first. */
  async function startTasting(entryId?: string): Promise<void> {
    if (!(await checkCapacity("tastings"))) return;
    router.navigate(entryId ? getTastingFormHref(entryId) : "/tastings/pick");
  }

  return { changeStatus, changeFillLevel, startEntry, startTasting };
}
