import type { ComparedEntry } from "@valinch/insights/entry-comparison";
import { StyleSheet, View } from "react-native";
import { NO_VALUE } from "@/lib/format-entry";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

export type ComparisonRows = Record<
  string,
  (side: ComparedEntry) => string | null | undefined
>;

interface ComparisonTableProps {
  title: string;
  sides: readonly ComparedEntry[];
  rows: ComparisonRows;
}

/** Omits a row that is empty on both sides, and the table when all are. */
export function ComparisonTable({ title, sides, rows }: ComparisonTableProps) {
  const filledRows = Object.entries(rows).filter(([, getText]) =>
    sides.some(getText),
  );
  if (filledRows.length === 0) return null;
  return (
    <>
      <SectionHeading title={title} />
      <PanelList>
        {filledRows.map(([label, getText]) => (
          <View key={label} style={styles.row}>
            <AppText variant="overline" tone="muted">
              {label}
            </AppText>
            <View style={styles.cells}>
              {sides.map((side) => (
                <AppText key={side.entry.id} style={styles.cell}>
                  {getText(side) || NO_VALUE}
                </AppText>
              ))}
            </View>
          </View>
        ))}
      </PanelList>
    </>
  );
}

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.md },
  cells: { flexDirection: "row", gap: SPACE.lg },
  cell: { flex: 1, minWidth: 0 },
});
