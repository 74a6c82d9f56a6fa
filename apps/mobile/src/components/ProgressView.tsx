import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

export function ProgressView({ label }: { label: string }) {
  const colors = useColors();
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={styles.container}
    >
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <AppText tone="muted" isCentered>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignItems: "center", gap: SPACE.md, padding: SPACE.xxl },
});
