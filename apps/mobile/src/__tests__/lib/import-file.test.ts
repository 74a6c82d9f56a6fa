import { readImportSource } from "@/lib/import-file";
import { serializeBackup } from "@valinch/collection/backup";
import {
  buildEntries,
  buildEntry,
  buildState,
  buildTasting,
  NOW,
} from "@valinch/collection/test-builders";

const MEGABYTE = 1024 * 1024;
const entries = buildEntries(2);
const backupText = serializeBackup(buildState({ entries }), NOW);

function alterBackup(changes) {
  return JSON.stringify({ ...JSON.parse(backupText), ...changes });
}

function buildPickedFile(name, text) {
  const bytes = new TextEncoder().encode(text);
  return {
    name,
    byteLength: bytes.length,
    readBytes: async () => bytes,
    readText: async () => text,
  };
}

test.each([
  ["a backup", "backup.json", backupText],
  ["a backup with a byte-order mark", "backup.json", `\uFEFF${backupText}`],
  ["a backup without its extension", "backup", backupText],
])("reads %s", async (_description, fileName, text) => {
  const { value } = await readImportSource(buildPickedFile(fileName, text));
  expect(value).toMatchObject({ fileName, backup: { entries } });
});

test("reads a CSV file as a table", async () => {
  const { value } = await readImportSource(
    buildPickedFile("shelf.csv", "Name,ABV\nOban 14,43"),
  );
  expect(value.table.sheets).toMatchObject([
    { columnCount: 2, headerIndex: 0 },
  ]);
});

test.each([
  [
    "This backup is cut short or damaged. Copy or export it again.",
    backupText.slice(0, -20),
  ],
  ["This file is not a Valinch backup.", '{"format":"other"}'],
  [
    "This backup was made by a newer version of Valinch. Update the app to import it.",
    alterBackup({ version: 2 }),
  ],
  [
    "This backup is damaged: part of it is missing.",
    alterBackup({ tastings: undefined }),
  ],
  [
    "This backup is damaged: bottle 3 has no valid “abv”.",
    alterBackup({ entries: [...entries, buildEntry({ abv: 95 })] }),
  ],
  [
    "This backup is damaged: tasting 1 has no valid “shelfEntryId”.",
    alterBackup({ tastings: [buildTasting(buildEntry())] }),
  ],
  [
    "This backup is damaged: question 1 has no valid “content”.",
    alterBackup({ asks: [null] }),
  ],
])("refuses a backup with: %s", async (message, text) => {
  const { error } = await readImportSource(
    buildPickedFile("backup.json", text),
  );
  expect(error).toBe(message);
});

test.each([
  ["This file has no rows to import.", "shelf.csv", ""],
  ["This is a PDF, not a spreadsheet.", "shelf.csv", "%PDF-1.7"],
  ["This is a picture, not a spreadsheet.", "label.gif", "GIF89a"],
  ["This file is not a spreadsheet.", "shelf.html", "<!doctype html>"],
])("refuses another file with: %s", async (message, fileName, text) => {
  const { error } = await readImportSource(buildPickedFile(fileName, text));
  expect(error).toContain(message);
});

test.each([
  ["backup.json", 100],
  ["shelf.csv", 20],
])("refuses %s over %i MB without reading it", async (name, megabyteCount) => {
  const { error } = await readImportSource({
    name,
    byteLength: megabyteCount * MEGABYTE + 1,
  });
  expect(error).toContain(`This file is over ${megabyteCount} MB`);
});

test("accepts a backup of exactly 100 MB", async () => {
  const file = {
    ...buildPickedFile("backup.json", backupText),
    byteLength: 100 * MEGABYTE,
  };
  expect((await readImportSource(file)).ok).toBe(true);
});
