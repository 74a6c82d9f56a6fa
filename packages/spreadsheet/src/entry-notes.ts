import { ENTRY_NOTES_MAX_LENGTH } from "@valinch/collection/field-limits";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { toExcerpt, truncateText } from "./cell-text";
import type { RowReader } from "./row-reader";

/** Returns `notes` followed by the row's new lines, and reports the text that does not fit. */
export function appendRowNotes(notes: string, reader: RowReader): string {
  const newLines = reader.noteLines.filter(
    (line) => !`\n${notes}\n`.includes(`\n${line}\n`),
  );
  const combined = (notes === "" ? newLines : [notes, ...newLines]).join("\n");
  if (combined.length <= ENTRY_NOTES_MAX_LENGTH) return combined;

  const isFull = notes.length >= ENTRY_NOTES_MAX_LENGTH - 1;
  const kept = isFull ? notes : truncateText(combined, ENTRY_NOTES_MAX_LENGTH);
  const overflow = combined.slice(kept.length - (isFull ? 0 : 1)).trim();
  reader.reportLeftOut(
    `A bottle’s notes hold ${formatInteger(ENTRY_NOTES_MAX_LENGTH)} characters, and this row’s text does not fit.`,
    `Left out: the last ${formatCount(overflow.length, "character")}, from “${toExcerpt(overflow)}”.`,
  );
  return kept;
}
