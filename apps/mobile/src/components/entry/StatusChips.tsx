import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
  type EntryStatus,
} from "@valinch/collection/entry-status";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";

export function StatusChips({
  value,
  onChange,
}: {
  value: EntryStatus;
  onChange: (status: EntryStatus) => void;
}) {
  return (
    <ChipGroup label="Status">
      {ENTRY_STATUSES.map((status) => (
        <ChoiceChip
          key={status}
          label={ENTRY_STATUS_LABELS[status]}
          isSelected={status === value}
          onPress={() => onChange(status)}
        />
      ))}
    </ChipGroup>
  );
}
