import { insertMonthHeadings } from "@valinch/collection/diary-query";
import { findEntry } from "@valinch/collection/record-index";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import type { Tasting } from "@valinch/collection/tasting";
import { memo, useMemo } from "react";
import { useFocusedCollection } from "@/hooks/use-collection";
import { formatDayAndMonth, formatMonth } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { PanelSegment, type RowPosition } from "../Panel";
import { SectionedList, type ListFrameProps } from "../SectionedList";
import { SectionHeading } from "../SectionHeading";
import { TastingRow } from "../tasting/TastingRow";

interface TastingListProps extends ListFrameProps {
  /** Newest first. */
  tastings: readonly Tasting[];
}

const DiaryRow = memo(function DiaryRow({
  tasting,
  entry,
  ...position
}: RowPosition & { tasting: Tasting; entry?: ShelfEntry }) {
  return (
    <PanelSegment {...position}>
      <TastingRow
        tasting={tasting}
        title={entry?.name ?? ""}
        subtitle={joinFacts([
          formatDayAndMonth(tasting.tastedOn),
          entry?.region,
          tasting.serving,
        ])}
      />
    </PanelSegment>
  );
});

/** Tastings of any bottles, grouped by month. */
export function TastingList({ tastings, ...frameProps }: TastingListProps) {
  const { entries } = useFocusedCollection();
  const items = useMemo(() => insertMonthHeadings(tastings), [tastings]);
  return (
    <SectionedList<string, Tasting>
      items={items}
      renderHeading={(monthKey) => (
        <SectionHeading isInList title={formatMonth(monthKey)} />
      )}
      renderRow={(tasting, position) => (
        <DiaryRow
          tasting={tasting}
          entry={findEntry(entries, tasting.shelfEntryId)}
          {...position}
        />
      )}
      {...frameProps}
    />
  );
}
