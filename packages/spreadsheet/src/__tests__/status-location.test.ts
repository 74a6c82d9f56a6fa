import { describe, expect, test } from "vitest";
import {
  buildXlsx,
  getDrafts,
  pluckField,
  readColumn,
  readSheet,
} from "./helpers";

describe("status", () => {
  test.each([
    "Sold",
    "Traded",
    "Gifted",
    "Given away",
    "Sold to Bob, 2023",
    "Verkauft",
    "getauscht",
    "Verschenkt",
    "Zurückgegeben",
  ])("%s is finished, and kept in the notes", async (cell) => {
    expect(await readColumn("Status", [cell])).toMatchObject({
      entries: [{ draft: { status: "finished", notes: `Status: ${cell}` } }],
      problems: [],
    });
  });

  test.each(["Dead", "Killed", "Gone", "Weg", "Aufgebraucht"])(
    "%s is finished, without a note",
    async (cell) => {
      const { entries } = await readColumn("Status", [cell]);
      expect(getDrafts(entries)).toMatchObject([
        { status: "finished", notes: "" },
      ]);
    },
  );

  test.each(["Sold out", "Gifted by Ann", "Gift", "Geschenkt", "To be sold"])(
    "%s is not finished",
    async (cell) => {
      const { entries } = await readColumn("Status", [cell]);
      expect(pluckField(entries, "status")).toEqual(["owned"]);
    },
  );

  test("a sheet named Sold holds finished bottles", async () => {
    const { entries } = await readSheet(
      await buildXlsx({
        Shelf: [["Name"], ["Oban"]],
        Sold: [["Name"], ["Jura"]],
      }),
    );
    expect(entries[1].draft).toMatchObject({
      status: "finished",
      notes: "Status: Sold",
    });
  });
});

describe("location", () => {
  test.each([
    "Where",
    "Where?",
    "Kept",
    "Kept in",
    "Stored",
    "Stored at",
    "Where kept",
    "Wo",
    "Lagerplatz",
  ])("is read from %s", async (heading) => {
    const { entries } = await readColumn(heading, ["Loft"]);
    expect(pluckField(entries, "location")).toEqual(["Loft"]);
  });

  test.each([
    "Name,Where bought\nOban,Tesco",
    "Dram,Date,Rating,Where\nOban,2026-01-13,88,Pub",
  ])("is not read from %j", async (csv) => {
    expect(pluckField((await readSheet(csv)).entries, "location")).toEqual([
      null,
    ]);
  });
});
