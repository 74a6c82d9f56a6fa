import { FLAVOUR_FAMILY_LABELS } from "@valinch/catalogue/flavour-families";
import { getPalate, MIN_TASTINGS_PER_FAMILY } from "@valinch/insights/palate";
import { formatCount } from "@valinch/text/format-count";
import { useFocusedCollection } from "@/hooks/use-collection";
import { openRecords } from "@/lib/record-selection";
import { AppText } from "../AppText";
import { Panel } from "../Panel";
import { BarList, getRatingFraction } from "./BarList";

export function PalatePanel() {
  const palate = getPalate(useFocusedCollection().tastings);
  return (
    <Panel title="Your palate">
      <AppText variant="secondary" tone="muted">
        {palate.state === "ready"
          ? "Average rating when your notes mention…"
          : `Too few tastings to tell yet. A flavour appears here once ${MIN_TASTINGS_PER_FAMILY} of your notes mention it.`}
      </AppText>
      {palate.state === "ready" && (
        <BarList
          rows={palate.families.map(
            ({ family, averageRating, tastingCount }) => ({
              label: FLAVOUR_FAMILY_LABELS[family],
              detail: formatCount(tastingCount, "note"),
              fraction: getRatingFraction(averageRating, palate.families),
              value: String(averageRating),
              spokenValue: `average ${averageRating}`,
              onPress: () => openRecords({ figure: "family", value: family }),
            }),
          )}
        />
      )}
    </Panel>
  );
}
