import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import { BottleGraphic } from "../bottle/BottleGraphic";
import { OptionSheet } from "../OptionSheet";

interface StatusSheetProps {
  title: string;
  selectedValue?: EntryStatus;
  onSelect: (status: EntryStatus) => void;
  onClosed: () => void;
}

const STATUS_DESCRIPTIONS: Record<EntryStatus, string> = {
  owned: "Still sealed",
  open: "The seal is broken",
  wishlist: "One to look out for",
  finished: "Empty, with its notes kept",
};

export function StatusSheet(props: StatusSheetProps) {
  const options = ENTRY_STATUSES.map((status) => ({
    value: status,
    title: ENTRY_STATUS_LABELS[status],
    description: STATUS_DESCRIPTIONS[status],
    leading: <BottleGraphic status={status} height={44} />,
  }));
  return <OptionSheet options={options} {...props} />;
}
