import { deleteEntry, updateEntry } from "@valinch/collection/entry-operations";
import {
  addTasting,
  updateTasting,
} from "@valinch/collection/tasting-operations";
import {
  applyOperation,
  buildEntries,
  buildEntry,
  buildState,
  buildTastingDraft,
  runOperation,
} from "@valinch/collection/test-builders";
import { describe, expect, test } from "vitest";
import { importReading, undoImport } from "../import-operations";
import {
  buildCsv,
  buildProState,
  importSheet,
  loadFixture,
  readSheet,
} from "./helpers";

const LOG =
  "Name,Date,Rating\nOban 14,2026-01-02,88\nTalisker 10,2026-01-03,90";

describe("importReading", () => {
  test.each([
    "whiskybase.csv",
    "german-excel.csv",
    "pounds.csv",
    "tasting-log.csv",
  ])("adds nothing at a second import of %s", async (fileName) => {
    const { state } = await importSheet(loadFixture(fileName));
    expect((await importSheet(loadFixture(fileName), state)).state).toEqual(
      state,
    );
  });

  test("joins tastings to new and stored entries", async () => {
    const entry = buildEntry();
    const { value } = await importSheet(LOG, buildState({ entries: [entry] }));
    expect(value).toMatchObject({
      entries: [{ name: "Oban 14" }],
      tastings: [
        { shelfEntryId: value.entries[0].id },
        { shelfEntryId: entry.id },
      ],
    });
  });

  test.each([
    ["entries", buildCsv("Name", 11, () => "Oban")],
    ["tastings", buildCsv("Name,Date,Rating", 21, () => "Oban,2026-01-02,88")],
  ])("refuses past the free limit of %s", async (limit, csv) => {
    const result = runOperation(
      importReading(await readSheet(csv)),
      buildState(),
    );
    expect(result.error).toEqual({ code: "limit", limit });
  });

  test("goes on after a purchase", async () => {
    const operation = importReading(await readSheet(LOG));
    const entries = buildEntries(9);
    expect(runOperation(operation, buildState({ entries })).ok).toBe(false);
    expect(
      applyOperation(operation, buildProState({ entries })).state.entries,
    ).toHaveLength(11);
  });

  test("adds only the selected rows", async () => {
    const reading = await readSheet(LOG);
    const keys = new Set([reading.entries[1].key, reading.tastings[1].key]);
    expect(
      applyOperation(importReading(reading, keys), buildState()).state,
    ).toMatchObject({
      entries: [{ name: "Talisker 10" }],
      tastings: [{ rating: 90 }],
    });
  });

  test("refuses while a question is unanswered", async () => {
    const reading = await readSheet(loadFixture("unclear.csv"));
    expect(runOperation(importReading(reading), buildState()).error.code).toBe(
      "invalid",
    );
  });
});

describe("undoImport", () => {
  async function undoAfter(createOperation) {
    const { state, value } = await importSheet(LOG);
    const changed = applyOperation(createOperation(value), state);
    return applyOperation(undoImport(value), changed.state);
  }

  test("restores the earlier state", async () => {
    const before = buildState({ entries: [buildEntry()] });
    const { state, value } = await importSheet(LOG, before);
    expect(applyOperation(undoImport(value), state).state).toEqual(before);
  });

  test("keeps an edited bottle", async () => {
    const { state } = await undoAfter(({ entries }) =>
      updateEntry(entries[0].id, { notes: "Mine" }),
    );
    expect(state).toMatchObject({ entries: [{ notes: "Mine" }], tastings: [] });
  });

  test("keeps an edited tasting and its bottle", async () => {
    const { state } = await undoAfter(({ tastings }) =>
      updateTasting(tastings[0].id, { nose: "Salt" }),
    );
    expect(state).toMatchObject({
      entries: [{ name: "Oban 14" }],
      tastings: [{ nose: "Salt" }],
    });
  });

  test("keeps the bottle of a later tasting", async () => {
    const result = await undoAfter(({ entries }) =>
      addTasting(entries[0].id, buildTastingDraft()),
    );
    expect(result).toMatchObject({
      state: { entries: [{ name: "Oban 14" }], tastings: [{ rating: 85 }] },
      value: { entries: { removedCount: 1, keptCount: 1 } },
    });
  });

  test("skips records that were deleted since", async () => {
    const { value } = await undoAfter(({ entries }) =>
      deleteEntry(entries[0].id),
    );
    expect(value.entries).toEqual({ removedCount: 1, keptCount: 0 });
  });
});
