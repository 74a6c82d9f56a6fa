import { restoreBackup } from "@valinch/collection/backup";
import {
  addEntry,
  deleteEntry,
  updateEntry,
} from "@valinch/collection/entry-operations";
import { deleteAllData } from "@valinch/collection/settings-operations";
import {
  applyOperation,
  buildEntries,
  buildEntry,
  buildEntryDraft,
  buildState,
  buildTastings,
  PRO_SETTINGS,
} from "@valinch/collection/test-builders";
import { describe, expect, test } from "vitest";
import { ROOT_KEY } from "../storage-keys";
import {
  createMemoryStore,
  createSeededStore,
  listPageKeys,
  loadState,
  openStorage,
} from "./storage-helpers";

const MEGABYTE = 1024 * 1024;
const entries = buildEntries(250);
const oldState = buildState({
  entries,
  tastings: [
    ...buildTastings(entries[0], 150),
    ...buildTastings(entries[1], 150),
  ],
  settings: PRO_SETTINGS,
});
const importedEntries = buildEntries(120);

const SCENARIOS = [
  ["save", updateEntry(entries[120].id, { notes: "Edited" }), "commit"],
  ["cascade delete", deleteEntry(entries[0].id), "commit"],
  [
    "import",
    restoreBackup({
      entries: importedEntries,
      tastings: buildTastings(importedEntries[0], 120),
      asks: [],
    }),
    "commit",
  ],
  ["wipe", deleteAllData(), "commitAndPurge"],
];

/** Commits `operation` on a fresh store whose writes throw while `shouldFail(writeIndex)` is true. */
async function commitWithFault(operation, method, shouldFail) {
  const store = await createSeededStore(oldState);
  const valuesBefore = new Map(store.values);
  const { storage, loaded } = await openStorage(store);
  const newState = applyOperation(operation, loaded.value).state;
  const writtenKeys = [];
  store.hooks.beforeWrite = (key) => {
    if (shouldFail(writtenKeys.push(key) - 1))
      throw new Error("Injected write failure");
  };
  const isCommitted = await storage[method](newState).then(
    () => true,
    () => false,
  );
  return {
    store: createMemoryStore(store.values),
    valuesBefore,
    newState,
    writtenKeys,
    isCommitted,
  };
}

describe.each(SCENARIOS)("%s", (_, operation, method) => {
  test("a crash at any write leaves the whole old state or the whole new state", async () => {
    const { writtenKeys } = await commitWithFault(
      operation,
      method,
      () => false,
    );
    const rootWriteIndex = writtenKeys.indexOf(ROOT_KEY);
    expect(writtenKeys.length).toBeGreaterThan(2);

    for (const crashIndex of writtenKeys.keys()) {
      const { store, newState } = await commitWithFault(
        operation,
        method,
        (index) => index >= crashIndex,
      );
      expect(await loadState(store)).toEqual(
        crashIndex <= rootWriteIndex ? oldState : newState,
      );
    }
  });

  test("a failed write up to the root rejects and leaves every key as it was", async () => {
    const { writtenKeys } = await commitWithFault(
      operation,
      method,
      () => false,
    );

    for (
      let failedIndex = 0;
      failedIndex <= writtenKeys.indexOf(ROOT_KEY);
      failedIndex += 1
    ) {
      const { store, valuesBefore, isCommitted } = await commitWithFault(
        operation,
        method,
        (index) => index === failedIndex,
      );
      expect({ isCommitted, values: store.values }).toEqual({
        isCommitted: false,
        values: valuesBefore,
      });
    }
  });
});

test("the load after a crashed wipe removes the remaining pages", async () => {
  const { store } = await commitWithFault(
    deleteAllData(),
    "commitAndPurge",
    (index) => index > 0,
  );
  await loadState(store);
  expect([...store.values.keys()]).toEqual([ROOT_KEY]);
});

test("a root write that is applied but reports an error counts as committed", async () => {
  const store = await createSeededStore(oldState);
  const { storage, loaded } = await openStorage(store);
  const newState = applyOperation(
    addEntry(buildEntryDraft()),
    loaded.value,
  ).state;
  store.hooks.beforeWrite = (key, value) => {
    if (key !== ROOT_KEY) return;
    store.values.set(key, value);
    throw new Error("Injected error after the write");
  };
  await storage.commit(newState);
  expect(await loadState(store)).toEqual(newState);
});

test("an edit writes one page and the root, and removes one page", async () => {
  const { writtenKeys } = await commitWithFault(
    updateEntry(entries[120].id, { notes: "Edited" }),
    "commit",
    () => false,
  );
  expect(writtenKeys).toEqual([
    expect.stringContaining("/entries/"),
    ROOT_KEY,
    expect.stringContaining("/entries/"),
  ]);
});

test("records added one at a time fill whole pages", async () => {
  const store = createMemoryStore();
  const { storage } = await openStorage(store);
  for (let count = 1; count <= entries.length; count += 1)
    await storage.commit(buildState({ entries: entries.slice(0, count) }));
  expect(listPageKeys(store, "entries")).toHaveLength(3);
});

test("loading a new install writes nothing", async () => {
  const store = createMemoryStore();
  await loadState(store);
  expect(store.values.size).toBe(0);
});

test("the root is longer than the iOS manifest threshold", async () => {
  const store = await createSeededStore(buildState());
  expect(store.values.get(ROOT_KEY).length).toBeGreaterThan(1024);
});

describe("on a store that cannot hold a value over 1 MB", () => {
  const entry = buildEntry();
  const longText = "山".repeat(1000);
  const manyEntries = buildEntries(5000);

  test.each([
    [
      "700 tastings at maximum length",
      [entry],
      buildTastings(entry, 700, {
        nose: longText,
        palate: longText,
        finish: longText,
        serving: longText,
        notes: longText,
      }),
    ],
    [
      "5,000 entries with 25,000 tastings",
      manyEntries,
      manyEntries.flatMap((item) => buildTastings(item, 5)),
    ],
  ])("%s survive a restart", async (_, storedEntries, tastings) => {
    const state = buildState({ entries: storedEntries, tastings });
    const store = createMemoryStore();
    store.hooks.beforeWrite = (key, value) => {
      if (Buffer.byteLength(value) > MEGABYTE)
        throw new Error(`Value of ${key} exceeds 1 MB`);
    };
    await (await openStorage(store)).storage.commit(state);
    expect(await loadState(store)).toEqual(state);
  });
});
