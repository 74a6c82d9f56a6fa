import { useDeferredValue } from "react";
import { useDiary } from "@/hooks/use-diary";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { NotebookPenIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { RatingChart } from "../chart/RatingChart";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";
import { FloatingAction } from "../FloatingAction";
import { MessageView } from "../MessageView";
import { NoMatchView } from "../NoMatchView";
import { Screen } from "../Screen";
import { SearchField } from "../SearchField";
import { TitleBar } from "../TitleBar";
import { UsageCounter } from "../UsageCounter";
import { TastingList } from "./TastingList";

export function DiaryScreen() {
  const {
    isEmpty,
    matchingTastings,
    getBottleName,
    regions,
    region,
    setRegion,
    query,
    setQuery,
  } = useDiary();
  // The chart follows a keystroke in the background, after the list.
  const chartedTastings = useDeferredValue(matchingTastings);
  const { startTasting } = useEntryActions();

  function resetFilters(): void {
    setQuery("");
    setRegion(null);
  }

  const emptyDiary = (
    <MessageView
      title="No tastings yet."
      message="Note the nose, palate and finish of a whisky, and see how your ratings change over time."
    >
      <ActionButton
        icon={NotebookPenIcon}
        label="Log your first tasting"
        onPress={startTasting}
      />
    </MessageView>
  );

  return (
    <Screen>
      <TitleBar title="Diary" trailing={<UsageCounter limit="tastings" />}>
        {!isEmpty && (
          <SearchField
            label="Search your notes"
            value={query}
            onChange={setQuery}
          />
        )}
        {regions.length > 0 && (
          <ChipGroup label="Filter by region" isScrollable>
            {[null, ...regions].map((option) => (
              <ChoiceChip
                key={option ?? ""}
                label={option ?? "All regions"}
                isSelected={option === region}
                onPress={() => setRegion(option)}
              />
            ))}
          </ChipGroup>
        )}
      </TitleBar>
      <FloatingAction label="Log tasting" onPress={startTasting} />
      <TastingList
        tastings={matchingTastings}
        filterKey={`${region}/${query}`}
        header={
          chartedTastings.length > 0 ? (
            <RatingChart
              title="Rating over time"
              tastings={chartedTastings}
              getBottleName={getBottleName}
            />
          ) : null
        }
        emptyView={
          isEmpty ? (
            emptyDiary
          ) : (
            <NoMatchView subject="tastings" onReset={resetFilters} />
          )
        }
      />
    </Screen>
  );
}
