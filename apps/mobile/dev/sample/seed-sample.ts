import { confirmAge } from "@valinch/collection/settings-operations";
import type { KeyValueStore } from "@valinch/storage/key-value-store";
import { createPagedStorage } from "@valinch/storage/paged-storage";
import { createId } from "@/lib/create-id";
import { generateCollection } from "./generate-collection";
import { createSampleCollection } from "./sample-collection";

/** Fills an empty shelf with the sample, or with `entryCount` generated entries when that is above 0. */
export async function seedSample(
  store: KeyValueStore,
  entryCount: number,
  seed: number,
): Promise<void> {
  const storage = createPagedStorage(store, createId);
  const loaded = await storage.load();
  if (!loaded.ok || loaded.value.entries.length > 0) return;

  const context = { now: new Date(), createId };
  const records =
    entryCount > 0
      ? generateCollection(entryCount, seed, context)
      : createSampleCollection(context);
  const confirmed = confirmAge()(
    {
      ...records,
      settings: { ...loaded.value.settings, defaultCurrency: "GBP" },
    },
    context,
  );
  if (confirmed.ok) await storage.commit(confirmed.value.state);
}
