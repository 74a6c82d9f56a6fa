import type { EntryStatus } from "@valinch/collection/entry-status";
import type { LocalDate } from "@valinch/collection/local-date";
import type { DecimalMark } from "@valinch/text/decimal";
import { compareStrings } from "@valinch/text/search-text";
import type { ImportChoices } from "./choices";
import { judgeDateOrder, type DateOrder } from "./date-cells";
import { isTastingLog, type Field } from "./fields";
import { getHeadingKey } from "./headings";
import { isFractionColumn, judgeSizeUnit } from "./measure-cells";
import { findHeadingCurrency, judgeDecimalMark } from "./price-cells";
import type { AskQuestion, ColumnValues } from "./questions";
import { judgeRatingScale } from "./rating-cells";
import type { Column } from "./reading";
import { startsWithTotalLabel } from "./row-name";
import { toValueText } from "./row-reader";
import type { SheetLayout } from "./sheet-layout";
import { parseStatusCell } from "./status-cells";

export type DateField =
  "purchaseDate" | "openedAt" | "finishedAt" | "addedOn" | "tastedOn";

/** What is decided once for a whole sheet, before any row is read. */
export interface SheetContext {
  name: string | null;
  today: LocalDate;
  isOwnExport: boolean;
  isLog: boolean;
  /** Set by a sheet name such as "Wishlist". */
  status: EntryStatus | null;
  columnsByField: ReadonlyMap<Field, Column>;
  extraColumns: readonly Pick<Column, "index" | "heading">[];
  currency: string;
  decimalMark: DecimalMark;
  dateOrders: Record<DateField, DateOrder>;
  ratingScale: number;
  sizeUnit: string | null;
  isFillFraction: boolean;
}

/** Sorted by heading, so that moving a column does not change the notes. */
function listExtraColumns(columns: readonly Column[]) {
  return columns
    .filter(({ field }) => field === "extra")
    .map(({ index, heading }) => ({
      index,
      heading: heading.replace(/ ?[:*]$/, ""),
    }))
    .sort((left, right) =>
      compareStrings(getHeadingKey(left.heading), getHeadingKey(right.heading)),
    );
}

export function createSheetContext(
  name: string | null,
  { columns, dataRows, knownExport }: SheetLayout,
  { today, defaultCurrency }: ImportChoices,
  askQuestion: AskQuestion,
): SheetContext {
  const columnsByField = new Map(
    columns.map((column) => [column.field, column]),
  );
  const isOwnExport = knownExport?.source === "Valinch";
  const judgedRows = dataRows.filter((row) => !startsWithTotalLabel(row));

  function getValues(field: Field, { skipNumbers = false } = {}): ColumnValues {
    const column = columnsByField.get(field);
    if (!column) return { id: "", heading: "", texts: [] };
    const texts = judgedRows
      .map(({ cells }) => cells[column.index] ?? "")
      .filter((cell) => (typeof cell === "number" ? !skipNumbers : cell !== ""))
      .map(toValueText);
    return { id: column.id, heading: column.heading, texts };
  }

  const prices = getValues("pricePaid", { skipNumbers: true });
  return {
    name,
    today,
    isOwnExport,
    isLog: isTastingLog([...columnsByField.keys()]),
    status: parseStatusCell(name ?? ""),
    columnsByField,
    extraColumns: listExtraColumns(columns),
    currency: findHeadingCurrency(prices.heading, defaultCurrency),
    decimalMark: judgeDecimalMark(prices, askQuestion),
    dateOrders: {
      purchaseDate: judgeDateOrder(getValues("purchaseDate"), askQuestion),
      openedAt: judgeDateOrder(getValues("openedAt"), askQuestion),
      finishedAt: judgeDateOrder(getValues("finishedAt"), askQuestion),
      addedOn: judgeDateOrder(getValues("addedOn"), askQuestion),
      tastedOn: judgeDateOrder(getValues("tastedOn"), askQuestion),
    },
    ratingScale:
      knownExport?.ratingScale ??
      judgeRatingScale(getValues("rating"), askQuestion),
    sizeUnit: judgeSizeUnit(getValues("sizeMl")),
    isFillFraction: !isOwnExport && isFractionColumn(getValues("fillLevel")),
  };
}
