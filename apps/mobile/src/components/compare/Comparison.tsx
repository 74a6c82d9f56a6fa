import type {
  ComparedEntry,
  EntryComparison,
} from "@valinch/insights/entry-comparison";
import { StyleSheet, View } from "react-native";
import { formatDate } from "@/lib/format-date";
import { formatAbv, formatEntryAge, formatStatus } from "@/lib/format-entry";
import { formatPricePaid } from "@/lib/format-money";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { ProfileBars } from "../flavour/ProfileBars";
import { Panel } from "../Panel";
import { ScrollBody } from "../ScrollBody";
import { SectionHeading } from "../SectionHeading";
import { ComparedBottle } from "./ComparedBottle";
import { ComparisonTable, type ComparisonRows } from "./ComparisonTable";

const FACT_ROWS: ComparisonRows = {
  Status: ({ entry }) => formatStatus(entry),
  Region: ({ entry }) => entry.region,
  Distillery: ({ entry }) => entry.distillery,
  Age: ({ entry }) => formatEntryAge(entry),
  ABV: ({ entry }) => formatAbv(entry.abv),
  Cask: ({ entry }) => entry.caskType,
  "Price paid": ({ entry }) => formatPricePaid(entry),
};

const NOTE_ROWS: ComparisonRows = {
  Tasted: ({ latestTasting }) =>
    latestTasting &&
    `${formatDate(latestTasting.tastedOn)}, rated ${latestTasting.rating}`,
  Nose: ({ latestTasting }) => latestTasting?.nose,
  Palate: ({ latestTasting }) => latestTasting?.palate,
  Finish: ({ latestTasting }) => latestTasting?.finish,
  Notes: ({ latestTasting }) => latestTasting?.notes,
};

function toProfileColumns({ entry, flavours }: ComparedEntry) {
  return flavours ? [{ title: entry.name, profile: flavours.profile }] : [];
}

export function Comparison({
  comparison,
  onChangeSide,
}: {
  comparison: EntryComparison;
  onChangeSide: (side: "left" | "right") => void;
}) {
  const sides = [comparison.left, comparison.right];
  const profileColumns = sides.flatMap(toProfileColumns);
  return (
    <ScrollBody>
      <View style={styles.bottles}>
        <ComparedBottle
          side={comparison.left}
          onChange={() => onChangeSide("left")}
        />
        <ComparedBottle
          side={comparison.right}
          onChange={() => onChangeSide("right")}
        />
      </View>
      {profileColumns.length > 0 && (
        <>
          <SectionHeading title="Flavours" />
          <Panel>
            {comparison.summary !== null && (
              <AppText>{comparison.summary}</AppText>
            )}
            <ProfileBars columns={profileColumns} hasTitles />
          </Panel>
        </>
      )}
      <ComparisonTable title="Facts" sides={sides} rows={FACT_ROWS} />
      <ComparisonTable title="Latest notes" sides={sides} rows={NOTE_ROWS} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  bottles: { flexDirection: "row", gap: SPACE.md },
});
