import {
  setEntitlement,
  type Entitlement,
} from "@valinch/collection/settings-operations";
import { PurchaseCancelledError } from "@/lib/billing";
import type { CollectionStore } from "./collection-store";

export type PurchaseOutcome =
  | "granted"
  | "cancelled"
  | "nothing-to-restore"
  | "store-failed"
  | "save-failed";

/** Runs a purchase or restore `request` and stores the entitlement that it returns. */
export async function acquireEntitlement(
  collection: CollectionStore,
  request: () => Promise<Entitlement | null>,
): Promise<PurchaseOutcome> {
  try {
    const saved = await collection.dispatch(setEntitlement(await request()));
    if (!saved.ok) return "save-failed";
    return collection.getState().settings.isPro
      ? "granted"
      : "nothing-to-restore";
  } catch (error) {
    return error instanceof PurchaseCancelledError
      ? "cancelled"
      : "store-failed";
  }
}
