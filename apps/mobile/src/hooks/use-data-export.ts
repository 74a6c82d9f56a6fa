import { serializeBackup } from "@valinch/collection/backup";
import type { CollectionRecords } from "@valinch/collection/collection-state";
import { toLocalDate } from "@valinch/collection/local-date";
import { useRuntime } from "@/contexts/runtime-context";
import { shareTextFile } from "@/lib/device-files";
import { showError } from "@/lib/feedback";
import { useExclusiveTask } from "./use-exclusive-task";

const MIME_TYPES = { json: "application/json", csv: "text/csv" } as const;

type SpreadsheetTable = "shelf" | "diary";

async function createCsv(
  table: SpreadsheetTable,
  records: CollectionRecords,
): Promise<string> {
  const { exportDiaryCsv, exportShelfCsv } =
    await import("@valinch/spreadsheet/export-csv");
  return table === "shelf" ? exportShelfCsv(records) : exportDiaryCsv(records);
}

/** Shows no confirmation, because the share sheet does not report whether the user saved the file. */
async function exportFile(
  baseName: string,
  extension: keyof typeof MIME_TYPES,
  createText: () => string | Promise<string>,
): Promise<void> {
  try {
    const name = `valinch-${baseName}-${toLocalDate(new Date())}.${extension}`;
    await shareTextFile({
      name,
      text: await createText(),
      mimeType: MIME_TYPES[extension],
    });
  } catch {
    showError(
      "The file could not be created. Free some space on this device and try again.",
    );
  }
}

/** Runs one export at a time, because Android rejects a second share sheet. */
export function useDataExport() {
  const { collection } = useRuntime();
  const { runningTask, runTask } = useExclusiveTask<
    "backup" | "spreadsheet" | "raw-data"
  >();
  return {
    runningExport: runningTask,
    exportBackup: () =>
      runTask("backup", () =>
        exportFile("backup", "json", () =>
          serializeBackup(collection.getState(), new Date()),
        ),
      ),
    exportSpreadsheet: (table: SpreadsheetTable) =>
      runTask("spreadsheet", () =>
        exportFile(table, "csv", () => createCsv(table, collection.getState())),
      ),
    exportRawData: () =>
      runTask("raw-data", () =>
        exportFile("raw-data", "json", async () =>
          JSON.stringify(await collection.readRawData()),
        ),
      ),
  };
}
