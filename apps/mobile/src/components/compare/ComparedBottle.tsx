import type { ComparedEntry } from "@valinch/insights/entry-comparison";
import { formatCount } from "@valinch/text/format-count";
import { StyleSheet } from "react-native";
import { NO_VALUE } from "@/lib/format-entry";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { EntryBottle } from "../bottle/EntryBottle";
import { Panel } from "../Panel";
import { TextAction } from "../TextAction";

export function ComparedBottle({
  side: { entry, averageRating, tastingCount },
  onChange,
}: {
  side: ComparedEntry;
  onChange: () => void;
}) {
  return (
    <Panel style={styles.panel}>
      <EntryBottle entry={entry} height={96} />
      <AppText variant="bodyStrong" isCentered isCompact style={styles.name}>
        {entry.name}
      </AppText>
      <AppText
        variant="title"
        tone={averageRating === null ? "muted" : "accent"}
      >
        {averageRating ?? NO_VALUE}
      </AppText>
      <AppText variant="secondary" tone="muted" isCentered>
        {formatCount(tastingCount, "tasting")}
      </AppText>
      <TextAction
        label="Change"
        aria-label={`Change ${entry.name}`}
        onPress={onChange}
      />
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flex: 1,
    alignItems: "center",
    gap: 0,
    paddingHorizontal: SPACE.sm,
    paddingBottom: SPACE.xs,
  },
  name: { flexGrow: 1, alignSelf: "stretch", paddingVertical: SPACE.sm },
});
