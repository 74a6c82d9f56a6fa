import { describe, expect, test } from "vitest";
import { parseBackup, restoreBackup, serializeBackup } from "../backup";
import {
  applyOperation,
  buildAsk,
  buildEntries,
  buildEntry,
  buildState,
  buildTasting,
  buildTastings,
  NOW,
  PRO_SETTINGS,
  runOperation,
} from "./builders";

const entry = buildEntry();
const records = {
  entries: [entry],
  tastings: [buildTasting(entry)],
  asks: [buildAsk()],
};
const backupText = serializeBackup(
  buildState({ ...records, settings: PRO_SETTINGS }),
  NOW,
);

function buildBackup(overrides = {}) {
  return {
    exportedAt: NOW.toISOString(),
    entries: [],
    tastings: [],
    asks: [],
    ...overrides,
  };
}

test("serializeBackup writes the records and no settings", () => {
  expect(JSON.parse(backupText)).toEqual({
    format: "valinch-backup",
    version: 1,
    ...buildBackup(records),
  });
});

describe("parseBackup", () => {
  test("accepts a byte-order mark", () => {
    expect(parseBackup(`\ufeff${backupText}`).value).toEqual(
      buildBackup(records),
    );
  });

  test.each([
    ["truncated", backupText.slice(0, -20)],
    ["foreign", '{"bottles":[]}'],
    ["foreign", "null"],
    ["foreign", ""],
    ["newer-version", backupText.replace('"version":1', '"version":2')],
  ])("reports %s (case %#)", (code, text) => {
    expect(parseBackup(text).error).toEqual({ code });
  });

  test("locates an invalid value", () => {
    expect(
      parseBackup(backupText.replace('"rating":85', '"rating":850')).error.path,
    ).toEqual(["tastings", 0, "rating"]);
  });

  test("rejects a tasting whose entry is missing", () => {
    expect(
      parseBackup(serializeBackup({ ...records, entries: [] }, NOW)).error.path,
    ).toEqual(["tastings", 0, "shelfEntryId"]);
  });
});

describe("restoreBackup", () => {
  const newerEntry = { ...entry, notes: "Newer", updatedAt: NOW.toISOString() };

  test.each([
    ["the device", newerEntry, entry],
    ["the backup", entry, newerEntry],
  ])("keeps the newer record from %s", (_, stored, incoming) => {
    const { state } = applyOperation(
      restoreBackup(buildBackup({ entries: [incoming] })),
      buildState({ entries: [stored] }),
    );
    expect(state.entries).toEqual([newerEntry]);
  });

  test("changes nothing the second time", () => {
    const { state } = applyOperation(
      restoreBackup(buildBackup(records)),
      buildState(),
    );
    expect(
      applyOperation(restoreBackup(buildBackup(records)), state).state,
    ).toEqual(state);
  });

  test("exceeds the free limits in an empty collection", () => {
    const entries = buildEntries(14);
    const backup = buildBackup({
      entries,
      tastings: buildTastings(entries[0], 25),
    });
    expect(
      applyOperation(restoreBackup(backup), buildState()).state,
    ).toMatchObject({ entries, tastings: backup.tastings });
  });

  test("refuses a merge that adds records past a limit", () => {
    const result = runOperation(
      restoreBackup(buildBackup({ entries: buildEntries(10) })),
      buildState({ entries: [entry] }),
    );
    expect(result.error).toEqual({ code: "limit", limit: "entries" });
  });

  test("updates records in a collection that is over the limit", () => {
    const { state } = applyOperation(
      restoreBackup(buildBackup({ entries: [newerEntry] })),
      buildState({ entries: [entry, ...buildEntries(13)] }),
    );
    expect(state.entries[0]).toEqual(newerEntry);
  });

  test("marks a pending question as failed", () => {
    const backup = buildBackup({
      asks: [buildAsk({ state: "pending", answer: null })],
    });
    expect(
      applyOperation(restoreBackup(backup), buildState()).state.asks[0].state,
    ).toBe("failed");
  });
});
