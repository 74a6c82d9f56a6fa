import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import { createDraftFromCatalogue } from "@valinch/collection/entry-drafts";
import { addEntry } from "@valinch/collection/entry-operations";
import {
  applyStatusChange,
  ENTRY_STATUS_LABELS,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import { toLocalDate } from "@valinch/collection/local-date";
import { useRuntime } from "@/contexts/runtime-context";
import { showSuccess } from "@/lib/feedback";
import { openEntry } from "@/lib/navigation";
import { clearFiltersHiding } from "@/stores/filter-store";
import { useDefaultCurrency } from "./use-default-currency";
import { useExclusiveTask } from "./use-exclusive-task";
import { useOperation } from "./use-operation";

export function useAddFromCatalogue() {
  const { filters } = useRuntime();
  const runOperation = useOperation();
  const currency = useDefaultCurrency();
  const { runTask } = useExclusiveTask<"add">();

  return (bottle: CatalogueBottle, status: EntryStatus) =>
    runTask("add", async () => {
      const draft = createDraftFromCatalogue(bottle, currency);
      const result = await runOperation(
        addEntry({
          ...draft,
          ...applyStatusChange(draft, status, toLocalDate(new Date())),
        }),
      );
      if (!result.ok) return;
      clearFiltersHiding(filters, status);
      showSuccess(
        `${bottle.shortName} added to ${ENTRY_STATUS_LABELS[status]}`,
        { label: "View", onPress: () => openEntry(result.value.id) },
      );
    });
}
