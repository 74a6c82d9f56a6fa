/**
 * An in-memory KeyValueStore. `hooks.beforeRead` and `hooks.beforeWrite`
 * inject faults by throwing; a removal is a write whose value is undefined.
 */
export function createMemoryStore(initialValues = []) {
  const values = new Map(initialValues);
  const hooks = { beforeRead: (_key) => {}, beforeWrite: (_key, _value) => {} };
  return {
    values,
    hooks,
    async getItem(key) {
      hooks.beforeRead(key);
      return values.get(key) ?? null;
    },
    async setItem(key, value) {
      hooks.beforeWrite(key, value);
      values.set(key, value);
    },
    async multiRemove(keys) {
      for (const key of keys) {
        hooks.beforeWrite(key, undefined);
        values.delete(key);
      }
    },
    async getAllKeys() {
      return [...values.keys()];
    },
  };
}
