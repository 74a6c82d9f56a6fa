import { serializeBackup } from "@valinch/collection/backup";
import { buildState, NOW } from "@valinch/collection/test-builders";
import { zipSync } from "fflate";
import { expect, test, vi } from "vitest";
import { isBackupFile } from "../file-kind";
import { readTable } from "../read-table";
import { MAX_FILE_BYTES } from "../refusals";
import { buildCsv, loadFixture, readSheet } from "./helpers";

const buildZip = (partName) => zipSync({ [partName]: new Uint8Array(4) });
const buildNames = (rowCount) => buildCsv("Name", rowCount, () => "Oban 14");

test.each([
  ["empty", "empty.csv", ""],
  ["empty", "headings.csv", "Name,ABV\n,\n"],
  ["xls", "old.xls", "\xd0\xcf\x11\xe0\xa1\xb1\x1a\xe1"],
  ["ods", "calc.ods", buildZip("content.xml")],
  ["numbers", "shelf.numbers", buildZip("Index/Document.iwa")],
  ["pdf", "renamed.csv", "%PDF-1.7"],
  ["image", "shelf.png", "\x89PNG\r\n"],
  ["image", "shelf.jpg", "\xff\xd8\xff\xe0"],
  ["image", "shelf.heic", "\0\0\0\x18ftypheic"],
  ["not-spreadsheet", "letter.docx", buildZip("word/document.xml")],
  ["not-spreadsheet", "page.csv", "<!DOCTYPE html><p>Sign in</p>"],
  ["not-spreadsheet", "list.json", '[{"name": "Oban"}]'],
  ["not-spreadsheet", "letter.txt", "Dear Ann,\nThank you for the gift."],
  ["not-spreadsheet", "program.csv", "\x7fELF\x02\x01\0\0\0\0"],
  ["damaged", "cut.xlsx", buildZip("xl/workbook.xml").subarray(0, 40)],
  ["too-large", "large.csv", new Uint8Array(MAX_FILE_BYTES + 1)],
  ["too-many-rows", "one-over.csv", buildNames(50_001)],
  ["too-many-rows", "far-over.csv", buildNames(200_000)],
])("refuses as %s: %s", async (code, fileName, content) => {
  const result = await readTable(Buffer.from(content, "latin1"), fileName);
  expect(result.error.code).toBe(code);
});

test("accepts exactly 50,000 rows", async () => {
  const result = await readTable(Buffer.from(buildNames(50_000)), "full.csv");
  expect(result.ok).toBe(true);
});

test("reads tab-separated text that is named .xls", async () => {
  const result = await readTable(Buffer.from("Name\tAge\nOban\t14"), "a.xls");
  expect(result.value.sheets[0].rows[1].cells).toEqual(["Oban", "14"]);
});

test("names the row of an unclosed quote", async () => {
  const bytes = Buffer.from('Name,Notes\nOban,fine\nJura,"odd\nArran,good');
  expect((await readTable(bytes, "a.csv")).error.message).toMatch(/^Row 3 /);
});

test("reads Windows-1252 without the platform's TextDecoder", async () => {
  vi.stubGlobal("TextDecoder", undefined);
  const { entries } = await readSheet(loadFixture("german-excel.csv"));
  vi.unstubAllGlobals();
  expect(entries[1].draft.name).toBe("Aberlour A’bunadh");
});

test.each([
  ["a backup", true, serializeBackup(buildState(), NOW)],
  ["a reformatted backup", true, '\ufeff\n{\n  "format": "valinch-b'],
  ["a sheet", false, "Name,ABV"],
  ["an empty file", false, ""],
])("isBackupFile of %s is %s", (_, expected, text) => {
  expect(isBackupFile(Buffer.from(text))).toBe(expected);
});
