import { FileTextIcon, XIcon } from "@/lib/icons";
import { IconAction } from "../IconAction";
import { MenuRow } from "../MenuRow";
import { PanelList } from "../Panel";
import type { ImportSummary } from "./import-summary";

export interface PreviewProps {
  fileName: string;
  onRestart: () => void;
  onDone: (summary: ImportSummary) => void;
}

export function SourceFileRow({
  fileName,
  description,
  onRestart,
}: Omit<PreviewProps, "onDone"> & { description: string }) {
  return (
    <PanelList>
      <MenuRow
        icon={FileTextIcon}
        title={fileName}
        description={description}
        trailing={
          <IconAction
            variant="subtle"
            icon={XIcon}
            label="Choose another file"
            onPress={onRestart}
          />
        }
      />
    </PanelList>
  );
}
