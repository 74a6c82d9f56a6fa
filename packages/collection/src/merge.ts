import type { CollectionRecords } from "./collection-state";
import type { GuideAsk } from "./guide-ask";

export interface MergeCounts {
  addedCount: number;
  updatedCount: number;
  unchangedCount: number;
}

export type MergeSummary = Record<keyof CollectionRecords, MergeCounts>;

function hasLaterUpdate(
  candidate: { updatedAt: string },
  existing: { updatedAt: string },
): boolean {
  return Date.parse(candidate.updatedAt) > Date.parse(existing.updatedAt);
}

function hasNewAnswer(candidate: GuideAsk, existing: GuideAsk): boolean {
  return candidate.state === "answered" && existing.state === "failed";
}

function mergeById<Item extends { id: string }>(
  current: readonly Item[],
  incoming: readonly Item[],
  isNewer: (candidate: Item, existing: Item) => boolean,
): { records: readonly Item[]; counts: MergeCounts } {
  const recordsById = new Map(current.map((record) => [record.id, record]));
  const counts = { addedCount: 0, updatedCount: 0, unchangedCount: 0 };
  for (const candidate of incoming) {
    const existing = recordsById.get(candidate.id);
    if (existing && !isNewer(candidate, existing)) {
      counts.unchangedCount += 1;
    } else {
      counts[existing ? "updatedCount" : "addedCount"] += 1;
      recordsById.set(candidate.id, candidate);
    }
  }
  const hasChanges = counts.unchangedCount < incoming.length;
  return { records: hasChanges ? [...recordsById.values()] : current, counts };
}

/** Merges by id and keeps the newer version of each record. Never removes a record. */
export function mergeRecords(
  current: CollectionRecords,
  incoming: CollectionRecords,
): { records: CollectionRecords; summary: MergeSummary } {
  const entries = mergeById(current.entries, incoming.entries, hasLaterUpdate);
  const tastings = mergeById(
    current.tastings,
    incoming.tastings,
    hasLaterUpdate,
  );
  const asks = mergeById(current.asks, incoming.asks, hasNewAnswer);
  return {
    records: {
      entries: entries.records,
      tastings: tastings.records,
      asks: asks.records,
    },
    summary: {
      entries: entries.counts,
      tastings: tastings.counts,
      asks: asks.counts,
    },
  };
}
