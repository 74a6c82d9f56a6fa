import type { KeyValueStore } from "@valinch/storage/key-value-store";
import { createStore, delMany, get, keys, set } from "idb-keyval";

/** For collections over the 5 MB that a browser's localStorage holds. */
export function createIndexedDbStore(): KeyValueStore {
  const database = createStore("valinch-dev", "values");
  return {
    getItem: async (key) => (await get<string>(key, database)) ?? null,
    setItem: (key, value) => set(key, value, database),
    multiRemove: (removedKeys) => delMany([...removedKeys], database),
    getAllKeys: () => keys<string>(database),
  };
}
