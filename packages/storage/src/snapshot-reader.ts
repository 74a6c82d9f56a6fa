import { INITIAL_STATE } from "@valinch/collection/collection-state";
import { guideAskSchema } from "@valinch/collection/guide-ask";
import { shelfEntrySchema } from "@valinch/collection/shelf-entry";
import { tastingSchema } from "@valinch/collection/tasting";
import type { KeyValueStore } from "./key-value-store";
import { listReferencedKeys, parseRoot, type Root } from "./root";
import { mergeSalvagedRecords } from "./salvage";
import type { Snapshot } from "./snapshot";
import {
  getKeyPrefix,
  listDataKeys,
  ROOT_KEY,
  type TableName,
} from "./storage-keys";
import { readTable, type PageSource } from "./table-reader";

export type SnapshotReading =
  | {
      condition: "intact" | "damaged-pages" | "damaged-root";
      snapshot: Snapshot;
    }
  | { condition: "newer-version" };

async function readTables(
  store: KeyValueStore,
  getSources: (table: TableName) => readonly PageSource[],
) {
  const tables = await Promise.all([
    readTable(store, getSources("entries"), () => shelfEntrySchema),
    readTable(store, getSources("tastings"), () => tastingSchema),
    readTable(store, getSources("asks"), () => guideAskSchema),
  ]);
  const [entries, tastings, asks] = tables;
  return {
    records: {
      entries: entries.records,
      tastings: tastings.records,
      asks: asks.records,
    },
    pages: {
      entries: entries.pages,
      tastings: tastings.pages,
      asks: asks.pages,
    },
    damagedKeys: tables.flatMap((table) => table.damagedKeys),
    unreadKeys: tables.flatMap((table) => table.unreadKeys),
  };
}

function readUnlistedPages(store: KeyValueStore, keys: readonly string[]) {
  return readTables(store, (table) =>
    keys
      .filter((key) => key.startsWith(getKeyPrefix(table)))
      .map((key) => ({ key })),
  );
}

async function readWithRoot(
  store: KeyValueStore,
  root: Root,
  rootText: string,
): Promise<SnapshotReading> {
  const listed = await readTables(store, (table) => root.pages[table]);
  const retried = await readUnlistedPages(store, root.unreadKeys);
  const isIntact =
    listed.damagedKeys.length === 0 && listed.unreadKeys.length === 0;
  const records =
    isIntact && root.unreadKeys.length === 0
      ? listed.records
      : mergeSalvagedRecords(listed.records, retried.records);
  return {
    condition: isIntact ? "intact" : "damaged-pages",
    snapshot: {
      state: { ...records, settings: root.settings },
      rootText,
      pages: listed.pages,
      damagedKeys: [
        ...root.damagedKeys,
        ...listed.damagedKeys,
        ...retried.damagedKeys,
      ],
      unreadKeys: [...listed.unreadKeys, ...retried.unreadKeys],
      retainedKeys: listReferencedKeys(root),
    },
  };
}

async function readWithoutRoot(
  store: KeyValueStore,
  rootText: string | null,
): Promise<Snapshot> {
  const keys = await listDataKeys(store);
  const { records, pages, damagedKeys, unreadKeys } = await readUnlistedPages(
    store,
    keys,
  );
  const rootCopyKeys = keys.filter((key) =>
    key.startsWith(getKeyPrefix("root")),
  );
  return {
    state: {
      ...mergeSalvagedRecords(INITIAL_STATE, records),
      settings: INITIAL_STATE.settings,
    },
    rootText,
    pages,
    damagedKeys: [...rootCopyKeys, ...damagedKeys],
    unreadKeys,
    retainedKeys: keys,
  };
}

/** Reads every readable record and writes nothing. Rejects only when the keys cannot be listed. */
export async function readSnapshot(
  store: KeyValueStore,
): Promise<SnapshotReading> {
  const rootText = await store.getItem(ROOT_KEY).catch(() => undefined);
  if (typeof rootText === "string") {
    const root = parseRoot(rootText);
    if (root.ok) return readWithRoot(store, root.value, rootText);
    if (root.error === "newer-version") return { condition: "newer-version" };
  }
  const snapshot = await readWithoutRoot(store, rootText ?? null);
  const isNewInstall = rootText === null && snapshot.retainedKeys.length === 0;
  return { condition: isNewInstall ? "intact" : "damaged-root", snapshot };
}
