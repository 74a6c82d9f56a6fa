import type { EntryStatus } from "@valinch/collection/entry-status";
import { createIntegerRangeSchema } from "@valinch/collection/field-schemas";
import {
  parseAge,
  parseSmallNumber,
} from "@valinch/collection/quantity-parsers";
import {
  entryDraftSchema,
  type EntryDraft,
} from "@valinch/collection/shelf-entry";
import { parseSizeCell, parseStrengthCell } from "./measure-cells";
import { parseCurrencyCell, parsePriceCell } from "./price-cells";
import type { RowReader } from "./row-reader";
import { readDate, readStatusFields } from "./row-status";

/** What one row says about its bottle. Null means that it does not say. */
export type BottleFacts = Omit<EntryDraft, "name" | "notes" | "status"> & {
  readonly status: EntryStatus | null;
};

const schemas = entryDraftSchema.shape;
const quantitySchema = createIntegerRangeSchema("Number of bottles", 1, 99);

function readShortText(
  reader: RowReader,
  field:
    | "catalogueId"
    | "distillery"
    | "bottler"
    | "region"
    | "caskType"
    | "location",
): string | null {
  const isEmpty = reader.sheet.isOwnExport
    ? reader.getText(field) === ""
    : reader.getValueText(field) === "";
  if (isEmpty) return null;
  return reader.validateCell(
    field,
    schemas[field],
    reader.getSingleLine(field),
  );
}

function readAbv(reader: RowReader): number | null {
  const isProof = /proof/i.test(reader.getText("strengthUnit"));
  const abv = reader.readValue("abv", schemas.abv, (text) =>
    parseStrengthCell(text, isProof),
  );
  const abvFromProof = reader.readValue("proof", schemas.abv, (text) =>
    parseStrengthCell(text, true),
  );
  if (abv !== null && abvFromProof !== null && abv !== abvFromProof)
    reader.addNote("proof");
  return abv ?? abvFromProof;
}

function readPrice(
  reader: RowReader,
): Pick<BottleFacts, "pricePaid" | "currency"> {
  const { currency: sheetCurrency, decimalMark } = reader.sheet;
  const currencyText = reader.getValueText("currency");
  const rowCurrency =
    currencyText === ""
      ? sheetCurrency
      : parseCurrencyCell(currencyText, sheetCurrency);
  if (rowCurrency === null) {
    // An amount stored in the wrong currency would be worse than none.
    reader.addNote("pricePaid");
    reader.rejectCell("currency", "The price needs a currency such as EUR");
    return { pricePaid: null, currency: sheetCurrency };
  }

  const cell = reader.getCell("pricePaid");
  const { amount, currency } =
    typeof cell === "number"
      ? { amount: cell, currency: rowCurrency }
      : parsePriceCell(
          reader.getValueText("pricePaid"),
          rowCurrency,
          decimalMark,
        );
  if (currencyText !== "" && currency !== rowCurrency)
    reader.rejectCell(
      "currency",
      `Currency must be ${currency} to match the price`,
    );
  return {
    pricePaid: reader.validateCell("pricePaid", schemas.pricePaid, amount),
    currency,
  };
}

export function readBottleFacts(reader: RowReader): BottleFacts {
  const sizeMl = reader.readValue("sizeMl", schemas.sizeMl, (text) =>
    parseSizeCell(text, reader.sheet.sizeUnit),
  );
  return {
    catalogueId: readShortText(reader, "catalogueId"),
    distillery: readShortText(reader, "distillery"),
    bottler: readShortText(reader, "bottler"),
    region: readShortText(reader, "region"),
    ageYears: reader.readValue("ageYears", schemas.ageYears, parseAge),
    abv: readAbv(reader),
    caskType: readShortText(reader, "caskType"),
    sizeMl,
    location: readShortText(reader, "location"),
    purchaseDate: readDate(reader, "purchaseDate"),
    ...readPrice(reader),
    ...readStatusFields(reader, sizeMl),
  };
}

export function readQuantity(reader: RowReader): number {
  return (
    reader.readValue("quantity", quantitySchema, (text) =>
      parseSmallNumber(text.replace(/^[x×]|[x×]$/i, "")),
    ) ?? 1
  );
}
