import { describe, expect, test } from "vitest";
import { getDrafts, pluckField, readColumn, readSheet } from "./helpers";

test.each([
  [
    "ABV",
    ["0.43", "58.5", "46.7%", "100 proof", "4.6E+01"],
    "abv",
    [43, 58.5, 46.7, 50, 46],
  ],
  ["Proof", ["101", "45%", "90°"], "abv", [50.5, 45, 45]],
  [
    "Age",
    ["10 Y/O", "12.0", "NAS", "-", "n/a"],
    "ageYears",
    [10, 12, null, null, null],
  ],
  [
    "Size",
    ["700", "0,7", "1L", "5 cl", "50", "1,000"],
    "sizeMl",
    [700, 700, 1000, 50, 50, 1000],
  ],
  ["Size", ["70", "100", "5"], "sizeMl", [700, 1000, 50]],
  ["Size (cl)", ["50"], "sizeMl", [500]],
  ["Fill", ["75%", "3/4", "half", "1", "40"], "fillLevel", [75, 75, 50, 1, 40]],
  ["Fill", ["0.25", "1"], "fillLevel", [25, 100]],
  ["Fill", ["0", "40", "100"], "status", ["finished", "open", "owned"]],
  [
    "Status",
    ["SEALED", "Geöffnet", "wish list", "Empty."],
    "status",
    ["owned", "open", "wishlist", "finished"],
  ],
  ["Opened?", ["yes", "no", "2026-01-02"], "status", ["open", "owned", "open"]],
  ["Opened?", ["yes", "2026-01-02"], "openedAt", [null, "2026-01-02"]],
  ["Price (€)", ["40", "£40"], "currency", ["EUR", "GBP"]],
  ["Currency", ["eur", "ＥＵＲ", "KES"], "currency", ["EUR", "EUR", "KES"]],
  [
    "Region",
    ["highlands", "Lowland", "LOWLANDS"],
    "region",
    ["Highland", "Lowland", "Lowland"],
  ],
])("reads %s %j as %s", async (heading, cells, field, expected) => {
  const { entries, problems } = await readColumn(heading, cells);
  expect(pluckField(entries, field)).toEqual(expected);
  expect(problems).toEqual([]);
});

test.each([
  ["Age", "5-7YO", "ageYears"],
  ["Age", "<3", "ageYears"],
  ["ABV", "#N/A", "abv"],
  ["Price paid", "gift", "pricePaid"],
  ["Price paid", "-5", "pricePaid"],
  ["Purchase date", "31/02/2025", "purchaseDate"],
  ["Purchase date", "May 2020", "purchaseDate"],
  ["Purchase date", "2019", "purchaseDate"],
  ["Fill level", "140", "fillLevel"],
  ["Distillery", "x".repeat(201), "distillery"],
])("keeps the row when %s is %j", async (heading, cell, field) => {
  expect(await readColumn(heading, [cell])).toMatchObject({
    entries: [{ draft: { [field]: null, notes: `${heading}: ${cell}` } }],
    problems: [{ rowNumber: 2, isLeftOut: false }],
  });
});

test("stores no price in a guessed currency", async () => {
  const { entries } = await readSheet("Name,Price,Currency\nOban,900,crowns");
  expect(getDrafts(entries)).toMatchObject([
    { pricePaid: null, notes: "Price paid: 900\nCurrency: crowns" },
  ]);
});

test("reports a price that contradicts its currency cell", async () => {
  expect(await readSheet("Name,Price,Currency\nOban,$60,EUR")).toMatchObject({
    entries: [{ draft: { currency: "USD", notes: "Currency: EUR" } }],
    problems: [{ rowNumber: 2 }],
  });
});

