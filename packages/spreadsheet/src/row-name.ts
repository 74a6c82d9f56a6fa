import { NAME_MAX_LENGTH } from "@valinch/collection/field-limits";
import { normalizeText } from "@valinch/text/search-text";
import type { RowReader } from "./row-reader";
import { describeRow } from "./sheet-layout";
import { isFilledCell, type Row } from "./table";

const TOTAL_LABEL =
  /^((grand |sub ?)?totals?|sum|average|(gesamt|zwischen)?summe|(ins)?gesamt|durchschnitt)( \d+)*( bottles| flaschen)?$/;
const BARE_AGE = /^\d\d?( ?(y|yo|y o|yrs?|years?|jahre)( old| alt)?)?$/;

function joinNameParts(start: string, end: string): string {
  if (start === "" || end === "") return start || end;
  const startWords = ` ${normalizeText(start)} `;
  const endWords = ` ${normalizeText(end)} `;
  if (endWords.includes(startWords)) return end;
  return startWords.includes(endWords) ? start : `${start} ${end}`;
}

function composeName(reader: RowReader): string {
  const name = reader.getSingleLine("name");
  if (reader.sheet.isOwnExport && name !== "") return name;
  const isIncomplete = name === "" || BARE_AGE.test(normalizeText(name));
  const brand =
    reader.getSingleLine("brand") ||
    (isIncomplete ? reader.getSingleLine("distillery") : "");
  return [brand, name, reader.getSingleLine("expression")].reduce(
    joinNameParts,
  );
}

export function startsWithTotalLabel({ cells }: Row): boolean {
  return TOTAL_LABEL.test(normalizeText(String(cells.find(isFilledCell))));
}

function isRepeatedHeader({ row, sheet }: RowReader): boolean {
  let repeatedCount = 0;
  for (const { index, heading } of sheet.columnsByField.values()) {
    if (row.cells[index] === heading) repeatedCount += 1;
  }
  return repeatedCount > sheet.columnsByField.size / 2;
}

function findSkipCause(reader: RowReader, name: string): string | null {
  if (reader.sheet.isOwnExport && name !== "" && !isRepeatedHeader(reader))
    return null;
  const words = normalizeText(name);
  if (TOTAL_LABEL.test(words) || startsWithTotalLabel(reader.row))
    return "This row is a total, not a bottle";
  if (words === "") return "This row has no name";
  return isRepeatedHeader(reader) ? "This row repeats the headings" : null;
}

/** Returns the unshortened name, or null after reporting why the row is no bottle. */
export function readFullName(reader: RowReader): string | null {
  const name = composeName(reader);
  const skipCause = findSkipCause(reader, name);
  if (skipCause) {
    reader.reportLeftOut(
      `${skipCause}: “${describeRow(reader.row)}”.`,
      "The row is left out.",
    );
    return null;
  }
  if (name.length > NAME_MAX_LENGTH) {
    reader.noteLines.push(`Full name: ${name}`);
    reader.reportProblem(
      `The name is longer than ${NAME_MAX_LENGTH} characters.`,
      "Shortened, and kept whole in the bottle’s notes.",
    );
  }
  return name;
}
