import { StyleSheet } from "react-native";
import { TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Touchable, type TouchableProps } from "./Touchable";

/** A compact text button for use inside a card or beside a heading. */
export function TextAction({
  label,
  ...touchableProps
}: { label: string } & Omit<TouchableProps, "style">) {
  return (
    <Touchable style={styles.action} {...touchableProps}>
      <AppText variant="bodyStrong" tone="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: "100%",
    alignItems: "center",
    justifyContent: "center",
  },
});
