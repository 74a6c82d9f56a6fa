import Papa from "papaparse";
import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { describe, expect, test } from "vitest";
import { getDrafts, loadFixture, readSheet, buildXlsx } from "./helpers";

const readFixture = (fileName) => readSheet(loadFixture(fileName));

describe("whiskybase.csv", () => {
  test("gives three bottles", async () => {
    const { entries } = await readFixture("whiskybase.csv");
    expect(getDrafts(entries)).toMatchObject([
      {
        name: "Benromach 15-year-old",
        status: "owned",
        pricePaid: 62.5,
        currency: "EUR",
        purchaseDate: null,
      },
      {
        name: "Benromach 15-year-old",
        status: "finished",
        pricePaid: 55,
        currency: "GBP",
        finishedAt: null,
      },
      {
        name: "Old Forester 1920 Prohibition Style",
        status: "open",
        abv: 57.5,
        pricePaid: null,
        openedAt: null,
        fillLevel: null,
      },
    ]);
  });

  test("dates the user's own rating by the day it was added", async () => {
    const { entries, tastings } = await readFixture("whiskybase.csv");
    expect(tastings).toMatchObject([
      {
        entryKey: entries[1].key,
        draft: { rating: 89, tastedOn: "2024-01-20" },
      },
    ]);
  });

  test("leaves out the site's ids, rating, prices and links", async () => {
    const { columns } = await readFixture("whiskybase.csv");
    const ignored = columns.filter(({ field }) => field === "ignored");
    expect(ignored.map(({ heading }) => heading).join()).toBe(
      "ID,CollectionID,Rating,Average Shop Price,Currency Whisky,Photo",
    );
  });
});

test("german-excel.csv gives three bottles with accents intact", async () => {
  const { entries } = await readFixture("german-excel.csv");
  expect(getDrafts(entries)).toMatchObject([
    {
      name: "Càrn Mòr Glen Elgin",
      abv: 47.5,
      pricePaid: 54.9,
      status: "open",
      notes: "Gekauft bei: Fachhändler",
    },
    {
      name: "Aberlour A’bunadh",
      abv: 61.2,
      pricePaid: 79,
      status: "owned",
      ageYears: null,
      purchaseDate: "2025-11-02",
    },
    { abv: 54.3, pricePaid: 1250, currency: "EUR", status: "finished" },
  ]);
});

test("pounds.csv links only the certain bottlings", async () => {
  const { entries } = await readSheet(loadFixture("pounds.csv"), {
    defaultCurrency: "EUR",
  });
  expect(getDrafts(entries)).toMatchObject([
    { pricePaid: 145, currency: "GBP", catalogueId: "yamazaki-12" },
    { pricePaid: 79, currency: "GBP", catalogueId: null },
    { pricePaid: 40, currency: "GBP", catalogueId: null },
    { pricePaid: 42, currency: "GBP", catalogueId: "talisker-10" },
  ]);
});

test("tasting-log.csv gives two bottles and three tastings", async () => {
  expect(await readFixture("tasting-log.csv")).toMatchObject({
    entries: [
      { draft: { name: "Eagle Rare 10", abv: 45 } },
      { draft: { name: "Larceny Small Batch", abv: 46 } },
    ],
    tastings: [
      { draft: { rating: 90, notes: "Cherry, oak\nand a dry end" } },
      { draft: { rating: 80, tastedOn: "2026-01-03" } },
      { draft: { rating: 60, notes: "=1+1" } },
    ],
    problems: [{ rowNumber: 5, cause: expect.stringContaining("no name") }],
    questions: [],
  });
});

test("unclear.csv asks for the date order and reports the ABV", async () => {
  expect(await readFixture("unclear.csv")).toMatchObject({
    entries: [
      { draft: { pricePaid: 61.99, currency: "USD" } },
      {
        draft: { pricePaid: 54, currency: "CAD", abv: null, notes: "ABV: 430" },
      },
    ],
    problems: [
      {
        rowNumber: 3,
        cause: "ABV must be between 20 and 80, but the cell says “430”.",
      },
    ],
    questions: [{ kind: "date-order", example: "03/04/2025", answer: null }],
  });
});

test.each(["whiskybase.csv", "german-excel.csv", "pounds.csv"])(
  "%s raises no problem or question",
  async (fileName) => {
    expect(await readFixture(fileName)).toMatchObject({
      problems: [],
      questions: [],
    });
  },
);

const VARIANTS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ";" }),
  tabs: (rows) => Papa.unparse(rows, { delimiter: "\t" }),
  "CR line ends": (rows) => Papa.unparse(rows, { newline: "\r" }),
  "mixed line ends": (rows) => Papa.unparse(rows).replace("\r\n", "\n"),
  "a space after each comma": (rows) =>
    Papa.unparse(rows, { delimiter: ", ", quotes: true }),
  "a sep= line": (rows) => `sep=,\n${Papa.unparse(rows)}`,
  "title rows": (rows) => `Whisky\nDate,8 January\n\n${Papa.unparse(rows)}`,
  "empty rows": (rows) => Papa.unparse(rows.flatMap((row) => [row, ["", " "]])),
  "a trailing separator": (rows) =>
    Papa.unparse(rows.map((row) => [...row, ""])),
  "reversed columns": (rows) =>
    Papa.unparse(rows.map((row) => row.toReversed())),
  "decomposed accents": (rows) => Papa.unparse(rows).normalize("NFD"),
  "no-break spaces": (rows) => Papa.unparse(rows).replaceAll(" ", "\u00a0"),
  "UTF-16": (rows) => Buffer.from(`\ufeff${Papa.unparse(rows)}`, "utf16le"),
  xlsx: (rows) => buildXlsx({ Sheet1: rows }),
};

function summarizeReading({ entries, tastings, problems, questions }) {
  return {
    entries: getDrafts(entries),
    tastings: getDrafts(tastings),
    outcomes: problems.map(({ outcome }) => outcome),
    prompts: questions.map(({ prompt }) => prompt),
  };
}

describe.each([
  ["whiskybase.csv", "utf-8", ","],
  ["german-excel.csv", "windows-1252", ";"],
  ["pounds.csv", "windows-1252", ","],
  ["tasting-log.csv", "utf-8", ","],
  ["unclear.csv", "utf-8", ","],
])("%s saved again", (fileName, encoding, delimiter) => {
  const text = new TextDecoder(encoding).decode(loadFixture(fileName));
  const rows = Papa.parse(text, { delimiter, skipEmptyLines: true }).data;

  test.each(Object.keys(VARIANTS))("reads the same with %s", async (name) => {
    const reading = await readSheet(await VARIANTS[name](rows));
    expect(summarizeReading(reading)).toEqual(
      summarizeReading(await readFixture(fileName)),
    );
  });
});
