import { describe, expect, test } from "vitest";
import { answerQuestion, assignColumn } from "../choices";
import { assignFields } from "../column-fields";
import { CHOICES, getDrafts, pluckField, readSheet } from "./helpers";

test.each([
  ["Bottle Name*", "name"],
  ["Whisky: Name", "name"],
  ["1. Name", "name"],
  ["Info - Region", "region"],
  ["Purchase\nDate", "purchaseDate"],
  ["purchase_date", "purchaseDate"],
  ["pricePaid", "pricePaid"],
  ["Preis in EUR", "pricePaid"],
  ["Alk. % Vol.", "abv"],
  ["%", "abv"],
  ["Age (years)", "ageYears"],
  ["GRÖSSE", "sizeMl"],
  ["Score /100", "rating"],
  ["Shop name", "extra"],
  ["Retail price", "extra"],
  ["Avg. rating", "extra"],
  ["Price (MSRP)", "extra"],
  ["# of bottles", "quantity"],
  ["Bottle No.", "extra"],
  ["Cask #", "extra"],
  ["constructor", "extra"],
])("assigns %j to %s", (heading, expected) => {
  expect(assignFields([heading], [])).toEqual([expected]);
});

test.each([
  ["Date,Price", "purchaseDate,pricePaid"],
  ["Date,Rating,Notes", "tastedOn,rating,tastingNotes"],
  ["Rating,My Rating", "extra,rating"],
  ["Country,Region", "extra,region"],
  ["Cask,Finish", "caskType,extra"],
])("resolves %s together", (headings, expected) => {
  expect(assignFields(headings.split(","), []).join()).toBe(expected);
});

describe("known exports", () => {
  test("reads Whiskybase in German", async () => {
    const reading = await readSheet(
      `ID,Sammlungs-ID,Marke,Name,Abfüllserie,Status,"Deklariertes Alter",Größe,Stärke,Einheit,Fasstyp,Liste,Bewertung,"Meine Bewertung","Bezahlter Preis",Währung,"Mittlerer preis","Währung Whisky",Destillerien,Jahrgang,"Hinzugefügt am",Bild,Auktionspreis:,"Währung Whisky",Notizen,Kaufort
1,2,Ledaig,2008,,closed,12,700,92,proof,Sherry,,86.1,88,70,CHF,90,EUR,Tobermory,2008,2025-03-02 10:15:00,https://example.com/a.jpg,95,EUR,Geschenk,Bern`,
    );
    expect(reading).toMatchObject({
      sheets: [{ source: "Whiskybase" }],
      entries: [
        {
          draft: {
            name: "Ledaig 2008",
            distillery: "Tobermory",
            abv: 46,
            pricePaid: 70,
            currency: "CHF",
            notes: "Geschenk\nJahrgang: 2008\nKaufort: Bern",
          },
        },
      ],
      tastings: [{ draft: { rating: 88, tastedOn: "2025-03-02" } }],
      problems: [],
    });
  });

  test("reads a Drammer collection", async () => {
    const reading = await readSheet(
      `Bottling;Id;Date in collection;Amount left in bottle (ml);Store;Price;Currency;Note;Rating;Nose;Palate;Finish;Conclusion;Abv;Store location
Arran 10;77;23-05-2025;350;Slijterij;39,95;EUR;Gift;8,5;Apple;Malt;Short;Good;46,0;Cellar`,
    );
    expect(reading).toMatchObject({
      entries: [
        {
          draft: {
            name: "Arran 10",
            pricePaid: 39.95,
            fillLevel: null,
            location: "Cellar",
            notes: "Gift\nAmount left (ml): 350\nStore: Slijterij",
          },
        },
      ],
      tastings: [
        { draft: { tastedOn: "2025-05-23", rating: 85, notes: "Good" } },
      ],
      problems: [],
    });
  });

  test("reads Drammer reviews", async () => {
    const reading = await readSheet(
      `Bottling;Id;Rating;Year bottled;Review date;Nose;Palate;Finish;Conclusion;Abv;Location
Arran 10;77;85;;5/23/2025;Apple;Malt;Short;Good;46.0;Home
Arran 10;77;87;;6/1/2025;;;;;46.0;Pot Still`,
    );
    expect(reading).toMatchObject({
      entries: [{ draft: { name: "Arran 10", location: null, notes: "" } }],
      tastings: [
        { draft: { finish: "Short", notes: "Good\nLocation: Home" } },
        { draft: { tastedOn: "2025-06-01", notes: "Location: Pot Still" } },
      ],
    });
  });
});

