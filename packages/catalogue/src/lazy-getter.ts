/** Returns a getter that calls `create` on first use, so that nothing is built at module load. */
export function createLazyGetter<Value extends object>(
  create: () => Value,
): () => Value {
  let value: Value | undefined;
  return () => (value ??= create());
}
