import {
  ENTRY_STATUS_LABELS,
  ENTRY_STATUSES,
} from "@valinch/collection/entry-status";
import { countByStatus } from "@valinch/collection/shelf-query";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { StyleSheet, View } from "react-native";
import { useFocusedCollection } from "@/hooks/use-collection";
import { useColors } from "@/hooks/use-colors";
import { openRecords } from "@/lib/record-selection";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { Panel } from "../Panel";
import { StatusBadge } from "../StatusBadge";
import { Touchable } from "../Touchable";

export function StatusBreakdown() {
  const colors = useColors();
  const counts = countByStatus(useFocusedCollection().entries);
  const statuses = ENTRY_STATUSES.filter((status) => counts[status] > 0);
  return (
    <Panel
      title="Bottles by status"
      summary={formatCount(counts.all, "bottle")}
      style={styles.panel}
    >
      <View>
        <View aria-hidden style={styles.bar}>
          {statuses.map((status) => (
            <View
              key={status}
              style={[
                styles.segment,
                {
                  flexGrow: counts[status],
                  backgroundColor: colors.status[status].text,
                },
              ]}
            />
          ))}
        </View>
        <View style={styles.legend}>
          {statuses.map((status) => (
            <Touchable
              key={status}
              onPress={() => openRecords({ figure: "status", value: status })}
              style={styles.legendItem}
            >
              <StatusBadge
                status={status}
                label={`${formatInteger(counts[status])} ${ENTRY_STATUS_LABELS[status]}`}
              />
            </Touchable>
          ))}
        </View>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingBottom: SPACE.xs },
  bar: {
    height: 10,
    flexDirection: "row",
    gap: 2,
    marginTop: SPACE.xs,
    borderRadius: RADIUS.pill,
    overflow: "hidden",
  },
  segment: { minWidth: 4 },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm },
  legendItem: { minHeight: TOUCH_TARGET, justifyContent: "center" },
});
