import {
  buildEntries,
  buildEntry,
  buildState,
  buildTasting,
  NOW,
} from "@valinch/collection/test-builders";
import { describe, expect, test } from "vitest";
import { planImport, restrictPlan, selectFittingKeys } from "../plan";
import { buildCsv, buildProState, pluckField, readSheet } from "./helpers";

async function planSheet(csv, records = {}) {
  return planImport(await readSheet(csv), buildState(records), NOW);
}

describe("bottles", () => {
  test("match by count", async () => {
    const plan = await planSheet("Name\nOban 14\nOban 14\nOban 14", {
      entries: [buildEntry({ name: "oban 14 Years Old", abv: 43 })],
    });
    expect([plan.entries.length, plan.existingCounts.entries]).toEqual([2, 1]);
  });

  test("pair with their closest counterpart", async () => {
    const plan = await planSheet("Name,Price\nOban 14,50\nOban 14,60", {
      entries: [buildEntry({ name: "Oban 14", pricePaid: 60, status: "open" })],
    });
    expect(pluckField(plan.entries, "pricePaid")).toEqual([50]);
  });

  test("match through the catalogue", async () => {
    const plan = await planSheet("Name\nTalisker 10", {
      entries: [
        buildEntry({ name: "Dad’s Talisker", catalogueId: "talisker-10" }),
      ],
    });
    expect(plan.entries).toEqual([]);
  });

  test.each([
    ["ABV", "50", { abv: 45 }],
    ["Age", "12", { ageYears: 8 }],
    ["Distillery", "Four Roses", { distillery: "Heaven Hill" }],
  ])("differ by %s", async (heading, cell, fields) => {
    const plan = await planSheet(`Name,${heading}\nSmall Batch,${cell}`, {
      entries: [buildEntry({ name: "Small Batch", ...fields })],
    });
    expect(plan.entries).toHaveLength(1);
  });

  test("report what only the file says about a stored bottle", async () => {
    const plan = await planSheet("Name,Price,Notes\nTalisker 10,40,A gift", {
      entries: [buildEntry()],
    });
    expect(plan.problems).toMatchObject([
      {
        rowNumber: 2,
        cause: expect.stringContaining("Price paid, Bottle notes"),
      },
    ]);
  });
});

describe("defaultStatusCount", () => {
  const CSV = "Name,Status,Qty\nOban,,3\nJura,open,1";

  test.each([
    [0, 3],
    [1, 2],
    [3, 0],
  ])("with %i of 3 on the shelf is %i", async (storedCount, expected) => {
    const entries = Array.from({ length: storedCount }, () =>
      buildEntry({ name: "Oban" }),
    );
    expect((await planSheet(CSV, { entries })).defaultStatusCount).toBe(
      expected,
    );
  });

  test("follows the selection", async () => {
    const plan = await planSheet(CSV);
    expect(
      restrictPlan(plan, new Set([plan.entries[0].key])).defaultStatusCount,
    ).toBe(1);
  });
});

describe("tastings", () => {
  const CSV = "Name,Date,Rating,Nose\nTalisker 10,2026-06-01,85,Smoke";
  const [entry, twin] = [buildEntry(), buildEntry()];

  test("match on any bottle of the bottling", async () => {
    const tastings = [buildTasting(twin, { nose: "Smoke" })];
    expect(
      (await planSheet(CSV, { entries: [entry, twin], tastings })).tastings,
    ).toEqual([]);
  });

  test("with the same day and rating but other text are new", async () => {
    const tastings = [buildTasting(entry, { nose: "Brine" })];
    expect(
      (await planSheet(CSV, { entries: [entry], tastings })).tastings,
    ).toHaveLength(1);
  });

  test("edited since an import are reported, not added again", async () => {
    const tastings = [
      buildTasting(entry, {
        nose: "Smoke, brine",
        updatedAt: NOW.toISOString(),
      }),
    ];
    expect(await planSheet(CSV, { entries: [entry], tastings })).toMatchObject({
      tastings: [],
      problems: [{ rowNumber: 2 }],
    });
  });
});

describe("free limits", () => {
  // 12 bottles with 3 tastings each.
  const CSV = buildCsv(
    "Name,Date,Rating",
    36,
    (index) => `Malt ${index % 12},2026-01-02,${50 + index}`,
  );

  test("are reported beforehand", async () => {
    expect(await planSheet(CSV, { entries: buildEntries(3) })).toMatchObject({
      exceededLimit: "entries",
      remainingCounts: { entries: 7, tastings: 20 },
    });
  });

  test("do not apply with Pro", async () => {
    expect(
      planImport(await readSheet(CSV), buildProState(), NOW).exceededLimit,
    ).toBeNull();
  });

  test("are filled by the default selection", async () => {
    const plan = await planSheet(CSV, { entries: buildEntries(3) });
    const { entries, tastings, exceededLimit } = restrictPlan(
      plan,
      selectFittingKeys(plan),
    );
    expect([entries.length, tastings.length, exceededLimit]).toEqual([
      7,
      20,
      null,
    ]);
  });

  test("drop a selected tasting whose bottle is not selected", async () => {
    const plan = await planSheet(CSV);
    expect(
      restrictPlan(plan, new Set([plan.tastings[0].key])).tastings,
    ).toEqual([]);
  });
});
