import { getRemainingCount, type LimitKind } from "@valinch/collection/limits";
import { router } from "expo-router";
import { useRuntime } from "@/contexts/runtime-context";
import { waitForPaywall } from "@/stores/paywall-requests";

/** Opens the Paywall. Resolves when it closes, with whether Pro is active. */
export function openPaywall(limit?: LimitKind): Promise<boolean> {
  router.navigate({ pathname: "/paywall", params: limit ? { limit } : {} });
  return waitForPaywall();
}

/** Returns a function that resolves with true when one more record fits `limit`, after a purchase if needed. */
export function useCapacityCheck(): (limit: LimitKind) => Promise<boolean> {
  const { collection } = useRuntime();
  return async (limit) =>
    getRemainingCount(collection.getState(), limit, new Date()) > 0 ||
    openPaywall(limit);
}
