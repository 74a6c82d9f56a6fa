import { buildEntries, buildEntry } from "@valinch/collection/test-builders";
import writeExcelFile from "write-excel-file/node";
import { expect, getSheetPath, test } from "./support/fixtures";

async function previewFile(app, file, records = {}) {
  await app.launch(records, "/settings");
  await app.press(/^Import/);
  await app.chooseFile(file);
}

test("an import that meets the free limit finishes after buying Pro", async ({
  app,
}) => {
  await previewFile(app, getSheetPath("german-excel.csv"), {
    entries: buildEntries(9),
  });
  await app.expectText(/^The free plan has room for 1 more bottle/);
  await app.press("Get Pro and import all");
  await app.press("Buy");
  await app.expectText("3 bottles added.");
  await app.press("View shelf");
  await app.expectText("Càrn Mòr Glen Elgin");
});

test("a free user can choose the rows that fit", async ({ app }) => {
  await previewFile(app, getSheetPath("pounds.csv"), {
    entries: buildEntries(9),
  });
  await app.press("Choose the rows that fit");
  await app.press(/^Yamazaki 12/, "checkbox");
  await app.press(/^Talisker 10/, "checkbox");
  await app.press("Import 1 bottle");
  await app.expectText("1 bottle added.");
  expect((await app.readStoredState()).entries.at(-1)).toMatchObject({
    catalogueId: "talisker-10",
    pricePaid: 42,
    currency: "GBP",
  });
});

test("an ambiguous date order is asked and applied", async ({ app }) => {
  await previewFile(app, getSheetPath("unclear.csv"));
  await app.selectOption(/^Month first/);
  await app.press("Import 2 bottles");
  await app.expectText("Import complete");
  expect((await app.readStoredState()).entries[0].purchaseDate).toBe(
    "2025-03-04",
  );
});

test("a column can be left out", async ({ app }) => {
  await previewFile(app, getSheetPath("pounds.csv"));
  await app.press(/^Price/);
  await app.selectOption("Leave out");
  await app.press("Import 4 bottles");
  await app.expectText("Import complete");
  expect((await app.readStoredState()).entries[0]).toMatchObject({
    pricePaid: null,
    notes: "",
  });
});

test("Undo removes an import", async ({ app }) => {
  await previewFile(app, getSheetPath("tasting-log.csv"));
  await app.press("Import 2 bottles and 3 tastings");
  await app.press("Undo");
  await app.expectText("Import undone");
  expect(await app.readStoredState()).toMatchObject({
    entries: [],
    tastings: [],
  });
});

test("an xlsx file is previewed", async ({ app }) => {
  const buffer = await writeExcelFile([
    ["Name", "ABV"],
    ["Ledaig 10", 46.3],
  ]).toBuffer();
  await previewFile(app, {
    name: "shelf.xlsx",
    mimeType: "application/octet-stream",
    buffer,
  });
  await app.expectText("46.3%");
});

test("an exported shelf is recognised as already present", async ({ app }) => {
  await app.launch(
    { entries: [buildEntry({ name: "=Càrn Mòr" })] },
    "/settings",
  );
  await app.press("Export as spreadsheet");
  const file = await app.downloadFile(/^Shelf A CSV/);
  await app.press(/^Import/);
  await app.chooseFile(file);
  await app.expectText("Already here, and not added again: 1 bottle.");
});

test("a file that is no spreadsheet is refused", async ({ app }) => {
  await previewFile(app, {
    name: "list.pdf",
    mimeType: "application/pdf",
    buffer: Buffer.from("%PDF-1.7"),
  });
  await app.expectText(/^This is a PDF, not a spreadsheet/);
});
