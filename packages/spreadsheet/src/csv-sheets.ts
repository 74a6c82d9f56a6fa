import { TextDecoder } from "@exodus/bytes/encoding-lite.js";
import { err, ok, type Result } from "@valinch/collection/result";
import { ensureString } from "ensure-string";
import Papa from "papaparse";
import { normalizeLineEnds } from "./cell-text";
import { createQuoteRefusal, createRefusal, type Refusal } from "./refusals";
import {
  countKnownHeadings,
  createSheet,
  HEADER_SEARCH_ROW_COUNT,
  isFilledCell,
  MAX_PARSED_ROW_COUNT,
  type Row,
  type Sheet,
} from "./table";

const DELIMITERS = [",", ";", "\t", "|"];
const SAMPLE_LENGTH = 16_384;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x1a]/g;
const MAX_CONTROL_CHARACTER_RATIO = 0.04;
/** Excel reads this line and does not show it as a row. */
const SEPARATOR_HINT = /^"?sep=.*\n/i;

function decodeText(bytes: Uint8Array): string {
  // ensureString uses the global TextDecoder, and Expo's decodes only UTF-8.
  Object.assign(globalThis, { TextDecoder });
  return ensureString(bytes);
}

function isBinary(sample: string): boolean {
  const controlCount = sample.match(CONTROL_CHARACTER)?.length ?? 0;
  return controlCount > sample.length * MAX_CONTROL_CHARACTER_RATIO;
}

/** Title rows and decimal commas mislead Papa's guess, so the delimiter that reveals the most headings wins. */
function chooseDelimiter(sample: string): string {
  function scoreDelimiter(delimiter: string): number {
    const options = { delimiter, preview: HEADER_SEARCH_ROW_COUNT };
    const { data } = Papa.parse<string[]>(sample, options);
    return Math.max(0, ...data.map(countKnownHeadings));
  }

  const { meta } = Papa.parse(sample, {
    delimitersToGuess: DELIMITERS,
    skipEmptyLines: "greedy",
  });
  return DELIMITERS.reduce(
    (best, delimiter) =>
      scoreDelimiter(delimiter) > scoreDelimiter(best) ? delimiter : best,
    meta.delimiter,
  );
}

/** Papa takes a quote after a space for text, which would split `a, "b, c"` in three. */
function trimBeforeQuotedCells(text: string, delimiter: string): string {
  if (!text.includes(`${delimiter} "`)) return text;
  const boundary = `[${delimiter}\n]`;
  const quotedCell = `(^|${boundary}) *((?:"[^"]*")+)(?=${boundary}|$)`;
  return text.replace(new RegExp(quotedCell, "g"), "$1$2");
}

export function readCsvSheets(bytes: Uint8Array): Result<Sheet[], Refusal> {
  const text = normalizeLineEnds(decodeText(bytes)).replace(SEPARATOR_HINT, "");
  const sample = text.slice(0, SAMPLE_LENGTH);
  if (isBinary(sample)) return err(createRefusal("not-spreadsheet"));

  const delimiter = chooseDelimiter(sample);
  const rows: Row[] = [];
  let rowNumber = 0;
  let refusal: Refusal | undefined;
  Papa.parse<string[]>(trimBeforeQuotedCells(text, delimiter), {
    delimiter,
    newline: "\n",
    // Fast mode splits the whole text before the row limit can stop it.
    fastMode: false,
    step({ data: cells, errors }, parser) {
      rowNumber += 1;
      if (cells.some(isFilledCell)) rows.push({ rowNumber, cells });
      if (errors.length > 0) refusal = createQuoteRefusal(rowNumber);
      if (rows.length > MAX_PARSED_ROW_COUNT)
        refusal = createRefusal("too-many-rows");
      if (refusal) parser.abort();
    },
  });
  return refusal ? err(refusal) : ok([createSheet(null, rows)]);
}
