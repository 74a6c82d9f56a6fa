import * as z from "zod/mini";
import type { CollectionRecords, CollectionState } from "./collection-state";
import { timestampSchema } from "./field-schemas";
import { failIfPending, guideAskSchema } from "./guide-ask";
import { parseJson } from "./json";
import { findExceededLimit } from "./limits";
import { mergeRecords, type MergeSummary } from "./merge";
import type { Operation } from "./operation";
import { indexEntriesById } from "./record-index";
import { err, ok, type Result } from "./result";
import { shelfEntrySchema } from "./shelf-entry";
import { tastingSchema } from "./tasting";

export const BACKUP_FORMAT = "valinch-backup";
export const BACKUP_VERSION = 1;
export const BACKUP_MAX_BYTES = 100 * 1024 * 1024;

export interface Backup extends CollectionRecords {
  exportedAt: string;
}

export type BackupError =
  | { code: "truncated" | "foreign" | "newer-version" }
  /** `path` locates the first invalid value, for example ["entries", 3, "abv"]. */
  | { code: "invalid-record"; path: readonly PropertyKey[] };

const headerSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int(),
});

const bodySchema = z.object({
  exportedAt: timestampSchema,
  entries: z.array(shelfEntrySchema),
  tastings: z.array(tastingSchema),
  asks: z.array(guideAskSchema),
});

export function serializeBackup(
  { entries, tastings, asks }: CollectionRecords,
  now: Date,
): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt: now.toISOString(),
    entries,
    tastings,
    asks,
  });
}

export function parseBackup(text: string): Result<Backup, BackupError> {
  // trim() also removes a byte-order mark.
  const json = parseJson(text.trim());
  if (json === undefined && text.includes(BACKUP_FORMAT))
    return err({ code: "truncated" });

  const header = headerSchema.safeParse(json);
  if (!header.success) return err({ code: "foreign" });
  if (header.data.version > BACKUP_VERSION)
    return err({ code: "newer-version" });

  const body = bodySchema.safeParse(json);
  if (!body.success)
    return err({
      code: "invalid-record",
      path: body.error.issues[0]?.path ?? [],
    });

  const entriesById = indexEntriesById(body.data.entries);
  const orphanIndex = body.data.tastings.findIndex(
    (tasting) => !entriesById.has(tasting.shelfEntryId),
  );
  if (orphanIndex >= 0)
    return err({
      code: "invalid-record",
      path: ["tastings", orphanIndex, "shelfEntryId"],
    });
  return ok(body.data);
}

export function previewRestore(
  state: CollectionState,
  backup: Backup,
  now: Date,
) {
  const { records, summary } = mergeRecords(state, {
    ...backup,
    asks: backup.asks.map(failIfPending),
  });
  const addedCounts = {
    entries: summary.entries.addedCount,
    tastings: summary.tastings.addedCount,
  };
  // A restore into an empty shelf is the one exception to the free limits.
  const exceededLimit =
    state.entries.length === 0
      ? null
      : findExceededLimit(state, addedCounts, now);
  return { records, summary, exceededLimit };
}

export function restoreBackup(backup: Backup): Operation<MergeSummary> {
  return (state, { now }) => {
    const { records, summary, exceededLimit } = previewRestore(
      state,
      backup,
      now,
    );
    if (exceededLimit) return err({ code: "limit", limit: exceededLimit });
    return ok({ state: { ...state, ...records }, value: summary });
  };
}
