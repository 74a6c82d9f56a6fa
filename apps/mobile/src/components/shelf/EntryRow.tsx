import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { StyleSheet, View } from "react-native";
import {
  formatEntryFacts,
  formatStatus,
  joinFacts,
  NO_VALUE,
} from "@/lib/format-entry";
import { formatPurchase } from "@/lib/format-money";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { EntryBottle } from "../bottle/EntryBottle";
import { StatusBadge } from "../StatusBadge";
import { Touchable } from "../Touchable";

interface EntryRowProps {
  entry: ShelfEntry;
  lastRating: number | null;
  hasPrice?: boolean;
  onPress: (entryId: string) => void;
  /** Makes the status badge a button. */
  onPressStatus?: (entry: ShelfEntry) => void;
}

const BOTTLE_HEIGHT = 60;
const BOTTLE_COLUMN_WIDTH = 28;
const BADGE_ROW_HEIGHT = 36;

export function EntryRow({
  entry,
  lastRating,
  hasPrice,
  onPress,
  onPressStatus,
}: EntryRowProps) {
  const facts = joinFacts([
    formatEntryFacts(entry),
    hasPrice && formatPurchase(entry),
  ]);
  const statusText = formatStatus(entry);
  const ratingText =
    lastRating === null ? "not rated" : `last rating ${lastRating}`;
  const badge = (
    <StatusBadge
      status={entry.status}
      label={statusText}
      hasCaret={onPressStatus !== undefined}
    />
  );
  return (
    <View testID="entry-row">
      <Touchable
        aria-label={[entry.name, facts, ratingText].filter(Boolean).join(", ")}
        onPress={() => onPress(entry.id)}
        style={styles.row}
      >
        <View style={styles.bottle}>
          <EntryBottle entry={entry} height={BOTTLE_HEIGHT} />
        </View>
        <View style={styles.text}>
          <AppText variant="bodyStrong">{entry.name}</AppText>
          <AppText variant="secondary" tone="muted">
            {facts}
          </AppText>
        </View>
        <AppText
          variant="figure"
          isCompact
          tone={lastRating === null ? "muted" : "accent"}
        >
          {lastRating ?? NO_VALUE}
        </AppText>
      </Touchable>
      {/* A sibling that overlaps the row, because screen readers cannot reach a button inside a button. */}
      {onPressStatus ? (
        <Touchable
          aria-label={`${statusText}. Change status of ${entry.name}`}
          onPress={() => onPressStatus(entry)}
          style={styles.badge}
        >
          {badge}
        </Touchable>
      ) : (
        <View style={[styles.badge, styles.inert]}>{badge}</View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    paddingHorizontal: SPACE.lg,
  },
  bottle: {
    width: BOTTLE_COLUMN_WIDTH,
    alignItems: "center",
    paddingVertical: SPACE.sm,
  },
  text: {
    flex: 1,
    gap: 2,
    paddingTop: SPACE.md,
    paddingBottom: BADGE_ROW_HEIGHT,
  },
  badge: {
    alignSelf: "flex-start",
    minHeight: TOUCH_TARGET,
    marginTop: -TOUCH_TARGET,
    marginLeft: BOTTLE_COLUMN_WIDTH + 2 * SPACE.lg,
    paddingVertical: SPACE.md,
  },
  inert: { pointerEvents: "none" },
});
