import { router } from "expo-router";
import { useState } from "react";
import { useDataExport } from "@/hooks/use-data-export";
import {
  BottleWineIcon,
  DownloadIcon,
  FileSpreadsheetIcon,
  NotebookPenIcon,
  TrashIcon,
  UploadIcon,
} from "@/lib/icons";
import { MenuRow } from "../MenuRow";
import { OptionSheet } from "../OptionSheet";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { DeleteAllDialog } from "./DeleteAllDialog";

const SPREADSHEET_OPTIONS = [
  {
    value: "shelf",
    icon: BottleWineIcon,
    title: "Shelf",
    description: "A CSV file with one row per bottle",
  },
  {
    value: "diary",
    icon: NotebookPenIcon,
    title: "Diary",
    description: "A CSV file with one row per tasting",
  },
] as const;

export function DataSection() {
  const { runningExport, exportBackup, exportSpreadsheet } = useDataExport();

  const [openOverlay, setOpenOverlay] = useState<
    "spreadsheet" | "delete" | null
  >(null);
  const closeOverlay = () => setOpenOverlay(null);

  return (
    <>
      <SectionHeading
        title="Your data"
        description="Your records live only on this device, so a new phone starts empty. Export them to keep a copy."
      />
      <PanelList>
        <MenuRow
          icon={DownloadIcon}
          title="Export data"
          description="A full backup as a JSON file"
          isBusy={runningExport === "backup"}
          onPress={exportBackup}
        />
        <MenuRow
          icon={FileSpreadsheetIcon}
          title="Export as spreadsheet"
          isBusy={runningExport === "spreadsheet"}
          onPress={() => setOpenOverlay("spreadsheet")}
        />
        <MenuRow
          icon={UploadIcon}
          title="Import"
          description="A backup or a spreadsheet"
          onPress={() => router.navigate("/import")}
        />
        <MenuRow
          icon={TrashIcon}
          title="Delete all data"
          isDestructive
          trailing={null}
          onPress={() => setOpenOverlay("delete")}
        />
      </PanelList>
      {openOverlay === "spreadsheet" && (
        <OptionSheet
          title="Export as spreadsheet"
          options={SPREADSHEET_OPTIONS}
          onSelect={exportSpreadsheet}
          onClosed={closeOverlay}
        />
      )}
      {openOverlay === "delete" && <DeleteAllDialog onClose={closeOverlay} />}
    </>
  );
}
