import { StyleSheet, View } from "react-native";
import { usePagedItems } from "@/hooks/use-paged-items";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { GradientBar } from "../GradientBar";
import { MeasureRow } from "../MeasureRow";
import { TextAction } from "../TextAction";
import { Touchable } from "../Touchable";

interface BarRowProps {
  label: string;
  detail?: string;
  fraction: number;
  value: string;
  /** Replaces `value` for screen readers. */
  spokenValue: string;
  onPress: () => void;
}

const INITIAL_ROW_COUNT = 5;

const RATING_BAR_MARGIN = 10;

/** Ratings cluster, so their bars run from a little below the lowest one to the highest. */
export function getRatingFraction(
  rating: number,
  groups: readonly { averageRating: number }[],
): number {
  const ratings = groups.map(({ averageRating }) => averageRating);
  const baseline = Math.min(...ratings) - RATING_BAR_MARGIN;
  return (rating - baseline) / (Math.max(...ratings) - baseline);
}

function BarRow({
  label,
  detail,
  fraction,
  value,
  spokenValue,
  onPress,
}: BarRowProps) {
  return (
    <Touchable
      aria-label={[label, spokenValue, detail].filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.target}
    >
      <MeasureRow label={label} detail={detail}>
        <View style={styles.bar}>
          <GradientBar fraction={fraction} />
        </View>
        <AppText variant="secondaryStrong" style={styles.value}>
          {value}
        </AppText>
      </MeasureRow>
    </Touchable>
  );
}

export function BarList({ rows }: { rows: readonly BarRowProps[] }) {
  const { visibleItems, hiddenCount, showMore } = usePagedItems(
    rows,
    INITIAL_ROW_COUNT,
  );
  return (
    <View style={styles.list}>
      {visibleItems.map((row) => (
        <BarRow key={row.label} {...row} />
      ))}
      {hiddenCount > 0 && <TextAction label="Show more" onPress={showMore} />}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { marginVertical: -SPACE.xs },
  target: { minHeight: TOUCH_TARGET, justifyContent: "center" },
  bar: { flex: 1 },
  value: { minWidth: 36, textAlign: "right" },
});
