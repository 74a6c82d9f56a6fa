import type { PurchaseOutcome } from "@/stores/purchases";

export const PURCHASES_UNAVAILABLE_MESSAGE =
  "Purchases are unavailable in this version of Valinch.";
export const PRO_ACTIVE_MESSAGE = "Valinch Pro is active";

/** A cancelled purchase has no message. */
export const PURCHASE_FAILURE_MESSAGES: Partial<
  Record<PurchaseOutcome, string>
> = {
  "nothing-to-restore":
    "There is no active subscription to restore on this store account.",
  "store-failed":
    "The store could not complete that. Check your connection and try again.",
  "save-failed":
    "Your plan could not be saved on this device. Free some space, then choose Restore.",
};
