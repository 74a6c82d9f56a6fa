import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { useIllustrationHeight } from "@/hooks/use-illustration-height";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { BottleGraphic } from "./BottleGraphic";

/** Three bottles on a board. With `isEmpty`, they are outlines. */
export function ShelfIllustration({
  maxHeight,
  isEmpty,
}: {
  maxHeight: number;
  isEmpty?: boolean;
}) {
  const styles = useStyles();
  const height = useIllustrationHeight(maxHeight);
  const openStatus = isEmpty ? "wishlist" : "open";
  return (
    <View aria-hidden style={styles.illustration}>
      <View style={styles.bottles}>
        <BottleGraphic
          status={openStatus}
          region="Ireland"
          drawnLevel={50}
          height={height * 0.92}
        />
        <BottleGraphic
          status={isEmpty ? "wishlist" : "owned"}
          region="Islay"
          height={height}
        />
        <BottleGraphic
          status={openStatus}
          region="Campbeltown"
          drawnLevel={78}
          height={height * 0.94}
        />
      </View>
      <View style={styles.board} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  illustration: { alignSelf: "center" },
  bottles: {
    flexDirection: "row",
    alignItems: "flex-end",
    gap: SPACE.xl,
    paddingHorizontal: SPACE.xl,
  },
  board: { height: 6, borderRadius: RADIUS.pill, backgroundColor: colors.cork },
}));
