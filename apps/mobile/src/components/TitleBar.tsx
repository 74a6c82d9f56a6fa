import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface TitleBarProps {
  title: string;
  trailing?: ReactNode;
  /** Controls below the title, such as a search field. */
  children?: ReactNode;
}

/** The header of a tab's first screen. */
export function TitleBar({ title, trailing, children }: TitleBarProps) {
  return (
    <View style={styles.bar}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        {trailing}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xl,
    paddingBottom: SPACE.sm,
    gap: SPACE.sm,
  },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingHorizontal: 2,
    paddingBottom: SPACE.xs,
  },
});
