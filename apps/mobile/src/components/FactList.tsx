import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

/** Maps a label to its value. A fact without a value is omitted. */
export function FactList({ facts }: { facts: Record<string, string | null> }) {
  return Object.entries(facts).map(
    ([label, value]) =>
      value !== null && (
        <View key={label} style={styles.row}>
          <AppText variant="secondary" tone="muted" style={styles.label}>
            {label}
          </AppText>
          <AppText selectable style={styles.value}>
            {value}
          </AppText>
        </View>
      ),
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline" },
  label: { minWidth: "30%", paddingRight: SPACE.sm },
  value: { flexGrow: 1, flexBasis: "69%", minWidth: 0 },
});
