import { ENTRY_STATUSES } from "@valinch/collection/entry-status";
import { buildEntry, buildTasting } from "@valinch/collection/test-builders";
import fc from "fast-check";
import Papa from "papaparse";
import { expect, test } from "vitest";
import { exportDiaryCsv, exportShelfCsv } from "../export-csv";
import { buildProState, importSheet, loadFixture } from "./helpers";

const text = fc
  .oneof(
    fc.string({ unit: "grapheme", maxLength: 6 }),
    fc.string({ unit: fc.constantFrom(..."=+-@'\", ;\t\n?a1") }),
    fc.constantFrom(
      "Total",
      "n/a",
      "Name",
      "Talisker 10",
      "12",
      "1e3",
      "islay",
    ),
  )
  .map((value) => value.trim());
const filledText = text.filter((value) => value !== "");
const date = fc.constantFrom(
  "1899-12-31",
  "1999-12-31",
  "2025-03-04",
  "2027-01-09",
);
const createDecimal = (min, max, divisor) =>
  fc.option(fc.integer({ min, max }).map((value) => value / divisor));

const entryFields = fc.record({
  catalogueId: fc.constantFrom(null, "talisker-10"),
  name: filledText,
  distillery: fc.option(filledText),
  bottler: fc.option(filledText),
  region: fc.option(filledText),
  ageYears: fc.option(fc.nat(80)),
  abv: createDecimal(20_000, 80_000, 1000),
  caskType: fc.option(filledText),
  sizeMl: fc.constantFrom(null, 1, 70, 700, 20_000),
  location: fc.option(filledText),
  status: fc.constantFrom(...ENTRY_STATUSES),
  purchaseDate: fc.option(date),
  pricePaid: createDecimal(0, 2_000_000, 1000),
  currency: fc.constantFrom("GBP", "EUR", "KWD"),
  fillLevel: fc.constantFrom(null, 0, 1, 55, 100),
  openedAt: fc.option(date),
  finishedAt: fc.option(date),
  notes: text,
});
const tastingFields = fc.record({
  tastedOn: date,
  nose: text,
  palate: text,
  finish: text,
  rating: fc.nat(100),
  serving: fc.option(filledText),
  notes: text,
});
const collection = fc
  .tuple(
    fc.array(entryFields, { minLength: 1 }),
    fc.array(fc.tuple(fc.nat(), tastingFields), { minLength: 1 }),
  )
  .map(([entryList, tastingList]) => {
    const entries = entryList.map((fields) => buildEntry(fields));
    const tastings = tastingList.map(([index, fields]) =>
      buildTasting(entries[index % entries.length], fields),
    );
    return { entries, tastings };
  });

function indexRecords({ entries, tastings }) {
  return Object.fromEntries(
    [...entries, ...tastings].map((record) => [record.id, record]),
  );
}

function parseRows(csv) {
  return Papa.parse(csv, { header: true, skipEmptyLines: true }).data;
}

test.each([
  ["shelf", [exportShelfCsv, exportDiaryCsv]],
  ["diary", [exportDiaryCsv, exportShelfCsv]],
])(
  "exports import back equal into an empty collection, %s first",
  async (_, exporters) => {
    await fc.assert(
      fc.asyncProperty(collection, async (records) => {
        let state = buildProState();
        for (const exportCsv of exporters)
          ({ state } = await importSheet(exportCsv(records), state));
        expect(indexRecords(state)).toEqual(indexRecords(records));
      }),
    );
  },
);

test("exports add nothing to their own collection", async () => {
  await fc.assert(
    fc.asyncProperty(
      collection,
      fc.constantFrom(exportShelfCsv, exportDiaryCsv),
      async (records, exportCsv) => {
        const { value } = await importSheet(
          exportCsv(records),
          buildProState(records),
        );
        expect(value).toEqual({ entries: [], tastings: [] });
      },
    ),
  );
});

test("a bottle renamed since its export matches by id", async () => {
  const entry = buildEntry();
  const state = buildProState({ entries: [{ ...entry, name: "Renamed" }] });
  const { value } = await importSheet(
    exportShelfCsv({ entries: [entry] }),
    state,
  );
  expect(value.entries).toEqual([]);
});

test("a copied row becomes a bottle with its own id", async () => {
  const entry = buildEntry();
  const { state } = await importSheet(
    exportShelfCsv({ entries: [entry, { ...entry, name: "Oban 14" }] }),
  );
  expect(new Set(state.entries.map(({ id }) => id)).size).toBe(2);
});

test("an export starts with a byte-order mark", () => {
  expect(exportShelfCsv({ entries: [] })).toMatch(/^\ufeffName,Distillery,/);
});

test.each(["=1+1", "+44", "- peat\n- salt", "@home"])(
  "%j stays text",
  (notes) => {
    const [row] = parseRows(
      exportShelfCsv({ entries: [buildEntry({ notes })] }),
    );
    expect(row["Bottle notes"]).toBe(`'${notes}`);
  },
);

test("an imported formula stays text in the diary's export", async () => {
  const { state } = await importSheet(loadFixture("tasting-log.csv"));
  expect(parseRows(exportDiaryCsv(state))[2]["Tasting notes"]).toBe("'=1+1");
});
