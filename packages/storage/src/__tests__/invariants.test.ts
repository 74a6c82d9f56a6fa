import {
  parseBackup,
  restoreBackup,
  serializeBackup,
} from "@valinch/collection/backup";
import {
  addEntry,
  changeEntryStatus,
  deleteEntry,
  updateEntry,
} from "@valinch/collection/entry-operations";
import { ENTRY_STATUSES } from "@valinch/collection/entry-status";
import { FREE_LIMITS } from "@valinch/collection/limits";
import {
  deleteAllData,
  setEntitlement,
} from "@valinch/collection/settings-operations";
import {
  addTasting,
  deleteTasting,
  updateTasting,
} from "@valinch/collection/tasting-operations";
import {
  applyOperation,
  buildEntries,
  buildEntryDraft,
  buildState,
  buildTastingDraft,
  buildTastings,
  NOW,
  runOperation,
} from "@valinch/collection/test-builders";
import fc from "fast-check";
import { expect, test } from "vitest";
import { createSeededStore, loadState, openStorage } from "./storage-helpers";

const ENTITLEMENT = {
  productId: "pro.yearly",
  expiresAt: "2099-01-01T00:00:00.000Z",
};

function pickId(records, index) {
  return records[index % records.length]?.id ?? "unknown";
}

const OPERATION_FACTORIES = {
  addEntry: ({ text }) => addEntry(buildEntryDraft({ notes: text })),
  updateEntry: ({ index, text }, state) =>
    updateEntry(pickId(state.entries, index), { notes: text }),
  changeStatus: ({ index, status }, state) =>
    changeEntryStatus(pickId(state.entries, index), status),
  deleteEntry: ({ index }, state) => deleteEntry(pickId(state.entries, index)),
  addTasting: ({ index, text }, state) =>
    addTasting(pickId(state.entries, index), buildTastingDraft({ nose: text })),
  updateTasting: ({ index, text }, state) =>
    updateTasting(pickId(state.tastings, index), { notes: text }),
  deleteTasting: ({ index }, state) =>
    deleteTasting(pickId(state.tastings, index)),
  togglePro: (_, state) =>
    setEntitlement(state.settings.isPro ? null : ENTITLEMENT),
  deleteAll: () => deleteAllData(),
  import: (_action, _state, backupText) =>
    restoreBackup(parseBackup(backupText).value),
};

const actionsArbitrary = fc.array(
  fc.record({
    type: fc.oneof(
      fc.constantFrom("addEntry", "addTasting"),
      fc.constantFrom(...Object.keys(OPERATION_FACTORIES), "restart", "export"),
    ),
    index: fc.nat(),
    text: fc.string({ unit: "binary" }),
    status: fc.constantFrom(...ENTRY_STATUSES),
  }),
  { minLength: 20, maxLength: 60 },
);

/** Calls `checkStep` after each committed action of seeded random runs. */
async function checkRandomRuns(checkStep) {
  const property = fc.asyncProperty(actionsArbitrary, async (actions) => {
    const entries = buildEntries(8);
    const store = await createSeededStore(
      buildState({
        entries,
        tastings: entries.flatMap((entry) => buildTastings(entry, 2)),
      }),
    );
    let { storage, loaded } = await openStorage(store);
    let state = loaded.value;
    let backupText = serializeBackup(state, NOW);

    for (const action of actions) {
      if (action.type === "restart") {
        ({ storage, loaded } = await openStorage(store));
        state = loaded.value;
      } else if (action.type === "export") {
        backupText = serializeBackup(state, NOW);
      } else {
        const result = runOperation(
          OPERATION_FACTORIES[action.type](action, state, backupText),
          state,
        );
        if (!result.ok) continue;
        await storage.commit(result.value.state);
        await checkStep({
          action,
          before: state,
          after: result.value.state,
          store,
        });
        state = result.value.state;
      }
    }
  });
  await fc.assert(property, { seed: 20270108, numRuns: 100 });
}

test("no tasting is ever an orphan", () =>
  checkRandomRuns(({ after }) => {
    const entryIds = after.entries.map((entry) => entry.id);
    expect(
      after.tastings.filter(
        (tasting) => !entryIds.includes(tasting.shelfEntryId),
      ),
    ).toEqual([]);
  }));

test("a free collection grows past a limit only by a restore into an empty one", () =>
  checkRandomRuns(({ action, before, after }) => {
    if (
      before.settings.isPro ||
      (action.type === "import" && before.entries.length === 0)
    )
      return;
    for (const table of ["entries", "tastings"]) {
      expect(after[table].length).toBeLessThanOrEqual(
        Math.max(FREE_LIMITS[table], before[table].length),
      );
    }
  }));

test("finishedAt is set exactly for finished entries", () =>
  checkRandomRuns(({ after }) => {
    expect(
      after.entries.filter(
        (entry) =>
          (entry.status === "finished") !== (entry.finishedAt !== null),
      ),
    ).toEqual([]);
  }));

test("the stored state always equals the committed state", () =>
  checkRandomRuns(async ({ after, store }) => {
    expect(await loadState(store)).toEqual(after);
  }));

test("an export always imports back equal", () =>
  checkRandomRuns(({ after }) => {
    const backup = parseBackup(serializeBackup(after, NOW)).value;
    expect(
      applyOperation(restoreBackup(backup), {
        ...buildState(),
        settings: after.settings,
      }).state,
    ).toEqual(after);
  }));
