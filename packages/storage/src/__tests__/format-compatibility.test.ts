import { readFileSync } from "node:fs";
import { parseBackup } from "@valinch/collection/backup";
import { expect, test } from "vitest";
import { createMemoryStore, loadState } from "./storage-helpers";

// The fixtures are what a released version wrote. Never regenerate them; add new ones for a new format.
function readFixture(fileName) {
  return readFileSync(
    new URL(`./fixtures/${fileName}`, import.meta.url),
    "utf8",
  );
}

const { entries, tastings, asks } = JSON.parse(readFixture("backup-v1.json"));

test("a backup of format 1 opens whole", () => {
  expect(parseBackup(readFixture("backup-v1.json")).value).toMatchObject({
    entries,
    tastings,
    asks,
  });
});

test("a stored state of format 1 opens whole", async () => {
  const store = createMemoryStore(
    Object.entries(JSON.parse(readFixture("stored-state-v1.json"))),
  );
  expect(await loadState(store)).toMatchObject({
    entries,
    tastings,
    asks,
    settings: {
      isPro: true,
      proProductId: "pro.yearly",
      asksMonthKey: "2027-01",
      asksUsedThisMonth: 1,
      appearance: "dark",
      defaultCurrency: "EUR",
      unsavedTastings: [
        { entryId: entries[0].id, values: { nose: "Seaweed" } },
      ],
    },
  });
});
