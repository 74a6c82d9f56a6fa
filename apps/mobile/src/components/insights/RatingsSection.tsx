import { getAverageRating } from "@valinch/collection/ratings";
import { listTopRated } from "@valinch/insights/rated-entries";
import {
  listRatingBands,
  listRatingsByRegion,
} from "@valinch/insights/rating-spread";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { useDeferredCollection } from "@/hooks/use-collection";
import { NO_REGION_LABEL, openRecords } from "@/lib/record-selection";
import { AppText } from "../AppText";
import { EntryLinkRow } from "../entry/EntryLinkRow";
import { Panel, PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { BarList, getRatingFraction } from "./BarList";
import { ColumnChart } from "./ColumnChart";

const TOP_RATED_COUNT = 5;

export function RatingsSection() {
  const { entries, tastings } = useDeferredCollection();
  if (tastings.length === 0) return null;
  const regionRatings = listRatingsByRegion(entries, tastings);
  return (
    <>
      <SectionHeading title="Top rated" />
      <PanelList>
        {listTopRated(entries, tastings, TOP_RATED_COUNT).map(
          ({ entry, averageRating, tastingCount }) => (
            <EntryLinkRow
              key={entry.id}
              entry={entry}
              description={`Average of ${formatCount(tastingCount, "tasting")}`}
              trailing={
                <AppText variant="figure" tone="accent">
                  {averageRating}
                </AppText>
              }
            />
          ),
        )}
      </PanelList>
      <Panel title="Ratings by region" summary="Average and range">
        <BarList
          rows={regionRatings.map(
            ({ region, averageRating, minRating, maxRating }) => ({
              label: region ?? NO_REGION_LABEL,
              detail:
                minRating === maxRating
                  ? undefined
                  : `${minRating} to ${maxRating}`,
              fraction: getRatingFraction(averageRating, regionRatings),
              value: String(averageRating),
              spokenValue: `average ${averageRating}`,
              onPress: () =>
                openRecords({
                  figure: "rated-region",
                  value: region ?? undefined,
                }),
            }),
          )}
        />
      </Panel>
      <Panel
        title="Spread of your ratings"
        summary={`Average ${getAverageRating(tastings)}`}
      >
        <ColumnChart
          columns={listRatingBands(tastings).map(
            ({ label, minRating, maxRating, tastingCount }) => ({
              label,
              amount: tastingCount,
              amountText: formatInteger(tastingCount),
              description: `Rated ${minRating} to ${maxRating}, ${formatCount(tastingCount, "note")}`,
              onPress: () =>
                openRecords({ figure: "rating-band", value: label }),
            }),
          )}
        />
      </Panel>
    </>
  );
}
