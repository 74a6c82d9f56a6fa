import { startEntitlementSync } from "@/stores/entitlement-sync";
import { NOW, PRO_SETTINGS } from "@valinch/collection/test-builders";
import { createMemoryStore } from "@valinch/storage/test-helpers";
import { createFakeBilling } from "../../../dev/fakes/fake-billing";
import { mockAppState } from "../helpers/app-state";
import { openSeededCollection } from "../helpers/open-collection";

const SECOND_MS = 1000;
const HOUR_MS = 3_600_000;

let accountStore;
let billing;
let enterForeground;

beforeEach(() => {
  accountStore = createMemoryStore();
  billing = createFakeBilling(accountStore);
  enterForeground = mockAppState();
});

function buildProSettings(remainingMs) {
  return {
    ...PRO_SETTINGS,
    proExpiresAt: new Date(NOW.getTime() + remainingMs).toISOString(),
  };
}

/** Changes the account through a second adapter, so `billing` emits no event. */
function renewWithoutEvent() {
  return createFakeBilling(accountStore).renewSubscription();
}

async function startSync(settings = {}) {
  const { collection } = await openSeededCollection({ settings });
  const stopSync = startEntitlementSync(collection, billing);
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  return { stopSync, getSettings: () => collection.getState().settings };
}

test("Pro ends at proExpiresAt while the app is open and offline", async () => {
  billing.setMode("offline");
  const { getSettings } = await startSync(buildProSettings(HOUR_MS));
  await jest.advanceTimersByTimeAsync(HOUR_MS - 2 * SECOND_MS);
  expect(getSettings().isPro).toBe(true);
  await jest.advanceTimersByTimeAsync(2 * SECOND_MS);
  expect(getSettings().isPro).toBe(false);
});

test("Pro that expired while the app was closed ends without a store adapter", async () => {
  billing = null;
  const { getSettings } = await startSync(buildProSettings(-HOUR_MS));
  expect(getSettings().isPro).toBe(false);
});

test("a renewal made while the app was closed keeps Pro", async () => {
  const { expiresAt } = await renewWithoutEvent();
  const { getSettings } = await startSync(buildProSettings(-HOUR_MS));
  expect(getSettings()).toMatchObject({ isPro: true, proExpiresAt: expiresAt });
});

test("the entitlement is requested again at expiry", async () => {
  billing.setMode("offline");
  const { getSettings } = await startSync(buildProSettings(HOUR_MS));
  billing.setMode(null);
  const { expiresAt } = await renewWithoutEvent();
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(getSettings()).toMatchObject({ isPro: true, proExpiresAt: expiresAt });
});

test("the entitlement is requested again in the foreground", async () => {
  const { getSettings } = await startSync();
  await renewWithoutEvent();
  enterForeground();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(getSettings().isPro).toBe(true);
});

test("a billing error keeps Pro", async () => {
  billing.setMode("offline");
  const { getSettings } = await startSync(PRO_SETTINGS);
  expect(getSettings()).toMatchObject(PRO_SETTINGS);
});

test("a lapse event ends Pro", async () => {
  await billing.renewSubscription();
  const { getSettings } = await startSync();
  expect(getSettings().isPro).toBe(true);
  await billing.lapseSubscription();
  await jest.advanceTimersByTimeAsync(0);
  expect(getSettings().isPro).toBe(false);
});

test("a null that was requested before a purchase does not end Pro", async () => {
  billing.restore = () =>
    new Promise((resolve) => setTimeout(resolve, HOUR_MS, null));
  const { getSettings } = await startSync();
  void billing.purchase("pro.monthly");
  await jest.advanceTimersByTimeAsync(HOUR_MS);
  expect(getSettings()).toMatchObject({
    isPro: true,
    proProductId: "pro.monthly",
  });
});

test("a stopped sync ignores store and foreground events", async () => {
  const { getSettings, stopSync } = await startSync();
  stopSync();
  await billing.renewSubscription();
  enterForeground();
  await jest.advanceTimersByTimeAsync(SECOND_MS);
  expect(getSettings().isPro).toBe(false);
});
