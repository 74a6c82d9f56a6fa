import type { CollectionState } from "./collection-state";
import type { LimitKind } from "./limits";
import type { Result } from "./result";
import type { FieldErrors } from "./validation";

export interface OperationContext {
  now: Date;
  createId: () => string;
}

export type OperationError =
  | { code: "limit"; limit: LimitKind }
  | { code: "invalid"; fieldErrors: FieldErrors }
  | { code: "not-found" };

/** A pure state transition. The store runs it on the latest stored state and commits the result atomically. */
export type Operation<Value = void> = (
  state: CollectionState,
  context: OperationContext,
) => Result<{ state: CollectionState; value: Value }, OperationError>;

export function replaceRecord<Item extends { id: string }>(
  records: readonly Item[],
  replacement: Item,
): Item[] {
  return records.map((record) =>
    record.id === replacement.id ? replacement : record,
  );
}

export function createRecord<Fields extends object>(
  fields: Fields,
  { now, createId }: OperationContext,
) {
  const timestamp = now.toISOString();
  return {
    id: createId(),
    ...fields,
    createdAt: timestamp,
    updatedAt: timestamp,
  };
}

/** `updatedAt` always advances, so an edit wins a merge even after the clock was set back. */
export function updateRecord<Item extends { updatedAt: string }>(
  record: Item,
  fields: NoInfer<Partial<Item>>,
  now: Date,
): Item {
  const updatedAt = new Date(
    Math.max(now.getTime(), Date.parse(record.updatedAt) + 1),
  ).toISOString();
  return { ...record, ...fields, updatedAt };
}
