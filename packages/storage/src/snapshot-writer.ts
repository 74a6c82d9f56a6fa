import type { CollectionState } from "@valinch/collection/collection-state";
import type { KeyValueStore } from "./key-value-store";
import { layOutPages, type Page } from "./page-layout";
import {
  listReferencedKeys,
  serializeRoot,
  type PageReference,
  type Root,
} from "./root";
import type { Snapshot } from "./snapshot";
import { getKeyPrefix, ROOT_KEY } from "./storage-keys";

function toReferences(pages: readonly Page<unknown>[]): PageReference[] {
  return pages.map(({ key, textLength }) => ({ key, textLength }));
}

/** Ignores failure: the sweep at the next load removes whatever remains. */
export async function removeKeysExcept(
  store: KeyValueStore,
  keys: readonly string[],
  retainedKeys: readonly string[],
): Promise<void> {
  const retained = new Set(retainedKeys);
  const obsoleteKeys = keys.filter((key) => !retained.has(key));
  if (obsoleteKeys.length > 0)
    await store.multiRemove(obsoleteKeys).catch(() => undefined);
}

async function writePendingPages(
  store: KeyValueStore,
  pages: readonly Page<unknown>[],
): Promise<void> {
  // allSettled, so that no write is still in flight when a failure is cleaned up.
  const results = await Promise.allSettled(
    pages.map(async (page) => {
      if (page.pendingText !== undefined)
        await store.setItem(page.key, page.pendingText);
      page.pendingText = undefined;
    }),
  );
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}

/**
 * Writes the changed pages under new keys, then the root, then removes the
 * replaced pages. The root write is the only commit point.
 */
export async function writeSnapshot(
  store: KeyValueStore,
  previous: Snapshot,
  state: CollectionState,
  createId: () => string,
): Promise<Snapshot> {
  const entries = layOutPages(
    state.entries,
    previous.pages.entries,
    () => getKeyPrefix("entries") + createId(),
  );
  const tastings = layOutPages(
    state.tastings,
    previous.pages.tastings,
    () => getKeyPrefix("tastings") + createId(),
  );
  const asks = layOutPages(
    state.asks,
    previous.pages.asks,
    () => getKeyPrefix("asks") + createId(),
  );
  const root: Root = {
    settings: state.settings,
    pages: {
      entries: toReferences(entries),
      tastings: toReferences(tastings),
      asks: toReferences(asks),
    },
    damagedKeys: previous.damagedKeys,
    unreadKeys: previous.unreadKeys,
  };
  const rootText = serializeRoot(root);
  const retainedKeys = listReferencedKeys(root);

  try {
    await writePendingPages(store, [...entries, ...tastings, ...asks]);
    await store.setItem(ROOT_KEY, rootText);
  } catch (error) {
    // A store can report an error for a write that it applied.
    const isCommitted = (await store.getItem(ROOT_KEY)) === rootText;
    if (!isCommitted) {
      await removeKeysExcept(store, retainedKeys, previous.retainedKeys);
      throw error;
    }
  }

  // Not awaited: the save is complete, and no root refers to these keys any more.
  void removeKeysExcept(store, previous.retainedKeys, retainedKeys);
  return {
    ...previous,
    state,
    rootText,
    pages: { entries, tastings, asks },
    retainedKeys,
  };
}
