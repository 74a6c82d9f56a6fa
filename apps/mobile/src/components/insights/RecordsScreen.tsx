import { formatCount } from "@valinch/text/format-count";
import { useMemo } from "react";
import { useFocusedCollection } from "@/hooks/use-collection";
import { openEntry } from "@/lib/navigation";
import { selectRecords, type RecordSelection } from "@/lib/record-selection";
import { AppText } from "../AppText";
import { TastingList } from "../diary/TastingList";
import { MessageView } from "../MessageView";
import { NavigationBar } from "../NavigationBar";
import { NotFoundScreen } from "../NotFoundScreen";
import { Screen } from "../Screen";
import { EntryList } from "../shelf/EntryList";

export function RecordsScreen({ figure, value, currency }: RecordSelection) {
  const state = useFocusedCollection();
  const records = useMemo(
    () => selectRecords(state, { figure, value, currency }),
    [state, figure, value, currency],
  );
  if (!records) return <NotFoundScreen subject="Page" />;

  const emptyView = (
    <MessageView message="There are no records behind this figure." />
  );
  const countText =
    "entries" in records
      ? formatCount(records.entries.length, "bottle")
      : formatCount(records.tastings.length, "tasting");
  return (
    <Screen>
      <NavigationBar
        title={records.title}
        trailing={
          <AppText variant="secondary" tone="muted">
            {countText}
          </AppText>
        }
      />
      {"entries" in records ? (
        <EntryList
          entries={records.entries}
          hasPrices={figure === "spending"}
          emptyView={emptyView}
          onPressEntry={openEntry}
        />
      ) : (
        <TastingList tastings={records.tastings} emptyView={emptyView} />
      )}
    </Screen>
  );
}
