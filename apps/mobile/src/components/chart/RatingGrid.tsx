import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { TYPOGRAPHY } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { PLOT_HEIGHT, PLOT_TOP_INSET } from "./plot-metrics";

export const AXIS_LABEL_WIDTH = 28;
export const AXIS_MAX_FONT_SCALE = 1.2;

const ROW_HEIGHT = TYPOGRAPHY.caption.lineHeight;

/** The rating labels and horizontal rules behind the plot. */
export function RatingGrid({ ticks }: { ticks: readonly number[] }) {
  const styles = useStyles();
  return (
    <View style={styles.grid}>
      {ticks.map((rating) => (
        <View key={rating} style={styles.row}>
          <AppText
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            style={styles.label}
          >
            {rating}
          </AppText>
          <View style={styles.rule} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  grid: {
    position: "absolute",
    left: 0,
    right: 0,
    top: PLOT_TOP_INSET - ROW_HEIGHT / 2,
    height: PLOT_HEIGHT + ROW_HEIGHT,
    justifyContent: "space-between",
  },
  row: { height: ROW_HEIGHT, flexDirection: "row", alignItems: "center" },
  label: { width: AXIS_LABEL_WIDTH },
  rule: { flex: 1, height: 1, backgroundColor: colors.outlineVariant },
}));
