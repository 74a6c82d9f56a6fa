import { countByStatus } from "@valinch/collection/shelf-query";
import { memoizeByRecords } from "./memoize-records";
import { getPalate } from "./palate";
import { listTopRated } from "./rated-entries";
import { listRatingBands, listRatingsByRegion } from "./rating-spread";
import { listRecentActivity } from "./recent-activity";
import { listRecommendations } from "./recommendations";
import { listShelfByRegion } from "./shelf-regions";
import { listSpending } from "./spending";

const RECOMMENDATION_COUNT = 3;
const TOP_RATED_COUNT = 5;
const ACTIVITY_COUNT = 6;

/** Returns everything on the Insights tab. The result's identity is stable while both arrays are. */
export const getInsights = memoizeByRecords((entries, tastings) => ({
  statusCounts: countByStatus(entries),
  spending: listSpending(entries),
  shelfByRegion: listShelfByRegion(entries),
  ratingsByRegion: listRatingsByRegion(entries, tastings),
  ratingBands: listRatingBands(tastings),
  topRated: listTopRated(entries, tastings, TOP_RATED_COUNT),
  recentActivity: listRecentActivity(entries, tastings, ACTIVITY_COUNT),
  palate: getPalate(tastings),
  recommendations: listRecommendations(entries, tastings, RECOMMENDATION_COUNT),
}));

export type Insights = ReturnType<typeof getInsights>;
