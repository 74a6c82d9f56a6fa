import { Children, type ReactNode } from "react";
import { View, type StyleProp, type ViewStyle } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface PanelProps {
  title?: string;
  /** Shown opposite the title. */
  summary?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export interface RowPosition {
  isFirst: boolean;
  isLast: boolean;
}

/** A padded card. */
export function Panel({ title, summary, style, children }: PanelProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.padded, style]}>
      {title !== undefined && (
        <View style={styles.titleRow}>
          <AppText
            role="heading"
            aria-level={2}
            variant="bodyStrong"
            style={styles.title}
          >
            {title}
          </AppText>
          {summary !== undefined && (
            <AppText variant="secondary" tone="muted">
              {summary}
            </AppText>
          )}
        </View>
      )}
      {children}
    </View>
  );
}

/** One row of a card that a virtualised list draws row by row. */
export function PanelSegment({
  isFirst,
  isLast,
  children,
}: RowPosition & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.segment,
        isFirst && styles.firstSegment,
        isLast && styles.lastSegment,
      ]}
    >
      {children}
    </View>
  );
}

/** A card whose children are rows, with a divider between each two. */
export function PanelList({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, styles.clipped]}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderRadius: RADIUS.card,
    boxShadow: `0 1px 3px ${colors.cardShadow}`,
  },
  padded: { padding: SPACE.lg, gap: SPACE.sm },
  clipped: { overflow: "hidden" },
  divided: { borderTopWidth: 1, borderColor: colors.outlineVariant },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  title: { flexShrink: 1 },
  segment: {
    backgroundColor: colors.surface,
    overflow: "hidden",
    borderBottomWidth: 1,
    borderColor: colors.outlineVariant,
  },
  firstSegment: {
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  lastSegment: {
    borderBottomLeftRadius: RADIUS.card,
    borderBottomRightRadius: RADIUS.card,
  },
}));
