import { entryDraftSchema } from "@valinch/collection/shelf-entry";
import { tastingDraftSchema } from "@valinch/collection/tasting";
import fc from "fast-check";
import Papa from "papaparse";
import { describe, expect, test } from "vitest";
import { FIELD_LABELS } from "../fields";
import { interpretTable } from "../interpret-table";
import { buildCsv, CHOICES, loadTable, pluckField, readSheet } from "./helpers";

describe("names", () => {
  test.each([
    ["Brand,Name\nArdbeg,Ardbeg Ten", "Ardbeg Ten"],
    ["Distillery,Expression\nArdbeg,Uigeadail", "Ardbeg Uigeadail"],
    ["Distillery,Name\nOban,14 years", "Oban 14 years"],
    ["Distillery,Name\nTobermory,Ledaig 10", "Ledaig 10"],
    ["Distillery,Age\nOban,14", "Oban"],
    ['Name\n"Glen\n  Scotia"', "Glen Scotia"],
  ])("reads %j as %j", async (csv, expected) => {
    expect(pluckField((await readSheet(csv)).entries, "name")).toEqual([
      expected,
    ]);
  });

  test("shortens a long name and keeps it whole in the notes", async () => {
    const name = "x".repeat(78);
    expect(await readSheet(`Brand,Name\nOban,${name}`)).toMatchObject({
      entries: [
        {
          draft: {
            name: `Oban ${name.slice(4)}…`,
            notes: `Full name: Oban ${name}`,
          },
        },
      ],
      problems: [{ rowNumber: 2, isLeftOut: false }],
    });
  });

  test.each([
    ["Total,100", "is a total"],
    ["Name,Price", "repeats the headings"],
    ["```", "has no name"],
  ])("reports that %j %s", async (row, cause) => {
    expect(await readSheet(`Name,Price\nOban,60\n\n${row}`)).toMatchObject({
      entries: [{ rowNumber: 2 }],
      problems: [
        {
          rowNumber: 4,
          cause: expect.stringContaining(cause),
          isLeftOut: true,
        },
      ],
    });
  });

  test.each(["Talisker 10,57.1,", "Talisker 10,,Douglas Laing"])(
    "does not link %j to the catalogue",
    async (row) => {
      const { entries } = await readSheet(`Name,ABV,Bottler\n${row}`);
      expect(entries[0].draft.catalogueId).toBeNull();
    },
  );
});

describe("tasting text", () => {
  test.each([
    [",88", "has no date", "Rating: 88"],
    ["2026-01-02,", "has no rating", "Tasting date: 2 January 2026"],
    ["2026-01-02,B+", "“B+”", "Tasting date: 2 January 2026\nRating: B+"],
    ["2027-01-09,88", "future", "Tasting date: 9 January 2027\nRating: 88"],
    ["spring,88", "“spring”", "Tasting date: spring\nRating: 88"],
  ])(
    "goes to the bottle's notes for date and rating %j",
    async (cells, cause, notes) => {
      expect(
        await readSheet(`Name,Date,Rating,Nose\nOban,${cells},Salt`),
      ).toMatchObject({
        entries: [{ draft: { notes: `${notes}\nNose: Salt` } }],
        tastings: [],
        problems: [{ cause: expect.stringContaining(cause) }],
      });
    },
  );

  test("is kept whole in the bottle's notes past 1,000 characters", async () => {
    const nose = "n".repeat(1001);
    expect(
      await readSheet(`Name,Date,Rating,Nose\nOban,2026-01-02,88,${nose}`),
    ).toMatchObject({
      entries: [{ draft: { notes: `Nose, 2 January 2026: ${nose}` } }],
      tastings: [{ draft: { nose: `${nose.slice(2)}…` } }],
      problems: [{ isLeftOut: false }],
    });
  });

  test("is reported when it fits nowhere", async () => {
    const { problems } = await readSheet(
      `Name,Notes\nOban,${"n".repeat(4999)}the end`,
    );
    expect(problems).toMatchObject([
      {
        outcome: "Left out: the last 7 characters, from “the end”.",
        isLeftOut: true,
      },
    ]);
  });
});

describe("a sheet of both bottles and tastings", () => {
  const START = "Name,Price,Tasted,Rating\nOban 14,60,2026-01-02,88\n";

  test.each([
    ["repeats the purchase", "Oban 14,60,2026-02-02,90", 1],
    ["leaves the purchase blank", "oban 14yo,,2026-02-02,90", 1],
    ["has another price", "Oban 14,75,2026-02-02,90", 2],
    ["has no tasting", "Oban 14,60,,", 2],
    ["is a copy", "Oban 14,60,2026-01-02,88", 2],
  ])("counts bottles when a second row %s", async (_, row, expected) => {
    expect((await readSheet(START + row)).entries).toHaveLength(expected);
  });
});

test("a quantity gives that many bottles and one tasting", async () => {
  const { entries, tastings } = await readSheet(
    "Name,Qty,Tasted,Rating\nOban,3,2026-01-02,88",
  );
  expect([entries.length, tastings.length]).toEqual([3, 1]);
});

test("rows without a known status take the chosen one", async () => {
  const csv = "Name,Status\nOban,\nJura,open\nArran,lent";
  expect(await readSheet(csv, { defaultStatus: "finished" })).toMatchObject({
    entries: [
      { draft: { status: "finished", finishedAt: null, fillLevel: null } },
      { draft: { status: "open" } },
      { draft: { status: "finished", notes: "Status: lent" } },
    ],
  });
});

test("any cells give records that the collection's schemas accept", async () => {
  const headings = Object.values(FIELD_LABELS);
  const cell = fc.oneof(
    fc.string({ unit: "grapheme" }),
    fc.double().map(String),
    fc.constantFrom(
      "",
      "88",
      "3",
      "2026-01-02",
      "3/4/25",
      "open",
      "x".repeat(2600),
    ),
  );
  const rows = fc.array(fc.array(cell, { minLength: 12, maxLength: 12 }));
  await fc.assert(
    fc.asyncProperty(
      fc.shuffledSubarray(headings, { maxLength: 10 }),
      rows,
      async (header, cells) => {
        const { entries, tastings } = await readSheet(
          Papa.unparse([["Name", ...header], ["Oban"], ...cells]),
        );
        for (const { draft } of entries)
          expect(entryDraftSchema.parse(draft)).toEqual(draft);
        for (const { draft } of tastings)
          expect(tastingDraftSchema.parse(draft)).toEqual(draft);
      },
    ),
  );
});

describe("long work", () => {
  const loadLongTable = () => loadTable(buildCsv("Name", 2500, () => "Oban"));

  test("reports progress", async () => {
    const fractions = [];
    await interpretTable(await loadLongTable(), CHOICES, {
      onProgress: (fraction) => fractions.push(fraction),
    });
    expect(fractions).toEqual([0.4, 0.8]);
  });

  test("stops when aborted", async () => {
    const options = { signal: AbortSignal.abort() };
    await expect(
      interpretTable(await loadLongTable(), CHOICES, options),
    ).rejects.toThrow("aborted");
  });
});
