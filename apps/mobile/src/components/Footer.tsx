import { View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { createThemedStyles } from "@/hooks/use-colors";
import { SPACE } from "@/lib/theme/tokens";

/** Holds a modal's main action above the home indicator. */
export function Footer(props: Pick<ViewProps, "children" | "onLayout">) {
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[useStyles().footer, { marginBottom: insets.bottom }]}
      {...props}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  footer: {
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    backgroundColor: colors.background,
  },
}));
