import {
  ActivityIndicator,
  StyleSheet,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { useColors } from "@/hooks/use-colors";
import type { IconComponent } from "@/lib/icons";
import type { Colors } from "@/lib/theme/colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { Touchable } from "./Touchable";

export interface ActionButtonProps {
  label: string;
  onPress: () => void;
  variant?: keyof ReturnType<typeof getVariantColors>;
  icon?: IconComponent;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

function getVariantColors(colors: Colors) {
  return {
    filled: { background: colors.primary, foreground: colors.onPrimary },
    tonal: {
      background: colors.primaryContainer,
      foreground: colors.onPrimaryContainer,
    },
    text: { background: "transparent", foreground: colors.primary },
    destructive: { background: colors.error, foreground: colors.onError },
    destructiveText: { background: "transparent", foreground: colors.error },
  };
}

export function ActionButton({
  label,
  onPress,
  variant = "filled",
  icon,
  isBusy,
  isDisabled,
  style,
}: ActionButtonProps) {
  const { background, foreground } = getVariantColors(useColors())[variant];
  return (
    <Touchable
      onPress={onPress}
      disabled={isDisabled || isBusy}
      aria-busy={isBusy}
      style={[
        styles.button,
        { backgroundColor: background },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy ? (
        <ActivityIndicator aria-hidden color={foreground} />
      ) : (
        icon && <Glyph icon={icon} color={foreground} />
      )}
      <AppText
        variant="bodyStrong"
        isCentered
        style={[styles.label, { color: foreground }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
});
