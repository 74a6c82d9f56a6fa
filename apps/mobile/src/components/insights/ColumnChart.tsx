import { LinearGradient } from "expo-linear-gradient";
import { useRef, useState } from "react";
import { ScrollView, View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { useLayoutWidth } from "@/hooks/use-layout-width";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Touchable } from "../Touchable";

export interface ChartColumn {
  label: string;
  amount: number;
  amountText: string;
  /** The text alternative for the column. */
  description: string;
  onPress: () => void;
}

const MAX_BAR_HEIGHT = 80;

/** Columns keep a touchable width, so a long series scrolls and starts at its last column. */
export function ColumnChart({ columns }: { columns: readonly ChartColumn[] }) {
  const styles = useStyles();
  const { whisky } = useColors();
  const scrollRef = useRef<ScrollView>(null);
  const [viewportWidth, handleLayout] = useLayoutWidth();
  const [contentWidth, setContentWidth] = useState(0);
  const maxAmount = Math.max(...columns.map(({ amount }) => amount)) || 1;
  return (
    <>
      <ScrollView
        onLayout={handleLayout}
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={(width) => {
          setContentWidth(width);
          scrollRef.current?.scrollToEnd({ animated: false });
        }}
        contentContainerStyle={styles.content}
      >
        {columns.map(({ label, amount, amountText, description, onPress }) => (
          <Touchable
            key={label}
            aria-label={description}
            onPress={onPress}
            style={styles.column}
          >
            <View style={styles.plot}>
              <AppText variant="label">{amount > 0 && amountText}</AppText>
              <LinearGradient
                colors={[whisky.top, whisky.bottom]}
                style={[
                  styles.bar,
                  { height: Math.ceil((amount / maxAmount) * MAX_BAR_HEIGHT) },
                ]}
              />
            </View>
            <AppText
              variant="caption"
              tone="muted"
              isCentered
              style={styles.label}
            >
              {label}
            </AppText>
          </Touchable>
        ))}
      </ScrollView>
      {viewportWidth > 0 && contentWidth > viewportWidth + 1 && (
        <AppText variant="caption" tone="muted" isCentered>
          Scroll sideways for the rest
        </AppText>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  content: { flexGrow: 1 },
  column: { flexGrow: 1, minWidth: TOUCH_TARGET },
  plot: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "flex-end",
    gap: 2,
    paddingHorizontal: SPACE.xs,
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  bar: {
    width: 24,
    borderTopLeftRadius: RADIUS.badge,
    borderTopRightRadius: RADIUS.badge,
  },
  label: { paddingHorizontal: 2, paddingTop: SPACE.xs },
}));
