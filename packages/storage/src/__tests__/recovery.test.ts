import { INITIAL_STATE } from "@valinch/collection/collection-state";
import {
  buildEntries,
  buildEntry,
  buildState,
  buildTastings,
} from "@valinch/collection/test-builders";
import { describe, expect, test } from "vitest";
import { ROOT_KEY } from "../storage-keys";
import {
  createSeededStore,
  listPageKeys,
  loadState,
  openStorage,
} from "./storage-helpers";

const entries = buildEntries(150);
const tastings = buildTastings(entries[149], 3);
const state = buildState({ entries, tastings });

function failReadsOf(store, failingKey) {
  store.hooks.beforeRead = (key) => {
    if (key === failingKey) throw new Error("Injected read failure");
  };
}

// Each fault receives the key of the page that holds entries 101 to 150.
const FAULTS = {
  "truncated page": (store, key) =>
    store.values.set(key, store.values.get(key).slice(0, -50)),
  "page of other JSON": (store, key) => store.values.set(key, '[{"id":1}]'),
  "missing page": (store, key) => store.values.delete(key),
  "unreadable page": failReadsOf,
  "truncated root": (store) => store.values.set(ROOT_KEY, '{"version":1,"sett'),
  "changed page key in the root": (store, key) =>
    store.values.set(
      ROOT_KEY,
      store.values.get(ROOT_KEY).replace(key, `${key.slice(0, -1)}x`),
    ),
  "missing root": (store) => store.values.delete(ROOT_KEY),
  "unreadable root": (store) => failReadsOf(store, ROOT_KEY),
};

async function openWithFault(faultName) {
  const store = await createSeededStore(state);
  const pageKey = listPageKeys(store, "entries")[1];
  FAULTS[faultName](store, pageKey);
  const valuesBefore = new Map(store.values);
  return { store, pageKey, valuesBefore, ...(await openStorage(store)) };
}

describe.each(Object.keys(FAULTS))("with a %s", (faultName) => {
  test("load reports damage", async () => {
    expect((await openWithFault(faultName)).loaded.error.code).toBe("damaged");
  });

  test("nothing is overwritten", async () => {
    const { store, storage, valuesBefore } = await openWithFault(faultName);
    await expect(storage.commit(INITIAL_STATE)).rejects.toThrow(
      "Cannot write before load()",
    );
    expect(store.values).toEqual(valuesBefore);
  });
});

describe("repair", () => {
  test.each(["truncated root", "changed page key in the root", "missing root"])(
    "recovers every record after a %s",
    async (faultName) => {
      const { store, storage } = await openWithFault(faultName);
      await storage.repair();
      expect(await loadState(store)).toMatchObject({ entries, tastings });
    },
  );

  test("keeps the complete records of a truncated page", async () => {
    const { store, storage } = await openWithFault("truncated page");
    await storage.repair();
    expect((await loadState(store)).entries.slice(0, 149)).toEqual(
      entries.slice(0, 149),
    );
  });

  test("keeps the tastings of a lost entry under a placeholder", async () => {
    const { store, storage } = await openWithFault("missing page");
    await storage.repair();
    const repaired = await loadState(store);
    expect(repaired.tastings).toEqual(tastings);
    expect(repaired.entries.at(-1)).toMatchObject({
      id: entries[149].id,
      name: "Recovered bottle 1",
    });
  });

  test("keeps a damaged page through later commits and loads", async () => {
    const { store, storage, pageKey, valuesBefore } =
      await openWithFault("truncated page");
    await storage.repair();
    await storage.load();
    await storage.commit(buildState({ entries: [buildEntry()] }));
    await loadState(store);
    expect(store.values.get(pageKey)).toBe(valuesBefore.get(pageKey));
  });

  test("restores the records of an unread page once it can be read", async () => {
    const { store, storage } = await openWithFault("unreadable page");
    await storage.repair();
    failReadsOf(store, null);
    const loaded = await storage.load();
    await storage.commit({
      ...loaded.value,
      settings: { ...state.settings, appearance: "dark" },
    });
    expect((await loadState(store)).entries).toEqual(
      expect.arrayContaining(entries),
    );
  });
});

test("commitAndPurge removes damaged pages", async () => {
  const { store, storage } = await openWithFault("truncated page");
  await storage.repair();
  await storage.load();
  await storage.commitAndPurge(INITIAL_STATE);
  expect([...store.values.keys()]).toEqual([ROOT_KEY]);
});

test("readRawData returns the stored text of a damaged store", async () => {
  const { storage, valuesBefore } = await openWithFault("truncated page");
  expect(await storage.readRawData()).toEqual(Object.fromEntries(valuesBefore));
});

test("data from a newer version is reported and left untouched", async () => {
  const store = await createSeededStore(state);
  store.values.set(ROOT_KEY, '{"version":2}');
  const valuesBefore = new Map(store.values);
  const { storage, loaded } = await openStorage(store);
  await storage.repair();
  expect(loaded.error).toEqual({ code: "newer-version" });
  expect(store.values).toEqual(valuesBefore);
});
