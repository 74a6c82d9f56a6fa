import { failPendingAsks } from "@valinch/collection/ask-operations";
import { useEffect } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { subscribeToForeground } from "@/lib/app-state";
import { startCacheWarmer } from "@/stores/cache-warmer";
import { startEntitlementSync } from "@/stores/entitlement-sync";

/** The tasks that can write wait for `isAgeConfirmed`. */
export function useBackgroundTasks(isAgeConfirmed: boolean): void {
  const { collection, services } = useRuntime();

  useEffect(() => startCacheWarmer(collection), [collection]);
  useEffect(() => subscribeToForeground(collection.refresh), [collection]);
  useEffect(() => {
    if (!isAgeConfirmed) return;
    void collection.dispatch(failPendingAsks());
    return startEntitlementSync(collection, services.billing);
  }, [collection, services, isAgeConfirmed]);
}
