import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
} from "@valinch/collection/entry-status";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { countByStatus } from "@valinch/collection/shelf-query";

/** "This bottle is already on your shelf (1 owned, 2 finished)." */
export function describeCopies(copies: readonly ShelfEntry[]): string {
  const counts = countByStatus(copies);
  const parts = ENTRY_STATUSES.filter((status) => counts[status] > 0).map(
    (status) =>
      `${counts[status]} ${ENTRY_STATUS_LABELS[status].toLowerCase()}`,
  );
  return `This bottle is already on your shelf (${parts.join(", ")}).`;
}
