import { TASTING_TEXT_MAX_LENGTH } from "@valinch/collection/field-limits";
import type { LocalDate } from "@valinch/collection/local-date";
import {
  validateTastingDraft,
  type TastingDraft,
} from "@valinch/collection/tasting";
import type { FieldErrors } from "@valinch/collection/validation";
import { formatInteger } from "@valinch/text/format-count";
import { truncateText } from "./cell-text";
import { formatLongDate, parseDateCell } from "./date-cells";
import { FIELD_LABELS } from "./fields";
import { parseRatingCell } from "./rating-cells";
import type { RowReader } from "./row-reader";
import { readDate } from "./row-status";

const TEXT_FIELDS = [
  "nose",
  "palate",
  "finish",
  "serving",
  "tastingNotes",
] as const;

type TastingTexts = Record<(typeof TEXT_FIELDS)[number], string>;

export function hasTastingCells(reader: RowReader): boolean {
  return (
    reader.getValueText("rating") !== "" ||
    reader.getValueText("tastedOn") !== "" ||
    TEXT_FIELDS.some((field) => reader.getValueText(field) !== "")
  );
}

function readTexts(reader: RowReader): TastingTexts {
  const extraLines = reader.sheet.isLog ? reader.listExtraLines() : [];
  return {
    nose: reader.getText("nose"),
    palate: reader.getText("palate"),
    finish: reader.getText("finish"),
    serving: reader.getText("serving"),
    tastingNotes: [reader.getText("tastingNotes"), ...extraLines]
      .filter((line) => line !== "")
      .join("\n"),
  };
}

function describeInvalidTasting(
  reader: RowReader,
  tastedOn: LocalDate | null,
  errors: FieldErrors,
): string {
  if (errors.rating) {
    const message = `Rating must be between 0 and ${reader.sheet.ratingScale}`;
    return reader.getValueText("rating") === ""
      ? "This tasting has no rating."
      : reader.describeCell("rating", message);
  }
  if (tastedOn !== null) return `${errors.tastedOn}.`;
  return reader.getValueText("tastedOn") === ""
    ? "This tasting has no date."
    : reader.describeCell(
        "tastedOn",
        "Tasting date needs a real day, month and year",
      );
}

/** Keeps the tasting as one block, so that two tastings of a bottle do not interleave. */
function moveTastingToNotes(
  reader: RowReader,
  tastedOn: LocalDate | null,
  texts: TastingTexts,
): void {
  const dateText = reader.getText("tastedOn");
  const values = {
    tastedOn: dateText && tastedOn ? formatLongDate(tastedOn) : dateText,
    rating: reader.getText("rating"),
    ...texts,
  };
  const lines = (["tastedOn", "rating", ...TEXT_FIELDS] as const)
    .filter((field) => values[field] !== "")
    .map((field) => `${FIELD_LABELS[field]}: ${values[field]}`);
  reader.noteLines.push(lines.join("\n"));
}

function copyLongTextsToNotes(
  reader: RowReader,
  tastedOn: LocalDate,
  texts: TastingTexts,
): void {
  for (const field of TEXT_FIELDS) {
    if (texts[field].length <= TASTING_TEXT_MAX_LENGTH) continue;
    const label = FIELD_LABELS[field];
    reader.noteLines.push(
      `${label}, ${formatLongDate(tastedOn)}: ${texts[field]}`,
    );
    reader.reportProblem(
      `“${label}” is longer than ${formatInteger(TASTING_TEXT_MAX_LENGTH)} characters.`,
      "Shortened in the tasting, and kept whole in the bottle’s notes.",
    );
  }
}

function shortenText(text: string): string {
  return truncateText(text, TASTING_TEXT_MAX_LENGTH);
}

function readTastingCells(
  reader: RowReader,
  addedOn: LocalDate | null,
): TastingDraft | null {
  const { dateOrders, isOwnExport, ratingScale, today } = reader.sheet;
  const dateText = reader.getValueText("tastedOn");
  const tastedOn =
    dateText === "" ? addedOn : parseDateCell(dateText, dateOrders.tastedOn);
  const texts = readTexts(reader);
  const draft = {
    tastedOn: tastedOn ?? "",
    nose: shortenText(texts.nose),
    palate: shortenText(texts.palate),
    finish: shortenText(texts.finish),
    rating: parseRatingCell(reader.getValueText("rating"), ratingScale),
    serving: shortenText(texts.serving) || null,
    notes: shortenText(texts.tastingNotes),
  };

  const storedDate = isOwnExport ? draft.tastedOn : undefined;
  const validated = validateTastingDraft(draft, today, storedDate);
  if (validated.ok) {
    copyLongTextsToNotes(reader, draft.tastedOn, texts);
    return validated.value;
  }
  moveTastingToNotes(reader, tastedOn, texts);
  reader.reportProblem(
    describeInvalidTasting(reader, tastedOn, validated.error),
    "The tasting is kept in the bottle’s notes instead of the diary.",
  );
  return null;
}

/** Returns the row's tasting, if any, and sends all other free text to the entry's notes. */
export function readTasting(reader: RowReader): TastingDraft | null {
  const hasTasting = hasTastingCells(reader);
  if (!hasTasting || !reader.sheet.isLog)
    reader.noteLines.push(...reader.listExtraLines());

  const addedOn = readDate(reader, "addedOn");
  const tasting = hasTasting ? readTastingCells(reader, addedOn) : null;
  if (addedOn !== null && addedOn !== tasting?.tastedOn)
    reader.addNote("addedOn", formatLongDate(addedOn));
  return tasting;
}
