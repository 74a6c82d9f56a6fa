import type { Tasting } from "@valinch/collection/tasting";
import { StyleSheet, View } from "react-native";
import { joinFacts } from "@/lib/format-entry";
import { openTasting } from "@/lib/navigation";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

interface TastingRowProps {
  tasting: Tasting;
  title: string;
  subtitle: string | null;
}

export function TastingRow({ tasting, title, subtitle }: TastingRowProps) {
  const excerpt =
    tasting.notes || joinFacts([tasting.nose, tasting.palate, tasting.finish]);
  return (
    <Touchable
      testID="tasting-row"
      onPress={() => openTasting(tasting.id)}
      style={styles.row}
    >
      <View style={styles.text}>
        <AppText variant="bodyStrong">{title}</AppText>
        {subtitle !== null && (
          <AppText variant="secondary" tone="muted" numberOfLines={2}>
            {subtitle}
          </AppText>
        )}
        {excerpt !== "" && (
          <AppText variant="secondary" numberOfLines={2}>
            {excerpt}
          </AppText>
        )}
      </View>
      <AppText variant="figure" isCompact tone="accent">
        {tasting.rating}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
  },
  text: { flex: 1, justifyContent: "center", gap: 2 },
});
