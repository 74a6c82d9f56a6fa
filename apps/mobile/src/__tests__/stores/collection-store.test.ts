import { createCollectionStore } from "@/stores/collection-store";
import { addEntry, deleteEntry } from "@valinch/collection/entry-operations";
import {
  buildEntries,
  buildEntry,
  buildEntryDraft,
  buildState,
  buildTastingDraft,
  PRO_SETTINGS,
} from "@valinch/collection/test-builders";
import { addTasting } from "@valinch/collection/tasting-operations";
import { ROOT_KEY } from "@valinch/storage/storage-keys";
import { createSeededStore, loadState } from "@valinch/storage/test-helpers";
import {
  openCollection,
  openSeededCollection,
} from "../helpers/open-collection";

const STORAGE_FAILURE = { ok: false, error: { code: "storage" } };

function addNamedEntry(collection, name) {
  return collection.dispatch(addEntry(buildEntryDraft({ name })));
}

function listNames({ entries }) {
  return entries.map(({ name }) => name);
}

describe("a failed write", () => {
  test("leaves memory as it is on disk", async () => {
    const { store, collection } = await openSeededCollection({
      entries: buildEntries(2),
    });
    store.setFault("write");
    expect(await addNamedEntry(collection, "Oban 14")).toEqual(STORAGE_FAILURE);
    expect(collection.getState()).toEqual(await loadState(store));
  });

  test("is never visible to subscribers", async () => {
    const { store, collection } = await openSeededCollection();
    const publishedStates = [];
    collection.subscribe((state) => publishedStates.push(state));
    store.setFault("write");
    await addNamedEntry(collection, "Oban 14");
    expect(publishedStates).toEqual([]);
  });

  test("does not affect the next dispatch", async () => {
    const { store, collection } = await openSeededCollection();
    store.setFault("write");
    await addNamedEntry(collection, "Oban 14");
    store.setFault(null);
    await addNamedEntry(collection, "Ardbeg 10");
    expect(listNames(await loadState(store))).toEqual(["Ardbeg 10"]);
  });
});

describe("concurrent dispatches", () => {
  const names = ["Oban 14", "Ardbeg 10", "Yamazaki 12"];

  test("are all stored, in order", async () => {
    const { store, collection } = await openSeededCollection();
    await Promise.all(names.map((name) => addNamedEntry(collection, name)));
    expect(listNames(await loadState(store))).toEqual(names);
  });

  test("cannot exceed the free limit", async () => {
    const { collection } = await openSeededCollection({
      entries: buildEntries(9),
    });
    const results = await Promise.all(
      names.map((name) => addNamedEntry(collection, name)),
    );
    expect(results.map(({ ok }) => ok)).toEqual([true, false, false]);
  });
});

describe("two stores on one key-value store", () => {
  test("keep each other's records", async () => {
    const { store, collection } = await openSeededCollection();
    const otherCollection = await openCollection(store);
    await addNamedEntry(collection, "Oban 14");
    await addNamedEntry(otherCollection, "Ardbeg 10");
    expect(listNames(await loadState(store))).toEqual(["Oban 14", "Ardbeg 10"]);
  });

  test("see each other's records after a refresh", async () => {
    const { store, collection } = await openSeededCollection();
    await addNamedEntry(await openCollection(store), "Oban 14");
    await collection.refresh();
    expect(listNames(collection.getState())).toEqual(["Oban 14"]);
  });

  test("refuse a tasting of an entry that the other has deleted", async () => {
    const entry = buildEntry();
    const { store, collection } = await openSeededCollection({
      entries: [entry],
    });
    await (await openCollection(store)).dispatch(deleteEntry(entry.id));
    const result = await collection.dispatch(
      addTasting(entry.id, buildTastingDraft()),
    );
    expect(result.error).toEqual({ code: "not-found" });
  });
});

describe.each([
  ["damaged", '{"version":1,"sett'],
  ["newer-version", '{"version":2}'],
])("after a load that failed as %s", (code, rootText) => {
  test.each([
    ["dispatch", (collection) => addNamedEntry(collection, "Oban 14")],
    ["deleteAllData", (collection) => collection.deleteAllData()],
  ])("%s writes nothing", async (_name, attemptWrite) => {
    const store = await createSeededStore(
      buildState({ entries: buildEntries(2) }),
    );
    store.values.set(ROOT_KEY, rootText);
    const valuesBefore = new Map(store.values);
    const collection = await openCollection(store);
    expect(collection.loadStatus.getState().code).toBe(code);
    expect(await attemptWrite(collection)).toEqual(STORAGE_FAILURE);
    expect(store.values).toEqual(valuesBefore);
  });
});

test("a dispatch after a failed read keeps the stored records", async () => {
  const entries = buildEntries(2);
  const { store } = await openSeededCollection({ entries });
  store.setFault("read");
  const collection = await openCollection(store);
  store.setFault(null);
  expect(await addNamedEntry(collection, "Oban 14")).toEqual(STORAGE_FAILURE);
  expect((await loadState(store)).entries).toEqual(entries);
});

test("a dispatch before load keeps the stored records", async () => {
  const entries = buildEntries(2);
  const { store } = await openSeededCollection({ entries });
  expect(await addNamedEntry(createCollectionStore(store), "Oban 14")).toEqual(
    STORAGE_FAILURE,
  );
  expect((await loadState(store)).entries).toEqual(entries);
});

test("deleteAllData keeps only the Pro status", async () => {
  const { store, collection } = await openSeededCollection({
    entries: buildEntries(2),
    settings: PRO_SETTINGS,
  });
  await collection.deleteAllData();
  expect(await store.getAllKeys()).toEqual([ROOT_KEY]);
  expect((await loadState(store)).settings).toMatchObject({
    ...PRO_SETTINGS,
    ageConfirmedAt: null,
    installId: null,
  });
});
