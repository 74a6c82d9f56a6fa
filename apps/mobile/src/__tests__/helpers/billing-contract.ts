import {
  PLAN_PERIODS,
  PurchaseCancelledError,
  type Billing,
} from "@/lib/billing";

/** Controls one store account, which starts without a subscription. */
export interface BillingHarness {
  billing: Billing;
  /** Returns a new adapter on the same account, as after a reinstall. */
  recreateBilling(): Billing;
  cancelPurchases(): void;
  declinePurchases(): void;
  disconnectStore(): void;
  renewSubscription(): Promise<unknown>;
  lapseSubscription(): Promise<unknown>;
}

/** Defines the tests that every Billing adapter must pass. `createHarness` is called before each. */
export function describeBillingContract(
  name: string,
  createHarness: () => BillingHarness | Promise<BillingHarness>,
) {
  describe(`${name} as Billing`, () => {
    let harness: BillingHarness;

    beforeEach(async () => {
      jest.useRealTimers();
      harness = await createHarness();
    });

    async function purchasePlan(period = "monthly") {
      const plans = await harness.billing.getPlans();
      return harness.billing.purchase(plans[period].productId);
    }

    function recordEntitlements() {
      const entitlements = [];
      const unsubscribe = harness.billing.subscribe((entitlement) =>
        entitlements.push(entitlement),
      );
      return { entitlements, unsubscribe };
    }

    test("getPlans returns two different products with prices", async () => {
      const { monthly, yearly } = await harness.billing.getPlans();
      expect(monthly.productId).not.toBe(yearly.productId);
      expect(monthly.priceString).toMatch(/\p{Nd}/u);
      expect(yearly.priceString).toMatch(/\p{Nd}/u);
    });

    test.each(PLAN_PERIODS)(
      "purchase of the %s plan returns an active entitlement",
      async (period) => {
        const { productId } = (await harness.billing.getPlans())[period];
        const entitlement = await harness.billing.purchase(productId);
        expect(entitlement.productId).toBe(productId);
        expect(entitlement.expiresAt).toMatch(
          /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/,
        );
        expect(Date.parse(entitlement.expiresAt)).toBeGreaterThan(Date.now());
      },
    );

    test("a cancelled purchase rejects with PurchaseCancelledError", async () => {
      harness.cancelPurchases();
      await expect(purchasePlan()).rejects.toThrow(PurchaseCancelledError);
    });

    test("a declined purchase rejects with another error", async () => {
      harness.declinePurchases();
      await expect(purchasePlan()).rejects.not.toBeInstanceOf(
        PurchaseCancelledError,
      );
    });

    test("purchase rejects an unknown productId", async () => {
      await expect(harness.billing.purchase("unknown")).rejects.toThrow();
    });

    test("restore resolves with null before any purchase", async () => {
      expect(await harness.billing.restore()).toBeNull();
    });

    test("restore finds a purchase after a reinstall", async () => {
      const entitlement = await purchasePlan();
      expect(await harness.recreateBilling().restore()).toEqual(entitlement);
    });

    test("restore resolves with null after a lapse", async () => {
      await purchasePlan();
      await harness.lapseSubscription();
      expect(await harness.billing.restore()).toBeNull();
    });

    test("restore rejects while the store is unreachable", async () => {
      harness.disconnectStore();
      await expect(harness.billing.restore()).rejects.toThrow();
    });

    test("subscribe reports a renewal with a later expiresAt", async () => {
      const { expiresAt } = await purchasePlan();
      const { entitlements } = recordEntitlements();
      await harness.renewSubscription();
      expect(Date.parse(entitlements.at(-1).expiresAt)).toBeGreaterThan(
        Date.parse(expiresAt),
      );
    });

    test("subscribe reports a lapse as null", async () => {
      await purchasePlan();
      const { entitlements } = recordEntitlements();
      await harness.lapseSubscription();
      expect(entitlements.at(-1)).toBeNull();
    });

    test("an unsubscribed listener is not told of a lapse", async () => {
      await purchasePlan();
      const { entitlements, unsubscribe } = recordEntitlements();
      unsubscribe();
      await harness.lapseSubscription();
      expect(entitlements).not.toContain(null);
    });
  });
}
