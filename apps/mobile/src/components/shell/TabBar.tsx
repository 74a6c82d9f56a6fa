import { useIsFocused } from "expo-router";
import type { BottomTabBarProps } from "expo-router/js-tabs";
import { useEffect } from "react";
import { View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import {
  BookOpenIcon,
  BottleWineIcon,
  ChartColumnIcon,
  NotebookPenIcon,
  SettingsIcon,
} from "@/lib/icons";
import { runWhenIdle } from "@/lib/idle-tasks";
import { BLURRED_SCREEN_STYLE } from "@/lib/screen-presentation";
import { CONTENT_COLUMN, RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { Touchable } from "../Touchable";

// A deep link to a shared route opens in the group that sorts first, so the shelf's group is "(collection)".
export const TABS = [
  { routeName: "(collection)", label: "Shelf", icon: BottleWineIcon },
  { routeName: "(diary)", label: "Diary", icon: NotebookPenIcon },
  { routeName: "(guide)", label: "Guide", icon: BookOpenIcon },
  { routeName: "(insights)", label: "Insights", icon: ChartColumnIcon },
  { routeName: "settings", label: "Settings", icon: SettingsIcon },
] as const;

const PRELOAD_DELAY_MS = 2000;

/** These two are the slowest tabs to mount. */
function* preloadTabs(navigation: BottomTabBarProps["navigation"]) {
  yield navigation.preload("(diary)");
  yield navigation.preload("(insights)");
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const colors = useColors();
  const isFocused = useIsFocused();
  useEffect(
    () => runWhenIdle(preloadTabs(navigation), PRELOAD_DELAY_MS),
    [navigation],
  );

  function selectTab(routeName: string, isSelected: boolean): void {
    // The selected tab's stack pops to its first screen on this event, and its list scrolls to the top.
    navigation.emit({
      type: "tabPress",
      target: state.routes.find(({ name }) => name === routeName)?.key,
      canPreventDefault: true,
    });
    if (!isSelected) navigation.navigate(routeName);
  }

  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        { paddingBottom: insets.bottom },
        !isFocused && BLURRED_SCREEN_STYLE,
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ routeName, label, icon }) => {
          const isSelected = state.routes[state.index]?.name === routeName;
          return (
            <Touchable
              key={routeName}
              role="tab"
              aria-selected={isSelected}
              onPress={() => selectTab(routeName, isSelected)}
              style={styles.tab}
            >
              <View
                style={[
                  styles.indicator,
                  isSelected && styles.selectedIndicator,
                ]}
              >
                <Glyph
                  icon={icon}
                  color={isSelected ? colors.primary : undefined}
                />
              </View>
              <AppText
                variant={isSelected ? "label" : "caption"}
                tone={isSelected ? "accent" : "muted"}
                isCompact
              >
                {label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    borderTopWidth: 1,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  tabs: { ...CONTENT_COLUMN, flexDirection: "row" },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingVertical: SPACE.sm },
  indicator: {
    width: 56,
    height: 30,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surface,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer },
}));
