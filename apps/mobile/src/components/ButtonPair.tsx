import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { ActionButton, type ActionButtonProps } from "./ActionButton";

/** A main and a secondary action side by side, stacked when they do not fit. */
export function ButtonPair({
  primary,
  secondary,
}: {
  primary: ActionButtonProps;
  secondary: ActionButtonProps;
}) {
  return (
    <View style={styles.row}>
      <ActionButton {...primary} style={styles.button} />
      <ActionButton variant="tonal" {...secondary} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
  button: { flexGrow: 1, maxWidth: "100%" },
});
