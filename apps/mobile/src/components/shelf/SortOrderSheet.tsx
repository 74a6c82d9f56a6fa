import {
  SORT_FIELDS,
  type ShelfSort,
  type SortField,
} from "@valinch/collection/shelf-query";
import { OptionSheet } from "../OptionSheet";

interface SortOrderSheetProps {
  sort: ShelfSort;
  onChange: (sort: ShelfSort) => void;
  onClosed: () => void;
}

const SORT_LABELS: Record<
  SortField,
  { title: string; order: string; reversedOrder: string }
> = {
  added: {
    title: "Recently added",
    order: "Newest first",
    reversedOrder: "Oldest first",
  },
  name: { title: "Name", order: "A to Z", reversedOrder: "Z to A" },
  rating: {
    title: "Rating",
    order: "Highest first",
    reversedOrder: "Lowest first",
  },
  age: { title: "Age", order: "Oldest first", reversedOrder: "Youngest first" },
  price: {
    title: "Price",
    order: "Highest first",
    reversedOrder: "Lowest first",
  },
  fill: {
    title: "Fill level",
    order: "Fullest first",
    reversedOrder: "Emptiest first",
  },
};

export function SortOrderSheet({
  sort,
  onChange,
  onClosed,
}: SortOrderSheetProps) {
  const options = SORT_FIELDS.map((field) => {
    const { title, order, reversedOrder } = SORT_LABELS[field];
    const description =
      field === sort.field
        ? `${sort.isReversed ? reversedOrder : order}. Tap again to reverse.`
        : order;
    return { value: field, title, description };
  });
  return (
    <OptionSheet
      title="Sort by"
      options={options}
      selectedValue={sort.field}
      onSelect={(field) =>
        onChange({
          field,
          isReversed: field === sort.field && !sort.isReversed,
        })
      }
      onClosed={onClosed}
    />
  );
}
