import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
} from "@valinch/collection/entry-status";
import type { StatusFilter } from "@valinch/collection/shelf-query";
import { formatInteger } from "@valinch/text/format-count";
import { ScrollView, View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

interface StatusFilterBarProps {
  counts: Record<StatusFilter, number>;
  selected: StatusFilter;
  onSelect: (filter: StatusFilter) => void;
}

const FILTERS = ["all", ...ENTRY_STATUSES] as const;
const FILTER_LABELS: Record<StatusFilter, string> = {
  all: "All",
  ...ENTRY_STATUS_LABELS,
};

export function StatusFilterBar({
  counts,
  selected,
  onSelect,
}: StatusFilterBarProps) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <View
        role="radiogroup"
        aria-label="Filter by status"
        style={styles.group}
      >
        {FILTERS.map((filter) => {
          const isSelected = filter === selected;
          return (
            <Touchable
              key={filter}
              role="radio"
              aria-checked={isSelected}
              aria-label={`${FILTER_LABELS[filter]}, ${counts[filter]}`}
              onPress={() => onSelect(filter)}
              style={[styles.chip, isSelected && styles.selectedChip]}
            >
              <AppText
                variant="subheading"
                tone="muted"
                isCompact
                style={isSelected && styles.selectedText}
              >
                {formatInteger(counts[filter])}
              </AppText>
              <AppText
                variant="label"
                tone="muted"
                style={isSelected && styles.selectedText}
              >
                {FILTER_LABELS[filter]}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scroller: { flexGrow: 0, marginHorizontal: -SPACE.lg, marginTop: SPACE.xs },
  content: { flexGrow: 1 },
  group: {
    flexGrow: 1,
    flexDirection: "row",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.lg,
  },
  chip: {
    flexGrow: 1,
    minWidth: 52,
    alignItems: "center",
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selectedChip: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  selectedText: { color: colors.onPrimaryContainer },
}));
