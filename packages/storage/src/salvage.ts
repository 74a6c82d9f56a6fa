import type { CollectionRecords } from "@valinch/collection/collection-state";
import {
  FALLBACK_CURRENCY,
  createBlankDraft,
} from "@valinch/collection/entry-drafts";
import { mergeRecords } from "@valinch/collection/merge";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";

// Older than any real record, so the original entry replaces its placeholder in a later merge.
const PLACEHOLDER_UPDATED_AT = "1970-01-01T00:00:00.000Z";

/** Merges `salvaged` into `current`, and adds a placeholder entry for tastings whose entry is lost. */
export function mergeSalvagedRecords(
  current: CollectionRecords,
  salvaged: CollectionRecords,
): CollectionRecords {
  const { records } = mergeRecords(current, salvaged);
  const entryIds = new Set(records.entries.map((entry) => entry.id));
  const placeholders: ShelfEntry[] = [];
  for (const { shelfEntryId, createdAt } of records.tastings) {
    if (entryIds.has(shelfEntryId)) continue;
    entryIds.add(shelfEntryId);
    placeholders.push({
      id: shelfEntryId,
      ...createBlankDraft(records.entries[0]?.currency ?? FALLBACK_CURRENCY),
      name: `Recovered bottle ${placeholders.length + 1}`,
      createdAt,
      updatedAt: PLACEHOLDER_UPDATED_AT,
    });
  }
  return { ...records, entries: [...records.entries, ...placeholders] };
}
