import { createRecord, type Operation } from "@valinch/collection/operation";
import { err, ok } from "@valinch/collection/result";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { planImport, restrictPlan } from "./plan";
import { findUnansweredQuestion, type Reading } from "./reading";

/** The records that an import added, as it added them. */
export interface ImportResult {
  entries: readonly ShelfEntry[];
  tastings: readonly Tasting[];
}

/** `keptCount` counts the imported records that stay because the user has written in them. */
export type UndoSummary = Record<
  keyof ImportResult,
  { removedCount: number; keptCount: number }
>;

/** Adds what `reading` has and the latest state lacks, or only `selectedKeys` of it. */
export function importReading(
  reading: Reading,
  selectedKeys?: ReadonlySet<string>,
): Operation<ImportResult> {
  return (state, context) => {
    const question = findUnansweredQuestion(reading);
    if (question)
      return err({
        code: "invalid",
        fieldErrors: { [question.id]: question.prompt },
      });
    const fullPlan = planImport(reading, state, context.now);
    const plan = selectedKeys ? restrictPlan(fullPlan, selectedKeys) : fullPlan;
    if (plan.exceededLimit)
      return err({ code: "limit", limit: plan.exceededLimit });

    const entriesByKey = new Map(plan.matchedEntries);
    const entries = plan.entries.map(({ key, identity, draft }) => {
      const entry = { ...createRecord(draft, context), ...identity };
      entriesByKey.set(key, entry);
      return entry;
    });
    const tastings: Tasting[] = [];
    for (const { entryKey, identity, draft } of plan.tastings) {
      const entry = entriesByKey.get(entryKey);
      if (!entry) return err({ code: "not-found" });
      const fields = { shelfEntryId: entry.id, ...draft };
      tastings.push({ ...createRecord(fields, context), ...identity });
    }

    return ok({
      state: {
        ...state,
        entries: state.entries.concat(entries),
        tastings: state.tastings.concat(tastings),
      },
      value: { entries, tastings },
    });
  };
}

function removeUnedited<Item extends { id: string; updatedAt: string }>(
  stored: readonly Item[],
  imported: readonly Item[],
  protectedIds?: ReadonlySet<string>,
) {
  const importedVersions = new Map(
    imported.map(({ id, updatedAt }) => [id, updatedAt]),
  );
  const records = stored.filter(
    ({ id, updatedAt }) =>
      importedVersions.get(id) !== updatedAt || protectedIds?.has(id),
  );
  const counts = {
    removedCount: stored.length - records.length,
    keptCount: records.filter(({ id }) => importedVersions.has(id)).length,
  };
  return { records, counts };
}

/** Removes what an import added, except edited records and entries that still have a tasting. */
export function undoImport(imported: ImportResult): Operation<UndoSummary> {
  return (state) => {
    const tastings = removeUnedited(state.tastings, imported.tastings);
    const entries = removeUnedited(
      state.entries,
      imported.entries,
      new Set(tastings.records.map(({ shelfEntryId }) => shelfEntryId)),
    );
    return ok({
      state: { ...state, entries: entries.records, tastings: tastings.records },
      value: { entries: entries.counts, tastings: tastings.counts },
    });
  };
}
