import type { EntryStatus } from "@valinch/collection/entry-status";
import { FULL_FILL_LEVEL } from "@valinch/collection/field-limits";
import type { LocalDate } from "@valinch/collection/local-date";
import { parseSizeMl } from "@valinch/collection/quantity-parsers";
import { entryDraftSchema } from "@valinch/collection/shelf-entry";
import { parseDateCell } from "./date-cells";
import { FIELD_LABELS } from "./fields";
import { parseFillCell } from "./measure-cells";
import type { RowReader } from "./row-reader";
import type { DateField } from "./sheet-context";
import {
  isDisposalStatus,
  parseBooleanCell,
  parseStatusCell,
} from "./status-cells";

export function readDate(
  reader: RowReader,
  field: DateField,
): LocalDate | null {
  const text = reader.getValueText(field);
  if (text === "") return null;
  return (
    parseDateCell(text, reader.sheet.dateOrders[field]) ??
    reader.rejectCell(
      field,
      `${FIELD_LABELS[field]} needs a real day, month and year`,
    )
  );
}

/** "Opened" and "Finished" columns hold either a date or a tick. */
function readEvent(reader: RowReader, field: "openedAt" | "finishedAt") {
  const tick = parseBooleanCell(reader.getText(field));
  const date = tick === null ? readDate(reader, field) : null;
  return { date, hasHappened: date === null ? tick : true };
}

function readFillLevel(reader: RowReader, sizeMl: number | null) {
  const schema = entryDraftSchema.shape.fillLevel;
  const fillLevel = reader.readValue("fillLevel", schema, (text) =>
    parseFillCell(text, reader.sheet.isFillFraction),
  );
  const remainingMl = parseSizeMl(reader.getValueText("remainingMl"));
  if (fillLevel === null && remainingMl !== null) {
    if (remainingMl === 0) return 0;
    if (sizeMl !== null && remainingMl > 1 && remainingMl <= sizeMl)
      return Math.max(1, Math.round((remainingMl / sizeMl) * FULL_FILL_LEVEL));
  }
  reader.addNote("remainingMl");
  return fillLevel;
}

function readStatedStatus(reader: RowReader): EntryStatus | null {
  const text = reader.getValueText("status");
  const label = text === "" ? reader.sheet.name : reader.getText("status");
  if (label !== null && isDisposalStatus(label)) {
    reader.addNote("status", label);
    return "finished";
  }
  if (text === "") return null;
  return (
    parseStatusCell(text) ??
    reader.rejectCell(
      "status",
      "Status must be owned, open, wishlist or finished",
    )
  );
}

/** `status` is null when neither the row nor its sheet's name states or implies one. */
export function readStatusFields(reader: RowReader, sizeMl: number | null) {
  const statedStatus = readStatedStatus(reader);
  const fillLevel = readFillLevel(reader, sizeMl);
  const opened = readEvent(reader, "openedAt");
  const finished = readEvent(reader, "finishedAt");

  function inferStatus(): EntryStatus | null {
    if (finished.hasHappened || fillLevel === 0) return "finished";
    if (opened.hasHappened || (fillLevel ?? Infinity) < FULL_FILL_LEVEL)
      return "open";
    return (
      reader.sheet.status ?? (opened.hasHappened === false ? "owned" : null)
    );
  }

  const isOutOfOrder =
    !reader.sheet.isOwnExport &&
    opened.date !== null &&
    finished.date !== null &&
    finished.date < opened.date;
  return {
    status: statedStatus ?? inferStatus(),
    fillLevel,
    openedAt: opened.date,
    finishedAt: isOutOfOrder
      ? reader.rejectCell(
          "finishedAt",
          "Finished date cannot be before the opened date",
        )
      : finished.date,
  };
}
