import type { EntryStatus } from "@valinch/collection/entry-status";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { sortForTasting } from "@valinch/collection/shelf-query";
import { StyleSheet, View } from "react-native";
import { openEntry } from "@/lib/navigation";
import { SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { StatusBadge } from "../StatusBadge";
import { Touchable } from "../Touchable";

interface ShelfMarkProps {
  /** The user's entries of one catalogue bottle. */
  copies: readonly ShelfEntry[] | undefined;
  isLink?: boolean;
}

const MARK_LABELS: Record<EntryStatus, string> = {
  owned: "On your shelf",
  open: "Open on your shelf",
  wishlist: "On your wishlist",
  finished: "Finished on your shelf",
};

export function ShelfMark({ copies, isLink }: ShelfMarkProps) {
  const entry = copies && sortForTasting(copies)[0];
  if (!entry) return null;
  const badge = (
    <StatusBadge status={entry.status} label={MARK_LABELS[entry.status]} />
  );
  if (!isLink) return <View style={styles.mark}>{badge}</View>;
  return (
    <Touchable onPress={() => openEntry(entry.id)} style={styles.link}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  mark: { paddingTop: SPACE.xs / 2 },
  link: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
