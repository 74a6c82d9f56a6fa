import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { memo } from "react";
import { openEntry, openEntryEditor } from "@/lib/navigation";
import { PanelSegment, type RowPosition } from "../Panel";
import { EntryRow } from "./EntryRow";
import { SwipeActions } from "./SwipeActions";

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
  return (
    <PanelSegment isFirst={isFirst} isLast={isLast}>
      <SwipeActions
        entryId={entry.id}
        onLogTasting={onLogTasting}
        onEdit={openEntryEditor}
      >
        <EntryRow
          entry={entry}
          lastRating={lastRating}
          hasPrice={hasPrice}
          onPress={openEntry}
          onPressStatus={onPressStatus}
        />
      </SwipeActions>
    </PanelSegment>
  );
});
