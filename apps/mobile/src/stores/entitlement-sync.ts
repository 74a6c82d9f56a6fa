import {
  expirePro,
  setEntitlement,
  setEntitlementIfUnchanged,
} from "@valinch/collection/settings-operations";
import { subscribeToForeground } from "@/lib/app-state";
import type { Billing } from "@/lib/billing";
import type { CollectionStore } from "./collection-store";

// Short enough to notice a changed device clock, which a single long timeout would miss.
const MAX_EXPIRY_DELAY_MS = 60_000;

/** Keeps the stored Pro status in step with `billing` and the clock. Returns the function that stops it. */
export function startEntitlementSync(
  collection: CollectionStore,
  billing: Billing | null,
): () => void {
  let expiryTimer: ReturnType<typeof setTimeout> | undefined;

  async function refreshEntitlement(): Promise<void> {
    await collection.dispatch(expirePro());
    const settingsAtRequest = collection.getState().settings;
    // An unreachable store says nothing about the entitlement, so the stored one stays.
    const entitlement = await billing?.restore().catch(() => undefined);
    if (entitlement !== undefined)
      await collection.dispatch(
        setEntitlementIfUnchanged(entitlement, settingsAtRequest),
      );
  }

  function scheduleExpiryCheck(): void {
    clearTimeout(expiryTimer);
    const { isPro, proExpiresAt } = collection.getState().settings;
    if (!isPro || proExpiresAt === null) return;
    const remainingMs = Date.parse(proExpiresAt) - Date.now();
    expiryTimer =
      remainingMs > 0
        ? setTimeout(
            scheduleExpiryCheck,
            Math.min(remainingMs, MAX_EXPIRY_DELAY_MS),
          )
        : setTimeout(refreshEntitlement);
  }

  const unsubscribeFunctions = [
    collection.subscribe(scheduleExpiryCheck),
    subscribeToForeground(refreshEntitlement),
    billing?.subscribe((entitlement) =>
      collection.dispatch(setEntitlement(entitlement)),
    ),
  ];
  scheduleExpiryCheck();
  void refreshEntitlement();

  return () => {
    clearTimeout(expiryTimer);
    for (const unsubscribe of unsubscribeFunctions) unsubscribe?.();
  };
}
