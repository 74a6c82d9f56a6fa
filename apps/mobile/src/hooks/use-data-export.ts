import { serializeBackup } from "@valinch/collection/backup";
import { toLocalDate } from "@valinch/collection/local-date";
import { useRuntime } from "@/contexts/runtime-context";
import { shareTextFile } from "@/lib/device-files";
import { showError } from "@/lib/feedback";

const MIME_TYPES = { json: "application/json", csv: "text/csv" } as const;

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

export function useDataExport() {
  const { collection } = useRuntime();
  return {
    exportBackup: () =>
      exportFile("backup", "json", () =>
        serializeBackup(collection.getState(), new Date()),
      ),
    exportSpreadsheet: (table: "shelf" | "diary") =>
      exportFile(table, "csv", async () => {
        const { exportDiaryCsv, exportShelfCsv } =
          await import("@valinch/spreadsheet/export-csv");
        return table === "shelf"
          ? exportShelfCsv(collection.getState())
          : exportDiaryCsv(collection.getState());
      }),
    exportRawData: () =>
      exportFile("raw-data", "json", async () =>
        JSON.stringify(await collection.readRawData()),
      ),
  };
}
