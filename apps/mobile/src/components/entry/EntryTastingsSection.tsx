import type { Tasting } from "@valinch/collection/tasting";
import { usePagedItems } from "@/hooks/use-paged-items";
import { formatDate } from "@/lib/format-date";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Panel, PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { TastingRow } from "../tasting/TastingRow";

const INITIAL_TASTING_COUNT = 5;

export function EntryTastingsSection({
  tastings,
}: {
  tastings: readonly Tasting[];
}) {
  const { visibleItems, hiddenCount, showMore } = usePagedItems(
    tastings,
    INITIAL_TASTING_COUNT,
  );
  return (
    <>
      <SectionHeading title="Tastings" />
      {tastings.length === 0 ? (
        <Panel>
          <AppText tone="muted">
            No tastings yet. Your notes and ratings for this bottle will appear
            here.
          </AppText>
        </Panel>
      ) : (
        <PanelList>
          {visibleItems.map((tasting) => (
            <TastingRow
              key={tasting.id}
              tasting={tasting}
              title={formatDate(tasting.tastedOn)}
              subtitle={tasting.serving}
            />
          ))}
          {hiddenCount > 0 && (
            <ActionButton
              variant="text"
              label="Show earlier tastings"
              onPress={showMore}
            />
          )}
        </PanelList>
      )}
    </>
  );
}
