import "./native-mocks";
import { AppProviders } from "@/components/shell/AppProviders";
import { buildState } from "@valinch/collection/test-builders";
import {
  createMemoryStore,
  createSeededStore,
  loadState,
} from "@valinch/storage/test-helpers";
import { renderRouter } from "expo-router/testing-library";
import { createFakeBilling } from "../../../dev/fakes/fake-billing";
import { createFakeGuideClient } from "../../../dev/fakes/fake-guide-client";
import { createFaultyStore } from "../../../dev/fakes/faulty-store";
import { advanceTime } from "./user-actions";

/** Launches the real routes at `initialUrl`, on `store` or else on a store that holds `state`. */
export async function renderApp(
  initialUrl = "/",
  { state = {}, store = undefined, ...serviceOverrides } = {},
) {
  const memoryStore = store ?? (await createSeededStore(buildState(state)));
  const services = {
    billing: createFakeBilling(createMemoryStore()),
    guide: createFakeGuideClient("answer"),
    isOffline: async () => false,
    keyValueStore: createFaultyStore(memoryStore),
    ...serviceOverrides,
  };
  const { getPathname } = renderRouter("src/app", {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders services={services}>{children}</AppProviders>
    ),
  });
  await advanceTime(0);
  return {
    ...services,
    getPathname,
    // Loads a copy, because a load also removes orphan keys.
    readStoredState: () => loadState(createMemoryStore(memoryStore.values)),
  };
}
