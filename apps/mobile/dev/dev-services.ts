import AsyncStorage from "@react-native-async-storage/async-storage";
import { createHttpGuideClient } from "@valinch/guide-api/http-client";
import Constants from "expo-constants";
import { Platform } from "react-native";
import { isDeviceOffline } from "@/lib/connectivity";
import type { Services } from "@/lib/services";
import { registerDevActions } from "./dev-menu";
import { readDevOptions, saveDevOptions } from "./dev-options";
import { createFakeBilling } from "./fakes/fake-billing";
import { createFakeGuideClient } from "./fakes/fake-guide-client";
import { createFaultyStore } from "./fakes/faulty-store";
import { createIndexedDbStore } from "./fakes/indexed-db-store";

/** The other options apply to one launch only. */
const PERSISTENT_OPTION_NAMES = ["billing", "guide", "store"];

/** The dev and preview scripts start the backend on the port after the app's. */
function getLocalBackendUrl(): string {
  const appUrl = new URL(
    `http://${Platform.OS === "web" ? location.host : Constants.expoConfig?.hostUri}`,
  );
  return `http://${appUrl.hostname}:${Number(appUrl.port) + 1}`;
}

export async function createDevServices(): Promise<Services> {
  const options = await readDevOptions();
  await saveDevOptions(
    new URLSearchParams(
      [...options].filter(([name]) => PERSISTENT_OPTION_NAMES.includes(name)),
    ),
  );

  const guideMode = options.get("guide");
  const billing = createFakeBilling(AsyncStorage, options.get("billing"));
  const keyValueStore = createFaultyStore(
    options.get("store") === "large" ? createIndexedDbStore() : AsyncStorage,
  );

  if (options.has("sample")) {
    const { seedSample } = await import("./sample/seed-sample");
    await seedSample(
      keyValueStore,
      Number(options.get("sample")),
      Number(options.get("seed")),
    );
  }
  if (options.has("pro")) await billing.renewSubscription();

  registerDevActions({
    renewPro: billing.renewSubscription,
    lapsePro: billing.lapseSubscription,
    failWrites: () => keyValueStore.setFault("write"),
    allowWrites: () => keyValueStore.setFault(null),
  });

  return {
    billing: options.get("billing") === "none" ? null : billing,
    guide: guideMode
      ? createFakeGuideClient(guideMode)
      : createHttpGuideClient(getLocalBackendUrl()),
    isOffline: guideMode === "offline" ? async () => true : isDeviceOffline,
    keyValueStore,
  };
}
