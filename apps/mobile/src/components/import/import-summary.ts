import type { ImportResult } from "@valinch/spreadsheet/import-operations";
import { formatCount } from "@valinch/text/format-count";

export interface ImportSummary {
  message: string;
  /** Present when the import can be undone. */
  addedRecords?: ImportResult;
}

/** "3 bottles and 1 tasting". A count of zero is omitted unless both are zero. */
export function formatRecordCounts(
  entryCount: number,
  tastingCount: number,
): string {
  const parts = [
    (entryCount > 0 || tastingCount === 0) && formatCount(entryCount, "bottle"),
    tastingCount > 0 && formatCount(tastingCount, "tasting"),
  ];
  return parts.filter(Boolean).join(" and ");
}
