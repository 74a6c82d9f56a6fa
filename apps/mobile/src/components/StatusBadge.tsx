import type { EntryStatus } from "@valinch/collection/entry-status";
import { StyleSheet, View } from "react-native";
import { useColors } from "@/hooks/use-colors";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface StatusBadgeProps {
  status: EntryStatus;
  label: string;
  /** Shows that pressing the badge opens the status sheet. */
  hasCaret?: boolean;
}

export function StatusBadge({ status, label, hasCaret }: StatusBadgeProps) {
  const { text, fill } = useColors().status[status];
  return (
    <View style={[styles.badge, { backgroundColor: fill }]}>
      <AppText variant="label" style={[styles.label, { color: text }]}>
        {label}
      </AppText>
      {hasCaret && <View style={[styles.caret, { borderColor: text }]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 2,
    borderRadius: RADIUS.badge,
  },
  label: { flexShrink: 1 },
  caret: {
    width: 6,
    height: 6,
    marginTop: -3,
    borderRightWidth: 1.5,
    borderBottomWidth: 1.5,
    transform: [{ rotate: "45deg" }],
  },
});
