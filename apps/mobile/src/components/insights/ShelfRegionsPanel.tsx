import { listShelfByRegion } from "@valinch/insights/shelf-regions";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { useDeferredCollection } from "@/hooks/use-collection";
import { NO_REGION_LABEL, openRecords } from "@/lib/record-selection";
import { Panel } from "../Panel";
import { BarList } from "./BarList";

export function ShelfRegionsPanel() {
  const shares = listShelfByRegion(useDeferredCollection().entries);
  if (shares.length === 0) return null;
  const counts = shares.map(({ bottleCount }) => bottleCount);
  const maxCount = Math.max(...counts);
  return (
    <Panel
      title="Shelf by region"
      summary={formatCount(
        counts.reduce((sum, count) => sum + count),
        "bottle",
      )}
    >
      <BarList
        rows={shares.map(({ region, bottleCount }) => ({
          label: region ?? NO_REGION_LABEL,
          fraction: bottleCount / maxCount,
          value: formatInteger(bottleCount),
          spokenValue: formatCount(bottleCount, "bottle"),
          onPress: () =>
            openRecords({ figure: "shelf-region", value: region ?? undefined }),
        }))}
      />
    </Panel>
  );
}
