import { describeBillingContract } from "@/__tests__/helpers/billing-contract";
import { createMemoryStore } from "@valinch/storage/test-helpers";
import { createFakeBilling } from "../fakes/fake-billing";

jest.mock("../fakes/delay", () => ({ simulateLatency: async () => {} }));

describeBillingContract("createFakeBilling", () => {
  const accountStore = createMemoryStore();
  const billing = createFakeBilling(accountStore);
  return {
    billing,
    recreateBilling: () => createFakeBilling(accountStore),
    cancelPurchases: () => billing.setMode("cancel"),
    declinePurchases: () => billing.setMode("fail"),
    disconnectStore: () => billing.setMode("offline"),
    renewSubscription: billing.renewSubscription,
    lapseSubscription: billing.lapseSubscription,
  };
});
