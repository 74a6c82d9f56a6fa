import { LinearGradient } from "expo-linear-gradient";
import { View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { RADIUS } from "@/lib/theme/tokens";

const LEFT_EDGE = { x: 0, y: 0 };
const RIGHT_EDGE = { x: 1, y: 0 };

/** `fraction` is from 0 to 1. */
export function GradientBar({ fraction }: { fraction: number }) {
  const styles = useStyles();
  const { whisky } = useColors();
  return (
    <View style={styles.track}>
      <LinearGradient
        colors={[whisky.top, whisky.bottom]}
        start={LEFT_EDGE}
        end={RIGHT_EDGE}
        style={[styles.fill, { width: `${fraction * 100}%` }]}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    height: 8,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceVariant,
  },
  fill: { height: "100%", borderRadius: RADIUS.pill },
}));
