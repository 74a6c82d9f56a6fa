import type { KeyValueStore } from "@valinch/storage/key-value-store";

type Fault = "read" | "write";

/** Wraps `store` so that its reads or writes fail on demand. */
export function createFaultyStore(
  store: KeyValueStore,
): KeyValueStore & { setFault(fault: Fault | null): void } {
  let activeFault: Fault | null = null;

  function runUnlessFaulty<Value>(
    fault: Fault,
    call: () => Promise<Value>,
  ): Promise<Value> {
    return fault === activeFault
      ? Promise.reject(new Error(`Injected ${fault} failure.`))
      : call();
  }

  return {
    getItem: (key) => runUnlessFaulty("read", () => store.getItem(key)),
    getAllKeys: () => runUnlessFaulty("read", () => store.getAllKeys()),
    setItem: (key, value) =>
      runUnlessFaulty("write", () => store.setItem(key, value)),
    multiRemove: (keys) =>
      runUnlessFaulty("write", () => store.multiRemove(keys)),
    setFault(fault) {
      activeFault = fault;
    },
  };
}
