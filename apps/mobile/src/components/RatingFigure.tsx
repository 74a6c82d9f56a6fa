import { StyleSheet, View } from "react-native";
import { NO_VALUE } from "@/lib/format-entry";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

export function RatingFigure({
  rating,
  caption,
}: {
  rating: number | null;
  caption: string;
}) {
  return (
    <View accessible testID="rating-figure" style={styles.row}>
      <AppText variant="display" tone={rating === null ? "muted" : "accent"}>
        {rating ?? NO_VALUE}
      </AppText>
      <AppText variant="secondary" tone="muted" style={styles.caption}>
        {caption}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACE.sm,
  },
  caption: { flexShrink: 1 },
});
