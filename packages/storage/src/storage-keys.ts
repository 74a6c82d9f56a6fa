import type { CollectionRecords } from "@valinch/collection/collection-state";
import type { KeyValueStore } from "./key-value-store";

export type TableName = keyof CollectionRecords;

const DATA_KEY_PREFIX = "valinch/data/";

export const ROOT_KEY = "valinch/root";

/** The `root` group holds copies of damaged roots. */
export function getKeyPrefix(group: TableName | "root"): string {
  return `${DATA_KEY_PREFIX}${group}/`;
}

/** Lists every key of the collection except ROOT_KEY. */
export async function listDataKeys(store: KeyValueStore): Promise<string[]> {
  return (await store.getAllKeys()).filter((key) =>
    key.startsWith(DATA_KEY_PREFIX),
  );
}
