/** A phone runs one instance of the app, so it needs no lock between processes. */
export function withStorageLock<Value>(
  task: () => Promise<Value>,
): Promise<Value> {
  return task();
}
