import { memoizeByIdentity } from "./memoize";
import type { ShelfEntry } from "./shelf-entry";
import type { Tasting } from "./tasting";

type RecordQuery<Value> = (
  entries: readonly ShelfEntry[],
  tastings: readonly Tasting[],
) => Value;

/** Caches `compute` by the identity of both arrays. */
export function memoizeByRecords<Value>(
  compute: RecordQuery<Value>,
): RecordQuery<Value> {
  const bindEntries = memoizeByIdentity((entries: readonly ShelfEntry[]) =>
    memoizeByIdentity((tastings: readonly Tasting[]) =>
      compute(entries, tastings),
    ),
  );
  return (entries, tastings) => bindEntries(entries)(tastings);
}
