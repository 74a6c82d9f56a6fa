import type { ReactElement } from "react";
import type { RowPosition } from "./Panel";
import { VirtualList } from "./VirtualList";

export interface ListFrameProps {
  filterKey?: string;
  header?: ReactElement | null;
  emptyView?: ReactElement;
}

interface SectionedListProps<Heading, Row> extends ListFrameProps {
  /** Each heading is followed by its rows. */
  items: readonly (Heading | Row)[];
  renderHeading: (heading: Heading) => ReactElement;
  renderRow: (row: Row, position: RowPosition) => ReactElement;
}

export function SectionedList<
  Heading extends string,
  Row extends { id: string },
>({
  items,
  filterKey,
  header,
  emptyView,
  renderHeading,
  renderRow,
}: SectionedListProps<Heading, Row>) {
  const isRowAt = (index: number) => typeof items[index] === "object";
  return (
    <VirtualList
      data={items}
      filterKey={filterKey}
      keyExtractor={(item) => (typeof item === "string" ? item : item.id)}
      getItemType={(item) => typeof item}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyView}
      renderItem={({ item, index }) =>
        typeof item === "string"
          ? renderHeading(item)
          : renderRow(item, {
              isFirst: !isRowAt(index - 1),
              isLast: !isRowAt(index + 1),
            })
      }
    />
  );
}
