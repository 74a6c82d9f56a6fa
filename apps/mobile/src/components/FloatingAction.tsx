import { FAB } from "react-native-paper";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { SPACE } from "@/lib/theme/tokens";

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
  return (
    <FAB
      icon="plus"
      accessibilityLabel={label}
      color={colors.onPrimary}
      onPress={() => onPress()}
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
