import { Children, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";

/** Places short fields side by side at equal widths. */
export function FieldRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (field) => (
        <View style={styles.cell}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.md },
  cell: { flex: 1 },
});
