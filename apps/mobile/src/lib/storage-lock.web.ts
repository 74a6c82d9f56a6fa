/** Serialises storage access across tabs. Browsers provide Web Locks on https and localhost only. */
export async function withStorageLock<Value>(
  task: () => Promise<Value>,
): Promise<Value> {
  return isSecureContext
    ? navigator.locks.request("valinch/storage", task)
    : task();
}