describe("reassigning", () => {
  const CSV = "Name,Price,Hammer,Shop\nOban 14,60,45,Auction";

  test("lists each column with its field, label and sample", async () => {
    expect((await readSheet(CSV)).columns[1]).toMatchObject({
      id: "0:1",
      heading: "Price",
      field: "pricePaid",
      fieldLabel: "Price paid",
      sample: "60",
    });
  });

  test("moves the field's previous column to the notes", async () => {
    const { entries } = await readSheet(
      CSV,
      assignColumn(CHOICES, "0:2", "pricePaid"),
    );
    expect(getDrafts(entries)).toMatchObject([
      { pricePaid: 45, notes: "Price: 60\nShop: Auction" },
    ]);
  });

  test("applies the latest of conflicting choices", async () => {
    const choices = ["0:1", "0:2", "0:1"].reduce(
      (current, columnId) => assignColumn(current, columnId, "pricePaid"),
      CHOICES,
    );
    expect((await readSheet(CSV, choices)).entries[0].draft.pricePaid).toBe(60);
  });

  test("leaves a column out", async () => {
    const { entries } = await readSheet(
      CSV,
      assignColumn(CHOICES, "0:3", "ignored"),
    );
    expect(entries[0].draft.notes).toBe("Hammer: 45");
  });

  test("keeps a choice that the headings would not suggest", async () => {
    const { entries } = await readSheet(
      "Name,Date,Score,Where\nOban 14,2026-01-02,80,Attic",
      assignColumn(CHOICES, "0:3", "location"),
    );
    expect(entries[0].draft.location).toBe("Attic");
  });

  test("keeps a choice to move the name column to the notes", async () => {
    const { columns } = await readSheet(
      CSV,
      assignColumn(CHOICES, "0:0", "extra"),
    );
    expect(columns[0].field).toBe("extra");
  });
});

describe("a sheet without known headings", () => {
  test("asks about the first row and the name column", async () => {
    expect(
      await readSheet("1,Oban 14,Scotch\n2,Weller 12,Bourbon"),
    ).toMatchObject({
      entries: [
        { draft: { name: "Oban 14" } },
        { draft: { name: "Weller 12" } },
      ],
      questions: [
        { kind: "header-row", example: "1, Oban 14, Scotch" },
        {
          kind: "name-column",
          options: [{ label: "Column B" }, { label: "Column C" }],
        },
      ],
    });
  });

  test("starts below the first row when that holds headings", async () => {
    const choices = answerQuestion(CHOICES, "header-row:0", "headings");
    const { entries } = await readSheet("Nom\nOban 14", choices);
    expect(pluckField(entries, "name")).toEqual(["Oban 14"]);
  });
});

test("lists the rows above the headings", async () => {
  const { sheets } = await readSheet("My malts\n\nName,ABV\nOban,43");
  expect(sheets[0].titleLines).toEqual(["My malts"]);
});

test("asks for the name column when only other headings are known", async () => {
  const { questions } = await readSheet("Nom,Age\nOban,14");
  expect(questions).toMatchObject([{ kind: "name-column", example: "Oban" }]);
});

test("finds the headings below a row of group names", async () => {
  const { entries } = await readSheet(
    "Bottle,Purchase,Purchase\nWhisky,Price,Shop\nOban,60,Auction",
  );
  expect(getDrafts(entries)).toMatchObject([{ name: "Oban", pricePaid: 60 }]);
});
