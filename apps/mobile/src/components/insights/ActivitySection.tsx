import {
  listRecentActivity,
  type Activity,
} from "@valinch/insights/recent-activity";
import { useDeferredCollection } from "@/hooks/use-collection";
import { formatDate } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { openEntry, openTasting } from "@/lib/navigation";
import { EntryLinkRow } from "../entry/EntryLinkRow";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

const ACTIVITY_COUNT = 6;
const EVENT_LABELS = { added: "Added", opened: "Opened", finished: "Finished" };

function describeActivity(activity: Activity): string {
  return joinFacts([
    activity.kind === "tasted"
      ? `Rated ${activity.tasting.rating}`
      : EVENT_LABELS[activity.kind],
    formatDate(activity.date),
  ]);
}

export function ActivitySection() {
  const { entries, tastings } = useDeferredCollection();
  return (
    <>
      <SectionHeading title="Recent activity" />
      <PanelList>
        {listRecentActivity(entries, tastings, ACTIVITY_COUNT).map(
          (activity, index) => (
            <EntryLinkRow
              key={index}
              entry={activity.entry}
              description={describeActivity(activity)}
              onPress={() =>
                activity.kind === "tasted"
                  ? openTasting(activity.tasting.id)
                  : openEntry(activity.entry.id)
              }
            />
          ),
        )}
      </PanelList>
    </>
  );
}
