import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { use, type ReactNode, type Ref } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/lib/theme/tokens";

interface ScrollBodyProps {
  isCentered?: boolean;
  /** Lets a keyboard scroll content that holds no control. */
  isFocusable?: boolean;
  ref?: Ref<ScrollView>;
  children: ReactNode;
}

export function ScrollBody({
  isCentered,
  isFocusable,
  ref,
  children,
}: ScrollBodyProps) {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <ScrollView
      ref={ref}
      tabIndex={isFocusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[
        styles.content,
        isCentered && styles.centered,
        { paddingBottom: SPACE.xl + (hasTabBar ? 0 : insets.bottom) },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.md },
  centered: {
    flexGrow: 1,
    justifyContent: "center",
    paddingHorizontal: SPACE.xl,
    paddingTop: SPACE.xl,
  },
});
