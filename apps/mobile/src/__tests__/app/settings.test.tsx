import { screen } from "@testing-library/react-native";
import { serializeBackup } from "@valinch/collection/backup";
import {
  buildAsk,
  buildEntry,
  buildTasting,
  NOW,
} from "@valinch/collection/test-builders";
import { readFileSync } from "node:fs";
import {
  keepPickerOpen,
  listCachedFiles,
  readSharedFile,
  stagePickedFile,
} from "../helpers/device-files";
import { renderApp } from "../helpers/render-app";
import {
  findHeading,
  pressButton,
  pressButtonTwice,
  typeText,
} from "../helpers/user-actions";

const entry = buildEntry({ name: "Càrn Mòr" });
const records = {
  entries: [entry],
  tastings: [buildTasting(entry)],
  asks: [buildAsk()],
};
const backupText = serializeBackup(records, NOW);

async function pickImportFile(name, text) {
  stagePickedFile(name, text);
  await pressButton("Import");
  await pressButton("Choose a file");
}

async function deleteAllData() {
  await pressButton("Delete all data");
  await typeText("Type DELETE to confirm", "DELETE");
  await pressButton("Delete everything");
}

describe("export", () => {
  test("shares a backup that holds the records and no settings", async () => {
    await renderApp("/settings", { state: records });
    await pressButton("Export data");
    const { text, ...metadata } = readSharedFile();
    expect(metadata).toEqual({
      name: "valinch-backup-2027-01-08.json",
      mimeType: "application/json",
    });
    expect(JSON.parse(text)).toEqual({
      format: "valinch-backup",
      version: 1,
      exportedAt: expect.any(String),
      ...records,
    });
  });

  test("shares the shelf as a CSV file", async () => {
    await renderApp("/settings", { state: records });
    await pressButton("Export as spreadsheet");
    await pressButton("Shelf");
    expect(readSharedFile()).toEqual({
      name: "valinch-shelf-2027-01-08.csv",
      mimeType: "text/csv",
      text: expect.stringContaining("Càrn Mòr"),
    });
  });
});

describe("import", () => {
  test("restores a backup", async () => {
    const app = await renderApp("/settings");
    await pickImportFile("backup.json", backupText);
    await pressButton("Import backup");
    await findHeading("Import complete");
    expect(await app.readStoredState()).toMatchObject(records);
  });

  test("names the cause when a backup is truncated", async () => {
    await renderApp("/settings");
    await pickImportFile("backup.json", backupText.slice(0, -20));
    expect(
      await screen.findByText(/^This backup is cut short/),
    ).toBeOnTheScreen();
  });

  test("a double tap on Choose a file shows no error", async () => {
    await renderApp("/import");
    keepPickerOpen();
    await pressButtonTwice("Choose a file");
    expect(screen.queryByText(/could not be opened/)).not.toBeOnTheScreen();
  });

  test("adds the rows of an Excel file", async () => {
    const app = await renderApp("/settings");
    await pickImportFile(
      "shelf.xlsx",
      Uint8Array.from(readFileSync(require.resolve("../fixtures/shelf.xlsx"))),
    );
    await pressButton("Import 1 bottle");
    expect((await app.readStoredState()).entries).toMatchObject([
      { name: "Càrn Mòr", abv: 46.3 },
    ]);
  });

  test.each(["utf8", "latin1"])(
    "adds the rows of a %s CSV file to the shelf",
    async (encoding) => {
      await renderApp("/settings");
      await pickImportFile(
        "shelf.csv",
        Uint8Array.from(Buffer.from("Name;ABV\nCàrn Mòr;46,3", encoding)),
      );
      await pressButton("Import 1 bottle");
      await pressButton("View shelf");
      expect(
        await screen.findByRole("button", {
          name: "Càrn Mòr, 46.3%, not rated",
        }),
      ).toBeOnTheScreen();
    },
  );
});

describe("Delete all data", () => {
  test("is disabled until DELETE is typed", async () => {
    await renderApp("/settings", { state: records });
    await pressButton("Delete all data");
    await typeText("Type DELETE to confirm", "DELET");
    expect(
      screen.getByRole("button", { name: "Delete everything" }),
    ).toBeDisabled();
  });

  test("removes the records and returns to the age gate", async () => {
    const app = await renderApp("/settings", { state: records });
    await deleteAllData();
    expect(await findHeading("For adults only")).toBeOnTheScreen();
    expect(await app.readStoredState()).toMatchObject({
      entries: [],
      tastings: [],
      asks: [],
    });
  });

  test("removes exported and picked files from the cache", async () => {
    await renderApp("/settings", { state: records });
    await pressButton("Export data");
    await pickImportFile("backup.json", backupText);
    await pressButton("Done");
    expect(listCachedFiles()).toHaveLength(2);
    await deleteAllData();
    expect(listCachedFiles()).toEqual([]);
  });
});
