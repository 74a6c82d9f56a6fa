import { setImmediate } from "node:timers/promises";

/** Groups the items of one event loop iteration. Each call settles as its batch does. */
export function createBatcher<Item>(
  maxBatchSize: number,
  processBatch: (items: Item[]) => Promise<void>,
): (item: Item) => Promise<void> {
  let openBatch: { items: Item[]; result: Promise<void> } | null = null;

  async function scheduleBatch(items: Item[]) {
    await setImmediate();
    if (openBatch?.items === items) openBatch = null;
    await processBatch(items);
  }

  return (item) => {
    if (openBatch === null || openBatch.items.length === maxBatchSize) {
      const items: Item[] = [];
      openBatch = { items, result: scheduleBatch(items) };
    }
    openBatch.items.push(item);
    return openBatch.result;
  };
}
