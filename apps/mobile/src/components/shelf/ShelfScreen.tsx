import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { useShelf } from "@/hooks/use-shelf";
import { ArrowUpDownIcon } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { StatusSheet } from "../entry/StatusSheet";
import { FloatingAction } from "../FloatingAction";
import { IconAction } from "../IconAction";
import { NoMatchView } from "../NoMatchView";
import { Screen } from "../Screen";
import { SearchField } from "../SearchField";
import { UnsavedTastingNotice } from "../tasting/UnsavedTastingNotice";
import { TitleBar } from "../TitleBar";
import { UsageCounter } from "../UsageCounter";
import { VirtualList } from "../VirtualList";
import { EmptyShelf } from "./EmptyShelf";
import { ShelfRow } from "./ShelfRow";
import { SortOrderSheet } from "./SortOrderSheet";
import { StatusFilterBar } from "./StatusFilterBar";

export function ShelfScreen() {
  const {
    isEmpty,
    visibleEntries,
    statusCounts,
    filterKey,
    getRating,
    query,
    setQuery,
    status,
    setStatus,
    sort,
    setSort,
  } = useShelf();
  const { changeStatus, startEntry, startTasting } = useEntryActions();
  const [statusSheetEntry, setStatusSheetEntry] = useState<ShelfEntry | null>(
    null,
  );
  const [isSortSheetOpen, setIsSortSheetOpen] = useState(false);

  function resetFilters(): void {
    setQuery("");
    setStatus("all");
  }

  return (
    <Screen>
      <TitleBar title="Shelf" trailing={<UsageCounter limit="entries" />}>
        {!isEmpty && (
          <>
            <View style={styles.searchRow}>
              <View style={styles.search}>
                <SearchField
                  label="Search your shelf"
                  value={query}
                  onChange={setQuery}
                />
              </View>
              <IconAction
                variant="filled"
                icon={ArrowUpDownIcon}
                label="Sort"
                onPress={() => setIsSortSheetOpen(true)}
              />
            </View>
            <StatusFilterBar
              counts={statusCounts}
              selected={status}
              onSelect={setStatus}
            />
          </>
        )}
      </TitleBar>
      <FloatingAction label="Add bottle" onPress={startEntry} />
      <VirtualList
        data={visibleEntries}
        filterKey={filterKey}
        renderItem={({ item, index }) => (
          <ShelfRow
            entry={item}
            lastRating={getRating(item.id)}
            hasPrice={sort.field === "price"}
            isFirst={index === 0}
            isLast={index === visibleEntries.length - 1}
            onPressStatus={setStatusSheetEntry}
            onLogTasting={startTasting}
          />
        )}
        keyExtractor={(entry) => entry.id}
        ListHeaderComponent={UnsavedTastingNotice}
        ListEmptyComponent={
          isEmpty ? (
            <EmptyShelf onAdd={startEntry} />
          ) : (
            <NoMatchView subject="bottles" onReset={resetFilters} />
          )
        }
      />
      {isSortSheetOpen && (
        <SortOrderSheet
          sort={sort}
          onChange={setSort}
          onClosed={() => setIsSortSheetOpen(false)}
        />
      )}
      {statusSheetEntry && (
        <StatusSheet
          title={statusSheetEntry.name}
          selectedValue={statusSheetEntry.status}
          onSelect={(nextStatus) => changeStatus(statusSheetEntry, nextStatus)}
          onClosed={() => setStatusSheetEntry(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchRow: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
  search: { flex: 1 },
});
