import { expect, test } from "vitest";
import {
  insertMonthHeadings,
  listTastedRegions,
  queryDiary,
} from "../diary-query";
import { buildEntry, buildTasting } from "./builders";

const ardbeg = buildEntry({ name: "Ardbeg 10", region: "Islay" });
const redbreast = buildEntry({ name: "Redbreast 12", region: "Ireland" });
const entries = [redbreast, ardbeg, buildEntry({ region: "Japan" })];
const november = buildTasting(ardbeg, {
  tastedOn: "2026-11-30",
  nose: "Crème brûlée",
});
const january = buildTasting(redbreast, {
  tastedOn: "2027-01-02",
  notes: "Creme caramel",
});
const earlyNovember = buildTasting(ardbeg, { tastedOn: "2026-11-01" });
const tastings = [november, january, earlyNovember];

test.each([
  [
    "no filter",
    { query: "", region: null },
    [january, november, earlyNovember],
  ],
  ["a region", { query: "", region: "Islay" }, [november, earlyNovember]],
  [
    "a word in the notes",
    { query: "creme", region: null },
    [january, november],
  ],
  [
    "a bottle and a word in the notes",
    { query: "creme ardbeg", region: null },
    [november],
  ],
  ["a word and a region", { query: "creme", region: "Ireland" }, [january]],
])("queryDiary with %s", (_, filter, expected) => {
  expect(queryDiary(entries, tastings, filter)).toEqual(expected);
});

test("listTastedRegions omits regions without tastings and orders by count", () => {
  expect(listTastedRegions(entries, tastings)).toEqual(["Islay", "Ireland"]);
});

test("insertMonthHeadings starts each month with its key", () => {
  expect(insertMonthHeadings([january, november, earlyNovember])).toEqual([
    "2027-01",
    january,
    "2026-11",
    november,
    earlyNovember,
  ]);
});
