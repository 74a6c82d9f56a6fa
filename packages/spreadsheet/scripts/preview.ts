import { toLocalDate } from "@valinch/collection/local-date";
import { readFile } from "node:fs/promises";
import { basename } from "node:path";
import { interpretTable } from "../src/interpret-table";
import { readTable } from "../src/read-table";

function exitWithError(message: string): never {
  console.error(message);
  process.exit(1);
}

const [filePath, defaultCurrency = "GBP"] = process.argv.slice(2);
if (!filePath || !/^[A-Z]{3}$/.test(defaultCurrency))
  exitWithError("Usage: npm run -s sheet:preview -- FILE [CURRENCY_CODE]");

const bytes = await readFile(filePath).catch((error: Error) =>
  exitWithError(error.message),
);
const table = await readTable(bytes, basename(filePath));
if (!table.ok) exitWithError(table.error.message);

const { entries, tastings, problems, questions } = await interpretTable(
  table.value,
  { today: toLocalDate(new Date()), defaultCurrency },
);
const entryIndexes = new Map(entries.map(({ key }, index) => [key, index]));
const preview = {
  entries: entries.map(({ draft }) => draft),
  tastings: tastings.map(({ entryKey, entryName, draft }) => ({
    entryIndex: entryIndexes.get(entryKey),
    entryName,
    ...draft,
  })),
  problems,
  questions: questions.map(({ kind, sheetName, prompt, example, options }) => ({
    kind,
    sheetName,
    prompt,
    example,
    options,
  })),
};
console.log(JSON.stringify(preview, null, 2));
