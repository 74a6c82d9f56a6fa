import type { Entitlement } from "@valinch/collection/settings-operations";
import type { KeyValueStore } from "@valinch/storage/key-value-store";
import { addMonths } from "date-fns/addMonths";
import {
  PurchaseCancelledError,
  type Billing,
  type Plans,
} from "@/lib/billing";
import { simulateLatency } from "./delay";

export interface FakeBilling extends Billing {
  /** "cancel" cancels purchases, "fail" fails them, and "offline" fails every call. */
  setMode(mode: string | null): void;
  renewSubscription(): Promise<unknown>;
  lapseSubscription(): Promise<unknown>;
}

const ACCOUNT_KEY = "valinch-dev/store-account";

const PLANS: Plans = {
  monthly: { productId: "pro.monthly", priceString: "£2.99" },
  yearly: { productId: "pro.yearly", priceString: "£19.99" },
};

const MONTH_COUNTS = new Map([
  [PLANS.monthly.productId, 1],
  [PLANS.yearly.productId, 12],
]);

/** `accountStore` stands for the user's store account, which outlives the app's data. */
export function createFakeBilling(
  accountStore: KeyValueStore,
  initialMode: string | null = null,
): FakeBilling {
  const listeners = new Set<(entitlement: Entitlement | null) => void>();
  let mode = initialMode;

  async function contactStore(): Promise<void> {
    await simulateLatency();
    if (mode === "offline") throw new Error("The fake store is offline.");
  }

  async function publishEntitlement(
    entitlement: Entitlement | null,
  ): Promise<void> {
    await accountStore.setItem(ACCOUNT_KEY, JSON.stringify(entitlement));
    for (const listener of listeners) listener(entitlement);
  }

  async function grantProduct(productId: string): Promise<Entitlement> {
    const monthCount = MONTH_COUNTS.get(productId);
    if (monthCount === undefined)
      throw new Error(`Unknown productId "${productId}".`);
    const entitlement = {
      productId,
      expiresAt: addMonths(new Date(), monthCount).toISOString(),
    };
    await publishEntitlement(entitlement);
    return entitlement;
  }

  return {
    async getPlans() {
      await contactStore();
      return PLANS;
    },
    async purchase(productId) {
      await contactStore();
      if (mode === "cancel") throw new PurchaseCancelledError();
      if (mode === "fail")
        throw new Error("The fake store declined the payment.");
      return grantProduct(productId);
    },
    async restore() {
      await contactStore();
      const entitlement: Entitlement | null = JSON.parse(
        (await accountStore.getItem(ACCOUNT_KEY)) ?? "null",
      );
      return entitlement && Date.parse(entitlement.expiresAt) > Date.now()
        ? entitlement
        : null;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setMode(nextMode) {
      mode = nextMode;
    },
    renewSubscription: () => grantProduct(PLANS.yearly.productId),
    lapseSubscription: () => publishEntitlement(null),
  };
}
