import { LinearGradient } from "expo-linear-gradient";
import type { ReactNode } from "react";
import { StyleSheet, View, type StyleProp, type ViewStyle } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useColors } from "@/hooks/use-colors";
import { CONTENT_COLUMN } from "@/lib/theme/tokens";

interface ScreenFrameProps {
  hasGradient?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The background, safe area and centred column. Works outside a navigator. */
export function ScreenFrame({
  hasGradient,
  style,
  children,
}: ScreenFrameProps) {
  const { background, primaryContainer } = useColors();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        {
          backgroundColor: background,
          paddingTop: top,
          paddingLeft: left,
          paddingRight: right,
        },
        style,
      ]}
    >
      {hasGradient && (
        <LinearGradient
          colors={[primaryContainer, background]}
          locations={[0, 0.45]}
          style={StyleSheet.absoluteFill}
        />
      )}
      <View role="main" style={styles.column}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  column: { ...CONTENT_COLUMN, flex: 1 },
});
