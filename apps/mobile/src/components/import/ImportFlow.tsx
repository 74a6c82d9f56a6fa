import { err } from "@valinch/collection/result";
import { useState } from "react";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { pickFile } from "@/lib/device-files";
import {
  FileSpreadsheetIcon,
  RotateCcwIcon,
  ShieldCheckIcon,
  UploadIcon,
} from "@/lib/icons";
import { readImportSource, type ImportSource } from "@/lib/import-file";
import { ActionButton } from "../ActionButton";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { Footer } from "../Footer";
import { MenuRow } from "../MenuRow";
import { MessageView } from "../MessageView";
import { Notice } from "../Notice";
import { PanelList } from "../Panel";
import { ProgressView } from "../ProgressView";
import { ScrollBody } from "../ScrollBody";
import { BackupPreview } from "./BackupPreview";
import type { ImportSummary } from "./import-summary";
import { ImportDone } from "./ImportDone";
import { SpreadsheetImport } from "./SpreadsheetImport";

type ImportStep =
  | { name: "choose"; errorMessage?: string }
  | { name: "read" }
  | { name: "preview"; source: ImportSource }
  | { name: "done"; summary: ImportSummary };

export default function ImportFlow() {
  const [step, setStep] = useState<ImportStep>({ name: "choose" });
  const { runTask } = useExclusiveTask<"pick">();
  const restartImport = () => setStep({ name: "choose" });
  const showSummary = (summary: ImportSummary) =>
    setStep({ name: "done", summary });

  async function pickAndReadFile() {
    const file = await pickFile();
    if (!file) return null;
    setStep({ name: "read" });
    return readImportSource(file);
  }

  async function chooseFile(): Promise<void> {
    const source = await pickAndReadFile().catch(() =>
      err("This file could not be opened. Try choosing it again."),
    );
    if (source)
      setStep(
        source.ok
          ? { name: "preview", source: source.value }
          : { name: "choose", errorMessage: source.error },
      );
  }

  switch (step.name) {
    case "read":
      return <ProgressView label="Reading the file…" />;
    case "preview":
      return "backup" in step.source ? (
        <BackupPreview
          {...step.source}
          onRestart={restartImport}
          onDone={showSummary}
        />
      ) : (
        <SpreadsheetImport
          {...step.source}
          onRestart={restartImport}
          onDone={showSummary}
        />
      );
    case "done":
      return <ImportDone summary={step.summary} onUndone={restartImport} />;
    case "choose":
      return (
        <>
          <ScrollBody isFocusable>
            <MessageView
              title="Bring in your collection"
              message="You will see a preview before anything is added."
              illustration={<ShelfIllustration maxHeight={108} />}
            />
            <PanelList>
              <MenuRow
                icon={FileSpreadsheetIcon}
                title="A spreadsheet"
                description="CSV, TSV or Excel, of bottles, tastings or both. Whiskybase and Drammer exports work as they are."
              />
              <MenuRow
                icon={RotateCcwIcon}
                title="A Valinch backup"
                description="The JSON file from Export data."
              />
            </PanelList>
            <Notice
              icon={ShieldCheckIcon}
              text="The file is read on this device and is sent nowhere."
            />
          </ScrollBody>
          <Footer>
            {step.errorMessage !== undefined && (
              <Notice isError text={step.errorMessage} />
            )}
            <ActionButton
              icon={UploadIcon}
              label="Choose a file"
              onPress={() => runTask("pick", chooseFile)}
            />
          </Footer>
        </>
      );
  }
}
