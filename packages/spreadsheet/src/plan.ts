import type { CollectionState } from "@valinch/collection/collection-state";
import { getRemainingCount } from "@valinch/collection/limits";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { matchEntries, matchTastings } from "./match-records";
import { listEntryProblems, listTastingProblems } from "./plan-problems";
import type { Problem, ReadEntry, Reading, ReadTasting } from "./reading";

const IMPORT_LIMITS = ["entries", "tastings"] as const;

type ImportLimit = (typeof IMPORT_LIMITS)[number];

export interface ImportPlan {
  /** The entries to add. */
  entries: readonly ReadEntry[];
  /** The tastings to add, to new entries and to stored ones. */
  tastings: readonly ReadTasting[];
  /** The stored entries that rows refer to, by `ReadEntry.key`. */
  matchedEntries: ReadonlyMap<string, ShelfEntry>;
  /** How many of the file's records are already stored. */
  existingCounts: Record<ImportLimit, number>;
  /** How many records may be added: Infinity with Pro. */
  remainingCounts: Record<ImportLimit, number>;
  /** How many of `entries` took `ImportChoices.defaultStatus`. */
  defaultStatusCount: number;
  /** Null when the plan fits. */
  exceededLimit: ImportLimit | null;
  /** What the file says about stored records and will not be stored. Additional to `Reading.problems`. */
  problems: readonly Problem[];
}

function completePlan(
  plan: Omit<ImportPlan, "exceededLimit" | "defaultStatusCount">,
): ImportPlan {
  const exceededLimit = IMPORT_LIMITS.find(
    (limit) => plan[limit].length > plan.remainingCounts[limit],
  );
  return {
    ...plan,
    defaultStatusCount: plan.entries.filter((entry) => entry.hasDefaultStatus)
      .length,
    exceededLimit: exceededLimit ?? null,
  };
}

export function planImport(
  reading: Reading,
  state: CollectionState,
  now: Date,
): ImportPlan {
  const matchedEntries = matchEntries(reading, state);
  const matchedTastings = matchTastings(reading, state, matchedEntries);
  return completePlan({
    entries: reading.entries.filter(({ key }) => !matchedEntries.has(key)),
    tastings: reading.tastings.filter(({ key }) => !matchedTastings.has(key)),
    matchedEntries,
    existingCounts: {
      entries: matchedEntries.size,
      tastings: matchedTastings.size,
    },
    remainingCounts: {
      entries: getRemainingCount(state, "entries", now),
      tastings: getRemainingCount(state, "tastings", now),
    },
    problems: [
      ...reading.entries.flatMap((entry) =>
        listEntryProblems(entry, matchedEntries.get(entry.key)),
      ),
      ...reading.tastings.flatMap((tasting) =>
        listTastingProblems(tasting, matchedTastings.get(tasting.key)),
      ),
    ],
  });
}

export function listAttachedTastings(
  plan: ImportPlan,
  selectedKeys: ReadonlySet<string>,
): ReadTasting[] {
  return plan.tastings.filter(
    ({ entryKey }) =>
      selectedKeys.has(entryKey) || plan.matchedEntries.has(entryKey),
  );
}

/** Returns the keys of the first entries that fit the limit, and of the first of their tastings that do. */
export function selectFittingKeys(plan: ImportPlan): Set<string> {
  const { remainingCounts } = plan;
  const keys = new Set(
    plan.entries.slice(0, remainingCounts.entries).map(({ key }) => key),
  );
  const tastings = listAttachedTastings(plan, keys);
  for (const { key } of tastings.slice(0, remainingCounts.tastings))
    keys.add(key);
  return keys;
}

/** Keeps the entries and tastings in `selectedKeys`. A tasting of an unselected new entry is dropped with it. */
export function restrictPlan(
  plan: ImportPlan,
  selectedKeys: ReadonlySet<string>,
): ImportPlan {
  const isSelected = ({ key }: { key: string }) => selectedKeys.has(key);
  return completePlan({
    ...plan,
    entries: plan.entries.filter(isSelected),
    tastings: listAttachedTastings(plan, selectedKeys).filter(isSelected),
  });
}
