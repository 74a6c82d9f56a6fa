import {
  BACKUP_MAX_BYTES,
  parseBackup,
  type Backup,
  type BackupError,
} from "@valinch/collection/backup";
import { err, ok, type Result } from "@valinch/collection/result";
import { findSizeRefusal, isBackupFile } from "@valinch/spreadsheet/file-kind";
import { readTable } from "@valinch/spreadsheet/read-table";
import type { Table } from "@valinch/spreadsheet/table";
import type { PickedFile } from "./device-files";

export type ImportSource = { fileName: string } & (
  { backup: Backup } | { table: Table }
);

const RECORD_NOUNS = new Map<PropertyKey | undefined, string>([
  ["entries", "bottle"],
  ["tastings", "tasting"],
  ["asks", "question"],
]);

function describeBackupError(error: BackupError): string {
  switch (error.code) {
    case "truncated":
      return "This backup is cut short or damaged. Copy or export it again.";
    case "foreign":
      return "This file is not a Valinch backup.";
    case "newer-version":
      return "This backup was made by a newer version of Valinch. Update the app to import it.";
    case "invalid-record": {
      const [table, index, field] = error.path;
      if (typeof index !== "number")
        return "This backup is damaged: part of it is missing.";
      return `This backup is damaged: ${RECORD_NOUNS.get(table)} ${index + 1} has no valid “${String(field ?? "content")}”.`;
    }
  }
}

/** Reads a backup or a spreadsheet. The error is a message for the user. */
export async function readImportSource(
  file: PickedFile,
): Promise<Result<ImportSource, string>> {
  const hasBackupName = /\.json$/i.test(file.name);
  const sizeRefusal = hasBackupName ? null : findSizeRefusal(file.byteLength);
  if (sizeRefusal) return err(sizeRefusal.message);
  if (file.byteLength > BACKUP_MAX_BYTES)
    return err("This file is over 100 MB, which is too large for a backup.");

  const bytes = hasBackupName ? null : await file.readBytes();
  if (bytes === null || isBackupFile(bytes)) {
    const backup = parseBackup(await file.readText());
    return backup.ok
      ? ok({ fileName: file.name, backup: backup.value })
      : err(describeBackupError(backup.error));
  }
  const table = await readTable(bytes, file.name);
  return table.ok
    ? ok({ fileName: file.name, table: table.value })
    : err(table.error.message);
}
