import { searchEntries, sortForTasting } from "@valinch/collection/shelf-query";
import { useMemo, useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useFocusedCollection } from "@/hooks/use-collection";
import { SPACE } from "@/lib/theme/tokens";
import { MessageView } from "../MessageView";
import { NoMatchView } from "../NoMatchView";
import { SearchField } from "../SearchField";
import { EntryList } from "./EntryList";

interface EntryPickerProps {
  excludedEntryId?: string;
  emptyMessage: string;
  renderAction?: (query: string) => ReactNode;
  onPick: (entryId: string) => void;
}

export function EntryPicker({
  excludedEntryId,
  emptyMessage,
  renderAction,
  onPick,
}: EntryPickerProps) {
  const { entries } = useFocusedCollection();
  const [query, setQuery] = useState("");
  const candidates = useMemo(
    () => sortForTasting(entries).filter(({ id }) => id !== excludedEntryId),
    [entries, excludedEntryId],
  );
  return (
    <>
      <View style={styles.controls}>
        <SearchField
          label="Search your shelf"
          value={query}
          onChange={setQuery}
        />
        {renderAction?.(query)}
      </View>
      <EntryList
        entries={searchEntries(candidates, query)}
        filterKey={query}
        emptyView={
          candidates.length === 0 ? (
            <MessageView message={emptyMessage} />
          ) : (
            <NoMatchView subject="bottles" onReset={() => setQuery("")} />
          )
        }
        onPressEntry={onPick}
      />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
  },
});
