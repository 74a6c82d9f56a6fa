import { buildEntry, NOW } from "@valinch/collection/test-builders";
import { expect, test } from "vitest";
import { exportShelfCsv } from "../export-csv";
import { planImport } from "../plan";
import { buildProState, importSheet, loadFixture, readSheet } from "./helpers";

const NO_FACTS = { distillery: null, region: null, ageYears: null };

test("a linked row takes the catalogue's facts, except ABV", async () => {
  const { entries } = await readSheet(loadFixture("pounds.csv"));
  expect(entries[0].draft).toMatchObject({
    distillery: expect.stringContaining("Yamazaki"),
    region: "Japan",
    ageYears: 12,
    abv: null,
  });
});

test("a row's own facts take precedence", async () => {
  const { entries } = await readSheet("Name,Distillery\nYamazaki 12,Suntory");
  expect(entries[0].draft.distillery).toBe("Suntory");
});

test("an unlinked row takes no facts", async () => {
  expect((await readSheet("Name\nYamazaki 18")).entries[0].draft).toMatchObject(
    NO_FACTS,
  );
});

test("an export of a linked entry without facts imports back equal", async () => {
  const state = buildProState({
    entries: [buildEntry({ catalogueId: "talisker-10", ...NO_FACTS })],
  });
  const imported = await importSheet(exportShelfCsv(state));
  expect(imported.state.entries).toEqual(state.entries);
});

test("a second import adds and reports nothing", async () => {
  const { state } = await importSheet("Name,Price\nOban 14,50\nOban 14,60");
  const reading = await readSheet("Name,Price\nOban 14,60\nOban 14,50");
  expect(planImport(reading, state, NOW)).toMatchObject({
    entries: [],
    problems: [],
  });
});

test.each([NO_FACTS, { distillery: "Suntory" }])(
  "the catalogue's facts are not compared with a stored %j",
  async (facts) => {
    const state = buildProState({
      entries: [buildEntry({ name: "Yamazaki 12", ...facts })],
    });
    expect(
      planImport(await readSheet("Name\nYamazaki 12"), state, NOW),
    ).toMatchObject({ entries: [], problems: [] });
  },
);