describe("dates", () => {
  test.each([
    "2025-03-04",
    "2025/3/4",
    "20250304",
    "2025-03-04T23:30:00Z",
    "4 Mar 2025",
    "04-MAR-25",
    "March 4th, 2025",
    "Tuesday, 4 March 2025",
    "4. März 2025",
    "Mar 4, 2025 at 9:15 PM",
    "45720",
    "45720.75",
  ])("reads %j", async (cell) => {
    expect(await readColumn("Bought", [cell])).toMatchObject({
      entries: [{ draft: { purchaseDate: "2025-03-04" } }],
      questions: [],
    });
  });

  test.each([
    ["23/8/25", "2025-04-03"],
    ["8/23/25", "2025-03-04"],
  ])("takes the column's order from %s", async (evidence, expected) => {
    expect(await readColumn("Bought", ["3/4/25", evidence])).toMatchObject({
      entries: [{ draft: { purchaseDate: expected } }, {}],
      questions: [],
    });
  });

  test.each([[["3/4/25", "23/8/25", "8/23/25"]], [["3/4/25", "23 Aug 2025"]]])(
    "asks about %j",
    async (cells) => {
      const { questions } = await readColumn("Bought", cells);
      expect(questions[0].options).toMatchObject([
        { label: "Day first", description: "3 April 2025" },
        { label: "Month first", description: "4 March 2025" },
      ]);
    },
  );

  test("applies the answer", async () => {
    const answers = { "date-order:0:1": "month-first" };
    expect(await readColumn("Bought", ["3/4/25"], { answers })).toMatchObject({
      entries: [{ draft: { purchaseDate: "2025-03-04" } }],
      questions: [{ answer: "month-first" }],
    });
  });

  test("rejects a finished date before the opened date", async () => {
    const { entries } = await readSheet(
      "Name,Opened,Finished\nOban,2026-02-01,2026-01-01",
    );
    expect(entries[0].draft).toMatchObject({
      status: "finished",
      finishedAt: null,
    });
  });
});

describe("decimal marks", () => {
  test.each([
    ["54,90", 1250],
    ["54.90", 1.25],
  ])("takes the column's mark from %s", async (evidence, expected) => {
    expect(await readColumn("Price", ["1.250", evidence])).toMatchObject({
      entries: [{ draft: { pricePaid: expected } }, {}],
      questions: [],
    });
  });

  test.each([
    ["Price", ["£1,200", "35"], [1200, 35]],
    ["Price", ["$1,200", "¥12,000", "1,200 GBP"], [1200, 12000, 1200]],
    ["Price", ["1.250 €"], [1250]],
    ["Price", ["54,90 €", "£1,200"], [54.9, 1200]],
    ["Price (£)", ["1,200"], [1200]],
    ["Preis in EUR", ["1.250"], [1250]],
  ])(
    "reads thousands in %s %j without asking",
    async (heading, cells, expected) => {
      const { entries, questions } = await readColumn(heading, cells);
      expect([pluckField(entries, "pricePaid"), questions]).toEqual([
        expected,
        [],
      ]);
    },
  );

  test("asks when no amount shows the mark", async () => {
    const { questions } = await readColumn("Price", ["40", "1.250"]);
    expect(questions).toMatchObject([
      {
        example: "1.250",
        options: [{ description: "1250" }, { description: "1.25" }],
      },
    ]);
  });

  test("applies the answer", async () => {
    const answers = { "decimal-mark:0:1": "." };
    const { entries } = await readColumn("Price", ["1.250"], { answers });
    expect(entries[0].draft.pricePaid).toBe(1.25);
  });
});

describe("ratings", () => {
  const readRatings = (heading, cells, choices) =>
    readColumn(heading, cells, choices, { Date: "2026-01-02" });

  test.each([
    ["Rating", ["88", "9", "86.5 points"], [88, 9, 87]],
    ["Rating", ["4", "8,5"], [40, 85]],
    ["Stars", ["4", "3.5"], [80, 70]],
    ["Score (1-10)", ["4"], [40]],
    [
      "Rating",
      ["4/5", "8.5 / 10", "★★★½☆", "2 stars", "9%"],
      [80, 85, 70, 40, 9],
    ],
  ])("reads %s %j", async (heading, cells, expected) => {
    const { tastings, questions } = await readRatings(heading, cells);
    expect(pluckField(tastings, "rating")).toEqual(expected);
    expect(questions).toEqual([]);
  });

  test.each([
    [
      ["3", "4.5"],
      ["5", "10", "100"],
    ],
    [
      ["7", "8", "85"],
      ["10", "100"],
    ],
    [
      ["15", "18"],
      ["20", "100"],
    ],
  ])("asks about %j", async (cells, expected) => {
    const { questions } = await readRatings("Rating", cells);
    expect(questions[0].options.map(({ value }) => value)).toEqual(expected);
  });

  test("applies the answer", async () => {
    const answers = { "rating-scale:0:1": "10" };
    const { tastings } = await readRatings("Rating", ["4.5"], { answers });
    expect(tastings[0].draft.rating).toBe(45);
  });
});

test("a totals row does not affect the rating scale", async () => {
  expect(
    await readSheet("Name,Date,Stars\nOban,2026-01-02,4\nTotal,,13.5"),
  ).toMatchObject({
    tastings: [{ draft: { rating: 80 } }],
    questions: [],
  });
});
