import { ENTRY_STATUS_LABELS } from "@valinch/collection/entry-status";
import type { LocalDate } from "@valinch/collection/local-date";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useToday } from "@/hooks/use-clock";
import { useEntryActions } from "@/hooks/use-entry-actions";
import { formatDate, formatElapsedTime } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";
import { TextAction } from "../TextAction";
import { FillLevelControl } from "./FillLevelControl";
import { StatusSheet } from "./StatusSheet";

function describeStatusDates(
  { status, openedAt, finishedAt }: ShelfEntry,
  today: LocalDate,
): string {
  if (status === "finished")
    return joinFacts([
      openedAt && `Opened ${formatDate(openedAt)}`,
      finishedAt && `Finished ${formatDate(finishedAt)}`,
    ]);
  if (status !== "open" || openedAt === null) return "";
  if (openedAt >= today) return `Opened today, ${formatDate(openedAt)}`;
  return `Open for ${formatElapsedTime(openedAt, today)}, since ${formatDate(openedAt)}`;
}

export function StatusPanel({ entry }: { entry: ShelfEntry }) {
  const { changeStatus, changeFillLevel } = useEntryActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [draggedLevel, setDraggedLevel] = useState<number | null>(null);
  const datesText = describeStatusDates(entry, useToday());

  async function saveFillLevel(fillLevel: number): Promise<void> {
    await changeFillLevel(entry, fillLevel);
    setDraggedLevel((current) => (current === fillLevel ? null : current));
  }

  return (
    <Panel
      style={[
        styles.panel,
        datesText !== "" && entry.status !== "open" && styles.endingInText,
      ]}
    >
      <View style={styles.row}>
        <View>
          <StatusBadge
            status={entry.status}
            label={ENTRY_STATUS_LABELS[entry.status]}
          />
        </View>
        <TextAction
          label="Change status"
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      {datesText !== "" && (
        <AppText variant="secondary" tone="muted">
          {datesText}
        </AppText>
      )}
      {entry.status === "open" && (
        <FillLevelControl
          value={draggedLevel ?? entry.fillLevel}
          onChange={setDraggedLevel}
          onCommit={saveFillLevel}
        />
      )}
      {isSheetOpen && (
        <StatusSheet
          title="Change status"
          selectedValue={entry.status}
          onSelect={(status) => changeStatus(entry, status)}
          onClosed={() => setIsSheetOpen(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingTop: SPACE.xs, paddingBottom: SPACE.xs },
  endingInText: { paddingBottom: SPACE.lg },
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
});
