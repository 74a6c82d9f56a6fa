import { formatInteger } from "@valinch/text/format-count";

const MAX_FILE_MEGABYTES = 20;
export const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024;
export const MAX_ROW_COUNT = 50_000;

const SAVE_AGAIN = "Save it as CSV or Excel (.xlsx), then choose that file.";
const CHOOSE_ANOTHER = "Choose a CSV, TSV or Excel (.xlsx) file.";
const SPLIT_FILE = "Split it into smaller files and import them one by one.";

const REFUSAL_MESSAGES = {
  "too-large": `This file is over ${MAX_FILE_MEGABYTES} MB. ${SPLIT_FILE}`,
  "too-many-rows": `This file has more than ${formatInteger(MAX_ROW_COUNT)} rows. ${SPLIT_FILE}`,
  "too-many-cells": `This file holds too much to read at once. ${SPLIT_FILE}`,
  empty: "This file has no rows to import.",
  xls: `This is an older Excel file (.xls), or one locked with a password. ${SAVE_AGAIN}`,
  ods: `This is an OpenDocument file. ${SAVE_AGAIN}`,
  numbers:
    "This is a Numbers file. Export it from Numbers as CSV or Excel, then choose that file.",
  pdf: `This is a PDF, not a spreadsheet. ${CHOOSE_ANOTHER}`,
  image: `This is a picture, not a spreadsheet. ${CHOOSE_ANOTHER}`,
  "not-spreadsheet": `This file is not a spreadsheet. ${CHOOSE_ANOTHER}`,
  damaged: `This file is damaged or incomplete. ${SAVE_AGAIN}`,
} as const;

export type RefusalCode = keyof typeof REFUSAL_MESSAGES;

export interface Refusal {
  code: RefusalCode | "unbalanced-quote";
  message: string;
}

export function createRefusal(code: RefusalCode): Refusal {
  return { code, message: REFUSAL_MESSAGES[code] };
}

export function createQuoteRefusal(rowNumber: number): Refusal {
  return {
    code: "unbalanced-quote",
    message: `Row ${rowNumber} has a stray quotation mark ("), so the rows after it cannot be told apart. Remove it, then choose the file again.`,
  };
}
