import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { memo } from "react";
import { usePreloadedModule } from "@/hooks/use-lazy-module";
import { openEntry, openEntryEditor } from "@/lib/navigation";
import { gesturesModule } from "../lazy-modules";
import { PanelSegment, type RowPosition } from "../Panel";
import { EntryRow } from "./EntryRow";

interface ShelfRowProps extends RowPosition {
  entry: ShelfEntry;
  lastRating: number | null;
  hasPrice: boolean;
  onPressStatus: (entry: ShelfEntry) => void;
  onLogTasting: (entryId: string) => void;
}

export const ShelfRow = memo(function ShelfRow({
  entry,
  lastRating,
  hasPrice,
  isFirst,
  isLast,
  onPressStatus,
  onLogTasting,
}: ShelfRowProps) {
  const gestures = usePreloadedModule(gesturesModule);
  const row = (
    <EntryRow
      entry={entry}
      lastRating={lastRating}
      hasPrice={hasPrice}
      onPress={openEntry}
      onPressStatus={onPressStatus}
    />
  );
  return (
    <PanelSegment isFirst={isFirst} isLast={isLast}>
      {gestures ? (
        <gestures.SwipeActions
          entryId={entry.id}
          onLogTasting={onLogTasting}
          onEdit={openEntryEditor}
        >
          {row}
        </gestures.SwipeActions>
      ) : (
        row
      )}
    </PanelSegment>
  );
});
