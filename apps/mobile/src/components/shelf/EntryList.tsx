import { getLastRating } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { ReactElement } from "react";
import { useFocusedCollection } from "@/hooks/use-collection";
import { PanelSegment } from "../Panel";
import { VirtualList } from "../VirtualList";
import { EntryRow } from "./EntryRow";

interface EntryListProps {
  entries: readonly ShelfEntry[];
  hasPrices?: boolean;
  filterKey?: string;
  emptyView?: ReactElement;
  onPressEntry: (entryId: string) => void;
}

export function EntryList({
  entries,
  hasPrices,
  filterKey,
  emptyView,
  onPressEntry,
}: EntryListProps) {
  const { tastings } = useFocusedCollection();
  return (
    <VirtualList
      data={entries}
      filterKey={filterKey}
      keyExtractor={(entry) => entry.id}
      ListEmptyComponent={emptyView}
      renderItem={({ item, index }) => (
        <PanelSegment
          isFirst={index === 0}
          isLast={index === entries.length - 1}
        >
          <EntryRow
            entry={item}
            lastRating={getLastRating(tastings, item.id)}
            hasPrice={hasPrices}
            onPress={onPressEntry}
          />
        </PanelSegment>
      )}
    />
  );
}
