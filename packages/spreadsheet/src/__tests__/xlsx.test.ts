import { unzipSync } from "fflate";
import readXlsxFile from "read-excel-file/universal";
import { describe, expect, test, vi } from "vitest";
import { readTable } from "../read-table";
import { buildXlsx, getDrafts, pluckField, readSheet } from "./helpers";

vi.mock("read-excel-file/universal", { spy: true });

test("reads typed numbers, percentages and dates without a question", async () => {
  const rows = [
    ["Name", "ABV", "Price", "Bought"],
    [1792, 0.4685, 12.125, new Date("2025-03-04")],
  ];
  expect(await readSheet(await buildXlsx({ Sheet1: rows }))).toMatchObject({
    entries: [
      {
        draft: {
          name: "1792",
          abv: 46.85,
          pricePaid: 12.125,
          purchaseDate: "2025-03-04",
        },
      },
    ],
    questions: [],
  });
});

test("counts empty rows in a problem's row number", async () => {
  const rows = [[], ["Name", "ABV"], [], ["Oban", 430]];
  const { problems } = await readSheet(await buildXlsx({ Sheet1: rows }));
  expect(problems).toMatchObject([{ sheetName: null, rowNumber: 4 }]);
});

test("passes the parser no compressed part, for which it would need a Worker", async () => {
  await readSheet(await buildXlsx({ Sheet1: [["Name"], ["Oban"]] }));
  const [archive] = readXlsxFile.mock.lastCall;
  const filter = ({ compression }) => compression !== 0;
  expect(Object.keys(unzipSync(archive, { filter }))).toEqual([]);
});

test.each([
  ["one sheet", [50_100]],
  ["several sheets", [25_002, 25_002]],
])("refuses over 50,000 rows in %s", async (_, rowCounts) => {
  const sheets = rowCounts.map((count) => [
    ["Name"],
    ...Array(count).fill(["Oban"]),
  ]);
  const result = await readTable(await buildXlsx({ ...sheets }), "a.xlsx");
  expect(result.error.code).toBe("too-many-rows");
});

describe("a workbook of several sheets", () => {
  const readWorkbook = async (choices) =>
    readSheet(
      await buildXlsx({
        Summary: [
          ["Spent this year", 120],
          ["Spent last year", 80],
        ],
        Tastings: [
          ["Date", "Whisky", "Score"],
          ["2026-02-01", "oban 14", 88],
        ],
        Bottles: [
          ["Name", "Status"],
          ["Oban 14", "open"],
          ["Oban 14", "sealed"],
        ],
        Wishlist: [["Name"], ["Brora 30"]],
      }),
      choices,
    );

  test("reads every sheet of bottles, with a status from its name", async () => {
    expect(getDrafts((await readWorkbook()).entries)).toMatchObject([
      { name: "Oban 14", status: "open" },
      { name: "Oban 14", status: "owned" },
      { name: "Brora 30", status: "wishlist" },
    ]);
  });

  test("joins a log's tasting to the open bottle of another sheet", async () => {
    const { entries, tastings } = await readWorkbook();
    expect(tastings).toMatchObject([{ entryKey: entries[0].key }]);
  });

  test("reports a sheet without bottles", async () => {
    expect(await readWorkbook()).toMatchObject({
      problems: [{ sheetName: "Summary", isLeftOut: true }],
      questions: [],
    });
  });

  test("leaves out a sheet on request", async () => {
    const { entries } = await readWorkbook({ includedSheets: { 3: false } });
    expect(pluckField(entries, "name")).toEqual(["Oban 14", "Oban 14"]);
  });
});
