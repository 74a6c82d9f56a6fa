import { hasChangedFields } from "@valinch/collection/changed-fields";
import type { CollectionState } from "@valinch/collection/collection-state";
import { err, ok, type Result } from "@valinch/collection/result";
import type { KeyValueStore } from "./key-value-store";
import type { Snapshot } from "./snapshot";
import { readSnapshot } from "./snapshot-reader";
import { removeKeysExcept, writeSnapshot } from "./snapshot-writer";
import { getKeyPrefix, listDataKeys, ROOT_KEY } from "./storage-keys";

export type LoadFailure =
  | { code: "newer-version" }
  | { code: "unreadable" }
  | {
      code: "damaged";
      readableEntryCount: number;
      readableTastingCount: number;
    };

/** Stores a collection as copy-on-write pages. The caller must run one method at a time. */
export function createPagedStorage(
  store: KeyValueStore,
  createId: () => string,
) {
  let snapshot: Snapshot | null = null;

  function requireSnapshot(): Snapshot {
    if (!snapshot) throw new Error("Cannot write before load() has succeeded.");
    return snapshot;
  }

  async function sweepOrphanKeys({ retainedKeys }: Snapshot): Promise<void> {
    await removeKeysExcept(
      store,
      await listDataKeys(store).catch(() => []),
      retainedKeys,
    );
  }

  return {
    async load(): Promise<Result<CollectionState, LoadFailure>> {
      snapshot = null;
      const reading = await readSnapshot(store).catch(() => null);
      if (!reading) return err({ code: "unreadable" });
      if (reading.condition === "newer-version")
        return err({ code: "newer-version" });

      const { state } = reading.snapshot;
      if (reading.condition !== "intact") {
        return err({
          code: "damaged",
          readableEntryCount: state.entries.length,
          readableTastingCount: state.tastings.length,
        });
      }
      snapshot = reading.snapshot;
      await sweepOrphanKeys(snapshot);
      return ok(state);
    },

    /** True when another process, such as a second browser tab, has committed since. */
    async isStale(): Promise<boolean> {
      return (await store.getItem(ROOT_KEY)) !== requireSnapshot().rootText;
    },

    /** Rejects when the write fails; the stored state is then unchanged. */
    async commit(state: CollectionState): Promise<void> {
      const previous = requireSnapshot();
      if (!hasChangedFields(previous.state, state)) return;
      snapshot = await writeSnapshot(store, previous, state, createId);
    },

    /** Commits `state` and removes every other key, the damaged and unread ones included. */
    async commitAndPurge(state: CollectionState): Promise<void> {
      snapshot = await writeSnapshot(
        store,
        { ...requireSnapshot(), damagedKeys: [], unreadKeys: [] },
        state,
        createId,
      );
      await sweepOrphanKeys(snapshot);
    },

    /** Commits the readable records and keeps the unreadable keys, so that the next load() succeeds. */
    async repair(): Promise<void> {
      const reading = await readSnapshot(store);
      if (
        reading.condition === "intact" ||
        reading.condition === "newer-version"
      )
        return;

      const damagedKeys = [...reading.snapshot.damagedKeys];
      if (
        reading.condition === "damaged-root" &&
        reading.snapshot.rootText !== null
      ) {
        const rootCopyKey = getKeyPrefix("root") + createId();
        await store.setItem(rootCopyKey, reading.snapshot.rootText);
        damagedKeys.push(rootCopyKey);
      }
      await writeSnapshot(
        store,
        { ...reading.snapshot, damagedKeys },
        reading.snapshot.state,
        createId,
      );
    },

    /** Returns the text of every key, with null for a key that cannot be read. */
    async readRawData(): Promise<Record<string, string | null>> {
      const keys = [ROOT_KEY, ...(await listDataKeys(store))];
      return Object.fromEntries(
        await Promise.all(
          keys.map(async (key) => [
            key,
            await store.getItem(key).catch(() => null),
          ]),
        ),
      );
    },
  };
}
