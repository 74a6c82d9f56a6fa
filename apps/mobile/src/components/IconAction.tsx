import { createThemedStyles, useColors } from "@/hooks/use-colors";
import type { IconComponent } from "@/lib/icons";
import { RADIUS, TOUCH_TARGET } from "@/lib/theme/tokens";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

interface IconActionProps {
  icon: IconComponent;
  label: string;
  onPress: () => void;
  isRepeatable?: boolean;
  variant?: "plain" | "filled" | "subtle";
}

export function IconAction({
  icon,
  label,
  onPress,
  isRepeatable,
  variant = "plain",
}: IconActionProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      isRepeatable={isRepeatable}
      style={[styles.button, variant === "filled" && styles.filled]}
    >
      <Glyph
        icon={icon}
        size={variant === "plain" ? "large" : "medium"}
        color={variant === "subtle" ? undefined : colors.onSurface}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    borderRadius: RADIUS.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  filled: { width: 48, height: 48, backgroundColor: colors.surfaceVariant },
}));
