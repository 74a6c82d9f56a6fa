import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface MeasureRowProps {
  label: string;
  detail?: string;
  children: ReactNode;
}

/** A label column and a bar column. A label that outgrows its column moves the bars to the next line. */
export function MeasureRow({ label, detail, children }: MeasureRowProps) {
  return (
    <View style={styles.row}>
      <View style={styles.label}>
        <AppText variant="secondary">{label}</AppText>
        {detail !== undefined && (
          <AppText variant="caption" tone="muted">
            {detail}
          </AppText>
        )}
      </View>
      <View style={styles.measure}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "center" },
  label: { minWidth: "33%", maxWidth: "100%", paddingRight: SPACE.xs },
  // A fixed width keeps the bars of all rows on one scale.
  measure: {
    width: "66%",
    marginLeft: "auto",
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
  },
});
