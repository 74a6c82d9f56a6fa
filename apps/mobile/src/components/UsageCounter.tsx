import { FREE_LIMITS, type LimitKind } from "@valinch/collection/limits";
import { formatInteger } from "@valinch/text/format-count";
import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { useIsPro, useUsedCount } from "@/hooks/use-limits";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

/** Renders nothing with Pro. */
export function UsageCounter({ limit }: { limit: LimitKind }) {
  const styles = useStyles();
  const usedCount = useUsedCount(limit);
  if (useIsPro()) return null;
  return (
    <View style={styles.pill}>
      <AppText variant="secondaryMedium" tone="muted" isCompact>
        {`${formatInteger(usedCount)} / ${FREE_LIMITS[limit]} ${limit === "asks" ? "this month" : "free"}`}
      </AppText>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  pill: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
}));
