import { failPendingAsks } from "@valinch/collection/ask-operations";
import { useEffect } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { subscribeToForeground } from "@/lib/app-state";
import { startEntitlementSync } from "@/stores/entitlement-sync";

/** These tasks can write, so they wait for `isAgeConfirmed`. */
export function useBackgroundTasks(isAgeConfirmed: boolean): void {
  const { collection, services } = useRuntime();

  useEffect(() => subscribeToForeground(collection.refresh), [collection]);
  useEffect(() => {
    if (!isAgeConfirmed) return;
    void collection.dispatch(failPendingAsks());
    return startEntitlementSync(collection, services.billing);
  }, [collection, services, isAgeConfirmed]);
}
