import type { CollectionState } from "./collection-state";
import { getMonthKey, toLocalDate } from "./local-date";
import type { Settings } from "./settings";

export const FREE_LIMITS = { entries: 10, tastings: 20, asks: 5 } as const;

export type LimitKind = keyof typeof FREE_LIMITS;

export function isProActive(
  { isPro, proExpiresAt }: Settings,
  now: Date,
): boolean {
  return (
    isPro && (proExpiresAt === null || Date.parse(proExpiresAt) > now.getTime())
  );
}

export function getUsedCount(
  state: CollectionState,
  limit: LimitKind,
  now: Date,
): number {
  if (limit !== "asks") return state[limit].length;
  const { asksMonthKey, asksUsedThisMonth } = state.settings;
  return asksMonthKey === getMonthKey(toLocalDate(now)) ? asksUsedThisMonth : 0;
}

/** Returns how many more records may be added: Infinity with Pro. A pending question reserves quota. */
export function getRemainingCount(
  state: CollectionState,
  limit: LimitKind,
  now: Date,
): number {
  if (isProActive(state.settings, now)) return Infinity;
  const reservedCount =
    limit === "asks"
      ? state.asks.filter((ask) => ask.state === "pending").length
      : 0;
  return Math.max(
    0,
    FREE_LIMITS[limit] - getUsedCount(state, limit, now) - reservedCount,
  );
}

/** Returns the first limit that adding `addedCounts` records would exceed, or null. */
export function findExceededLimit(
  state: CollectionState,
  addedCounts: Partial<Record<LimitKind, number>>,
  now: Date,
): LimitKind | null {
  const limits = ["entries", "tastings", "asks"] as const;
  return (
    limits.find(
      (limit) =>
        (addedCounts[limit] ?? 0) > getRemainingCount(state, limit, now),
    ) ?? null
  );
}
