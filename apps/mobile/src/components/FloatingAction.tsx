import { useFocusEffect } from "expo-router";
import { FAB } from "react-native-paper";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { acceptTap } from "@/lib/double-tap";
import { SPACE } from "@/lib/theme/tokens";
import { raiseToasts } from "./shell/ToastHost";

/** Render it before its list, so that keyboards and screen readers reach it before thousands of rows. */
export function FloatingAction({
  label,
  onPress,
}: {
  label: string;
  onPress: () => void;
}) {
  const styles = useStyles();
  const colors = useColors();
  useFocusEffect(raiseToasts);
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={(event) => acceptTap(event.nativeEvent) && onPress()}
      style={styles.button}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: "absolute",
    zIndex: 1,
    right: SPACE.lg,
    bottom: SPACE.lg,
    backgroundColor: colors.primary,
  },
}));
