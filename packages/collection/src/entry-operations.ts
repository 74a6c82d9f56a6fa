import {
  applyStatusChange,
  pickStatusFields,
  type EntryStatus,
} from "./entry-status";
import { getRemainingCount } from "./limits";
import { toLocalDate } from "./local-date";
import {
  createRecord,
  replaceRecord,
  updateRecord,
  type Operation,
} from "./operation";
import { findRecord } from "./record-index";
import { err, ok } from "./result";
import {
  entryDraftSchema,
  type EntryDraft,
  type ShelfEntry,
} from "./shelf-entry";
import { removeUnsavedTasting } from "./unsaved-tastings";
import { validateFields } from "./validation";

export interface EntryChange {
  before: ShelfEntry;
  after: ShelfEntry;
}

export function addEntry(draft: EntryDraft): Operation<ShelfEntry> {
  return (state, context) => {
    const validated = validateFields(entryDraftSchema, draft);
    if (!validated.ok)
      return err({ code: "invalid", fieldErrors: validated.error });
    if (getRemainingCount(state, "entries", context.now) === 0)
      return err({ code: "limit", limit: "entries" });

    const entry = createRecord(validated.value, context);
    return ok({
      state: { ...state, entries: [...state.entries, entry] },
      value: entry,
    });
  };
}

export function updateEntry(
  entryId: string,
  changes: Partial<EntryDraft>,
): Operation<EntryChange> {
  return (state, { now }) => {
    const before = findRecord(state.entries, entryId);
    if (!before) return err({ code: "not-found" });
    const validated = validateFields(entryDraftSchema, {
      ...before,
      ...changes,
    });
    if (!validated.ok)
      return err({ code: "invalid", fieldErrors: validated.error });

    const after = updateRecord(before, validated.value, now);
    return ok({
      state: { ...state, entries: replaceRecord(state.entries, after) },
      value: { before, after },
    });
  };
}

export function changeEntryStatus(
  entryId: string,
  status: EntryStatus,
): Operation<EntryChange> {
  return (state, context) => {
    const entry = findRecord(state.entries, entryId);
    if (!entry) return err({ code: "not-found" });
    return updateEntry(
      entryId,
      applyStatusChange(entry, status, toLocalDate(context.now)),
    )(state, context);
  };
}

/** Restores `before` exactly. When the entry was edited since, only its status fields are restored. */
export function revertStatusChange({
  before,
  after,
}: EntryChange): Operation<EntryChange> {
  return (state, context) => {
    const current = findRecord(state.entries, before.id);
    if (current?.updatedAt !== after.updatedAt) {
      return updateEntry(before.id, pickStatusFields(before))(state, context);
    }
    return ok({
      state: { ...state, entries: replaceRecord(state.entries, before) },
      value: { before: current, after: before },
    });
  };
}

/** Deletes the entry and its tastings. */
export function deleteEntry(entryId: string): Operation {
  return (state) =>
    ok({
      state: {
        ...state,
        settings: removeUnsavedTasting(state.settings, entryId),
        entries: state.entries.filter((entry) => entry.id !== entryId),
        tastings: state.tastings.filter(
          (tasting) => tasting.shelfEntryId !== entryId,
        ),
      },
      value: undefined,
    });
}
