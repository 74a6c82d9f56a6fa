import { findEntryBottle } from "@valinch/collection/catalogue-links";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import {
  buildDiaryIndex,
  getBottleSearchKey,
  getTastingSearchKey,
  insertMonthHeadings,
  listTastedRegions,
} from "@valinch/collection/diary-query";
import { buildRatingSeries } from "@valinch/collection/ratings";
import {
  getEntryTastings,
  indexEntriesById,
  sortTastingsNewestFirst,
} from "@valinch/collection/record-index";
import {
  getEntrySearchKey,
  getEntrySortKey,
  sortByName,
} from "@valinch/collection/shelf-query";
import { getPalate } from "@valinch/insights/palate";
import { listRatedEntries } from "@valinch/insights/rated-entries";
import { listSpending } from "@valinch/insights/spending";
import { readTastingFlavours } from "@valinch/insights/tasting-flavours";
import { runWhenIdle } from "@/lib/idle-tasks";
import type { CollectionStore } from "./collection-store";

/** Lets the launch or save that triggered the work finish painting. */
const START_DELAY_MS = 250;
const BATCH_SIZE = 50;

function* computeInBatches<Item>(
  records: readonly Item[],
  compute: (record: Item) => unknown,
) {
  for (let index = 0; index < records.length; index += BATCH_SIZE) {
    yield records.slice(index, index + BATCH_SIZE).forEach(compute);
  }
}

/** Every function called here is memoised. They are ordered by how soon a screen is likely to need them. */
function* fillCaches({ entries, tastings }: CollectionRecords) {
  yield* computeInBatches(entries, getEntrySearchKey);
  yield indexEntriesById(entries);
  yield* computeInBatches(entries, getEntrySortKey);
  yield sortByName(entries);
  yield* computeInBatches(entries, ({ id }) => getEntryTastings(tastings, id));
  yield sortTastingsNewestFirst(tastings);
  yield listTastedRegions(entries, tastings);
  yield insertMonthHeadings(sortTastingsNewestFirst(tastings));
  yield buildRatingSeries(sortTastingsNewestFirst(tastings));
  yield* computeInBatches(entries, findEntryBottle);
  yield listSpending(entries);
  yield* computeInBatches(tastings, readTastingFlavours);
  yield getPalate(tastings);
  yield listRatedEntries(entries, tastings);
  yield* computeInBatches(entries, getBottleSearchKey);
  yield* computeInBatches(tastings, getTastingSearchKey);
  yield buildDiaryIndex(entries, tastings);
}

/** Computes search keys, sort orders and flavours in idle time. Returns the function that stops it. */
export function startCacheWarmer(collection: CollectionStore): () => void {
  let cancelRun = runWhenIdle(
    fillCaches(collection.getState()),
    START_DELAY_MS,
  );
  const unsubscribe = collection.subscribe((state, previous) => {
    if (
      state.entries === previous.entries &&
      state.tastings === previous.tastings
    )
      return;
    cancelRun();
    cancelRun = runWhenIdle(fillCaches(state), START_DELAY_MS);
  });
  return () => {
    cancelRun();
    unsubscribe();
  };
}
