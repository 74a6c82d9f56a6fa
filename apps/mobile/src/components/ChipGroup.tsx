import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";

interface ChipGroupProps {
  label: string;
  role?: "radiogroup" | "group";
  /** One line that scrolls to the screen's edges, instead of wrapping. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function ChipGroup({
  label,
  role = "radiogroup",
  isScrollable,
  children,
}: ChipGroupProps) {
  const group = (
    <View
      role={role}
      aria-label={label}
      style={[styles.group, isScrollable ? styles.inset : styles.wrapping]}
    >
      {children}
    </View>
  );
  if (!isScrollable) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      style={styles.scroller}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", columnGap: SPACE.sm },
  wrapping: { flexWrap: "wrap" },
  inset: { paddingHorizontal: SPACE.lg },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACE.lg },
});
