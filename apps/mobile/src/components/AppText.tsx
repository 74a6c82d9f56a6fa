import { StyleSheet, Text, type TextProps } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import {
  COMPACT_MAX_FONT_SCALE,
  TYPOGRAPHY,
  type TextVariant,
} from "@/lib/theme/tokens";

export type TextTone = "default" | "muted" | "accent" | "error";

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  tone?: TextTone;
  isCentered?: boolean;
  /** Limits the text scale to COMPACT_MAX_FONT_SCALE. */
  isCompact?: boolean;
}

/** The size past which text stops following the system's text scale. */
const MAX_SCALED_FONT_SIZE = 36;

export function AppText({
  variant = "body",
  tone = "default",
  isCentered,
  isCompact,
  style,
  ...textProps
}: AppTextProps) {
  const styles = useStyles();
  return (
    <Text
      maxFontSizeMultiplier={
        isCompact
          ? COMPACT_MAX_FONT_SCALE
          : Math.max(
              COMPACT_MAX_FONT_SCALE,
              MAX_SCALED_FONT_SIZE / TYPOGRAPHY[variant].fontSize,
            )
      }
      style={[
        variantStyles[variant],
        styles[tone],
        isCentered && styles.centered,
        style,
      ]}
      {...textProps}
    />
  );
}

const variantStyles = StyleSheet.create(TYPOGRAPHY);

const useStyles = createThemedStyles((colors) => ({
  default: { color: colors.onSurface },
  muted: { color: colors.onSurfaceVariant },
  accent: { color: colors.primary },
  error: { color: colors.error },
  centered: { textAlign: "center" },
}));
