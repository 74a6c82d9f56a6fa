import { createId } from "@valinch/collection/test-builders";
import { createPagedStorage } from "../paged-storage";
import { createMemoryStore } from "./memory-store";

export { createMemoryStore };

/** Simulates an app launch on `store`. */
export async function openStorage(store) {
  const storage = createPagedStorage(store, createId);
  return { storage, loaded: await storage.load() };
}

export async function loadState(store) {
  const { loaded } = await openStorage(store);
  if (!loaded.ok)
    throw new Error(`load() failed with code ${loaded.error.code}`);
  return loaded.value;
}

export async function createSeededStore(state) {
  const store = createMemoryStore();
  const { storage } = await openStorage(store);
  await storage.commit(state);
  return store;
}

export function listPageKeys(store, table) {
  return [...store.values.keys()].filter((key) => key.includes(`/${table}/`));
}
