import type { Entitlement } from "@valinch/collection/settings-operations";

export const PLAN_PERIODS = ["monthly", "yearly"] as const;

export type PlanPeriod = (typeof PLAN_PERIODS)[number];

export interface Plan {
  productId: string;
  /** Localised by the store, and displayed unchanged. */
  priceString: string;
}

export type Plans = Record<PlanPeriod, Plan>;

export class PurchaseCancelledError extends Error {}

export interface Billing {
  getPlans(): Promise<Plans>;
  /** Rejects with PurchaseCancelledError when the user cancels. */
  purchase(productId: string): Promise<Entitlement>;
  /**
   * Resolves with the active entitlement, or null when the store confirms that there is none.
   * Rejects when the store is unreachable. It runs at every launch, so it must not prompt.
   */
  restore(): Promise<Entitlement | null>;
  /** Reports renewals, refunds and lapses. Returns the unsubscribe function. */
  subscribe(listener: (entitlement: Entitlement | null) => void): () => void;
}
