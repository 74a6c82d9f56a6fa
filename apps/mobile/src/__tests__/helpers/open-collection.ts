import { createCollectionStore } from "@/stores/collection-store";
import { buildState } from "@valinch/collection/test-builders";
import { createSeededStore } from "@valinch/storage/test-helpers";
import { createFaultyStore } from "../../../dev/fakes/faulty-store";

/** Simulates an app launch on `keyValueStore`. */
export async function openCollection(keyValueStore) {
  const collection = createCollectionStore(keyValueStore);
  await collection.load();
  return collection;
}

export async function openSeededCollection(state = {}) {
  const store = createFaultyStore(await createSeededStore(buildState(state)));
  return { store, collection: await openCollection(store) };
}
