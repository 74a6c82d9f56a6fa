import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { ChevronRightIcon, type IconComponent } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Glyph } from "./Glyph";
import { Touchable, type TouchableProps } from "./Touchable";

export interface MenuRowProps extends Pick<
  TouchableProps,
  "role" | "aria-checked"
> {
  title: string;
  description?: string;
  /** The current value of a setting. */
  value?: string;
  icon?: IconComponent;
  leading?: ReactNode;
  /** Replaces the chevron; null leaves the space empty. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isBusy?: boolean;
  onPress?: () => void;
  /** Shown below the description. */
  children?: ReactNode;
}

export function MenuRow({
  title,
  description,
  value,
  icon,
  leading,
  trailing,
  isDestructive,
  isBusy,
  onPress,
  children,
  ...accessibilityProps
}: MenuRowProps) {
  const colors = useColors();
  const defaultTrailing = onPress && (
    <Glyph icon={ChevronRightIcon} color={colors.outline} />
  );
  const content = (
    <>
      {icon ? (
        <Glyph
          icon={icon}
          color={isDestructive ? colors.error : colors.primary}
        />
      ) : (
        leading
      )}
      <View style={styles.text}>
        <View style={styles.titleRow}>
          <AppText
            variant="bodyMedium"
            tone={isDestructive ? "error" : "default"}
            style={styles.title}
          >
            {title}
          </AppText>
          {value !== undefined && (
            <AppText variant="secondary" tone="muted">
              {value}
            </AppText>
          )}
        </View>
        {Boolean(description) && (
          <AppText variant="secondary" tone="muted">
            {description}
          </AppText>
        )}
        {children}
      </View>
      {isBusy && <ActivityIndicator aria-hidden color={colors.primary} />}
      {!isBusy && (trailing === undefined ? defaultTrailing : trailing)}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      onPress={onPress}
      disabled={isBusy}
      style={styles.row}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 48,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, gap: 2 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  title: { maxWidth: "100%" },
});
