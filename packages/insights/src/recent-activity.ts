import { toLocalDate, type LocalDate } from "@valinch/collection/local-date";
import { findEntry } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { compareStrings } from "@valinch/text/search-text";
import { selectTop } from "./select-top";

export type Activity = { entry: ShelfEntry; date: LocalDate } & (
  | { kind: "added" | "opened" | "finished" }
  | { kind: "tasted"; tasting: Tasting }
);

// Status dates have no time of day, so events of one day follow a bottle's life cycle.
const KIND_ORDER = { added: 0, opened: 1, tasted: 2, finished: 3 };

function listAdded(entries: readonly ShelfEntry[], count: number): Activity[] {
  return selectTop(entries, count, (left, right) =>
    compareStrings(right.createdAt, left.createdAt),
  ).map((entry) => ({
    kind: "added",
    entry,
    date: toLocalDate(new Date(entry.createdAt)),
  }));
}

function listStatusChanges(entries: readonly ShelfEntry[]): Activity[] {
  const activities: Activity[] = [];
  for (const entry of entries) {
    const { status, openedAt, finishedAt } = entry;
    // An entry that was moved back to owned or wishlist retains a stale `openedAt`.
    if (status !== "open" && status !== "finished") continue;
    if (openedAt) activities.push({ kind: "opened", entry, date: openedAt });
    if (finishedAt)
      activities.push({ kind: "finished", entry, date: finishedAt });
  }
  return activities;
}

function listTasted(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  count: number,
): Activity[] {
  return selectTop(
    tastings,
    count,
    (left, right) =>
      compareStrings(right.tastedOn, left.tastedOn) ||
      compareStrings(right.createdAt, left.createdAt),
  ).flatMap((tasting) => {
    const entry = findEntry(entries, tasting.shelfEntryId);
    return entry
      ? [{ kind: "tasted", entry, tasting, date: tasting.tastedOn }]
      : [];
  });
}

function compareActivities(left: Activity, right: Activity): number {
  return (
    compareStrings(right.date, left.date) ||
    KIND_ORDER[right.kind] - KIND_ORDER[left.kind]
  );
}

/** Returns the latest `count` events, newest first. */
export function listRecentActivity(
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
  count: number,
): Activity[] {
  return [
    ...listAdded(entries, count),
    ...selectTop(listStatusChanges(entries), count, compareActivities),
    ...listTasted(entries, tastings, count),
  ]
    .sort(compareActivities)
    .slice(0, count);
}
