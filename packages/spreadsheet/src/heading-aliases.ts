import type { Field } from "./fields";

/** "anyDate" and "anyNotes" are resolved from the sheet's other columns. */
export type HeadingMeaning = Field | "anyDate" | "anyNotes";

/** English and German headings besides each field's label. When two columns compete, the earlier alias wins. */
export const HEADING_ALIASES: Partial<Record<HeadingMeaning, string>> = {
  name: "full name, whisky, whiskey, whiskies, bottle, product name, title, dram, bourbon, scotch, spirit, bezeichnung, flasche, produktname, whiskyname, titel",
  brand: "brand, brand name, marke",
  expression:
    "expression, bottling, product, abfüllung, abfuellung, produkt, variante",
  distillery:
    "distilleries, distillery name, distiller, producer, destillerie, destillerien, brennerei, hersteller",
  bottler: "independent bottler, bottled by, abfüller, abfueller",
  region:
    "area, origin, country region, region country, gebiet, herkunft, country, land",
  ageYears:
    "stated age, age statement, aged, years, years old, yo, alter, deklariertes alter, altersangabe, jahre",
  abv: "strength, alcohol, alcohol by volume, alcohol content, alc, alc vol, abv proof, vol, alkohol, alkoholgehalt, alk, stärke, staerke",
  proof: "us proof",
  strengthUnit: "abv unit",
  caskType:
    "cask type, cask, casks, maturation, barrel type, wood, fasstyp, fassart, fass, reifung, type, style, category, typ, sorte, art",
  sizeMl:
    "volume, capacity, ml, cl, größe, groesse, flaschengröße, inhalt, füllmenge, volumen",
  quantity: "quantity, qty, no of bottles, count, anzahl, stück, stückzahl",
  status: "open closed, zustand, flaschenstatus",
  location:
    "storage location, store location, storage, storage place, stored, stored at, where stored, stored where, kept, kept at, where kept, kept where, located, shelf, cabinet, cupboard, room, whereabouts, where is it, where, lagerort, lagerplatz, aufbewahrungsort, aufbewahrung, standort, lager, lagerung, gelagert, regal, schrank, ort, wo",
  purchaseDate:
    "date purchased, date of purchase, purchased on, purchased, date bought, bought on, bought, buy date, date acquired, acquired, kaufdatum, einkaufsdatum, gekauft am, gekauft",
  pricePaid:
    "purchase price, paid, bezahlter preis, kaufpreis, einkaufspreis, bezahlt, price, cost, preis, kosten",
  currency: "währung, waehrung",
  fillLevel: "fill, level, remaining, left, füllstand, fuellstand, füllhöhe",
  remainingMl: "amount left, restmenge",
  openedAt:
    "date opened, opened date, open date, opened, open, geöffnet am, öffnungsdatum, geöffnet, offen",
  finishedAt:
    "date finished, finished date, finish date, finished, emptied, killed, empty, geleert am, geleert, ausgetrunken, leer",
  addedOn: "date added, added, date in collection, hinzugefügt am, hinzugefügt",
  notes: "flaschennotizen",
  tastedOn:
    "date tasted, tasted on, review date, date reviewed, tasted, reviewed, verkostungsdatum, verkostet am, probiert am, verkostet",
  rating:
    "my rating, my score, meine bewertung, score, points, stars, star rating, overall score, total score, bewertung, wertung, punkte, sterne",
  nose: "aroma, aromas, smell, nose notes, nase, geruch",
  palate: "taste, palette, flavour, flavor, palate notes, geschmack, gaumen",
  finish: "aftertaste, finish notes, abgang, nachklang",
  serving: "served, serve, serviert, trinkweise",
  tastingNotes:
    "tasting note, conclusion, review, verdict, impressions, verkostungsnotizen, verkostungsnotiz, fazit",
  anyDate: "date, datum",
  anyNotes:
    "notes, note, comments, comment, remarks, notizen, notiz, bemerkungen, bemerkung, anmerkungen, anmerkung, kommentar",
};

export interface KnownExport {
  source: "Valinch" | "Whiskybase" | "Drammer";
  /** The export is recognised when all heading keys of any one signature are present. */
  signatures: readonly (readonly string[])[];
  fieldsByHeadingKey: Readonly<Record<string, Field>>;
  ratingScale?: number;
}

export const KNOWN_EXPORTS: readonly KnownExport[] = [
  {
    source: "Valinch",
    signatures: [["valinchbottleid"]],
    fieldsByHeadingKey: {},
  },
  {
    source: "Whiskybase",
    signatures: [
      ["collectionid", "brand"],
      ["bottlingserie", "statedage"],
      ["sammlungsid", "marke"],
      ["abfullserie", "deklariertesalter"],
    ],
    fieldsByHeadingKey: {
      id: "ignored",
      collectionid: "ignored",
      rating: "ignored",
      averageshopprice: "ignored",
      currencywhisky: "ignored",
      auctionprice: "ignored",
      photo: "ignored",
      sammlungsid: "ignored",
      bewertung: "ignored",
      mittlererpreis: "ignored",
      wahrungwhisky: "ignored",
      auktionspreis: "ignored",
      bild: "ignored",
      einheit: "strengthUnit",
    },
    ratingScale: 100,
  },
  {
    source: "Drammer",
    signatures: [["bottling", "id", "conclusion"]],
    fieldsByHeadingKey: { id: "ignored", bottling: "name" },
  },
];
