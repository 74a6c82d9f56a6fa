import {
  INITIAL_STATE,
  type CollectionState,
} from "@valinch/collection/collection-state";
import type { Operation, OperationError } from "@valinch/collection/operation";
import { err, ok, type Result } from "@valinch/collection/result";
import { deleteAllData } from "@valinch/collection/settings-operations";
import type { KeyValueStore } from "@valinch/storage/key-value-store";
import {
  createPagedStorage,
  type LoadFailure,
} from "@valinch/storage/paged-storage";
import { createStore } from "zustand";
import { persist } from "zustand/middleware";
import { createId } from "@/lib/create-id";
import { withStorageLock } from "@/lib/storage-lock";

export type LoadStatus = { code: "loading" } | { code: "ready" } | LoadFailure;
export type DispatchError = OperationError | { code: "storage" };
export type CollectionStore = ReturnType<typeof createCollectionStore>;

export function createCollectionStore(keyValueStore: KeyValueStore) {
  const storage = createPagedStorage(keyValueStore, createId);
  const loadStatus = createStore<LoadStatus>(() => ({ code: "loading" }));
  const persisted = createStore<CollectionState>()(
    persist(() => INITIAL_STATE, {
      name: "collection",
      skipHydration: true,
      storage: {
        async getItem() {
          const loaded = await storage.load();
          if (loaded.ok) return { state: loaded.value };
          loadStatus.setState(loaded.error, true);
          throw new Error(`load() failed with code ${loaded.error.code}`);
        },
        setItem: (_name, { state }) => storage.commit(state),
        removeItem: () => storage.commitAndPurge(INITIAL_STATE),
      },
    }),
  );
  persisted.persist.onFinishHydration(() =>
    loadStatus.setState({ code: "ready" }, true),
  );

  let queueTail: Promise<unknown> = Promise.resolve();

  function enqueueTask<Value>(task: () => Promise<Value>): Promise<Value> {
    const result = queueTail.then(() => withStorageLock(task));
    queueTail = result.catch(() => undefined);
    return result;
  }

  async function reloadIfStale(): Promise<void> {
    if (await storage.isStale()) await persisted.persist.rehydrate();
  }

  function runTransaction<Value>(
    operation: Operation<Value>,
    commit: typeof storage.commit,
  ) {
    return enqueueTask(async (): Promise<Result<Value, DispatchError>> => {
      await reloadIfStale();
      const result = operation(persisted.getState(), {
        now: new Date(),
        createId,
      });
      if (!result.ok) return result;
      // persist updates memory before it writes and never rolls back, so the write comes first.
      await commit(result.value.state);
      await persisted.setState(result.value.state, true);
      return ok(result.value.value);
    }).catch(() => err({ code: "storage" }));
  }

  return {
    getState: persisted.getState,
    getInitialState: persisted.getInitialState,
    subscribe: persisted.subscribe,
    loadStatus,
    load: () => enqueueTask(async () => persisted.persist.rehydrate()),
    /** Picks up what another browser tab has saved. A failure is reported by the next dispatch. */
    refresh: () => enqueueTask(reloadIfStale).catch(() => undefined),
    /** The only way to change the collection. Resolves after the write, and never rejects. */
    dispatch: <Value>(operation: Operation<Value>) =>
      runTransaction(operation, storage.commit),
    deleteAllData: () =>
      runTransaction(deleteAllData(), storage.commitAndPurge),
    repair: () =>
      enqueueTask(async () => {
        await storage.repair();
        await persisted.persist.rehydrate();
      }),
    readRawData: () => enqueueTask(storage.readRawData),
  };
}
