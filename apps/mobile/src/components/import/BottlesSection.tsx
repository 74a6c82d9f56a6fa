import type { ReadEntry } from "@valinch/spreadsheet/reading";
import { usePagedItems } from "@/hooks/use-paged-items";
import { formatEntryFacts, formatStatus, joinFacts } from "@/lib/format-entry";
import { formatPurchase } from "@/lib/format-money";
import { ActionButton } from "../ActionButton";
import { EntryBottle } from "../bottle/EntryBottle";
import { MenuRow } from "../MenuRow";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { StatusBadge } from "../StatusBadge";

const INITIAL_BOTTLE_COUNT = 5;

export function BottlesSection({ entries }: { entries: readonly ReadEntry[] }) {
  const { visibleItems, hiddenCount, showMore } = usePagedItems(
    entries,
    INITIAL_BOTTLE_COUNT,
  );
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeading title="New bottles" />
      <PanelList>
        {visibleItems.map(({ key, draft }) => (
          <MenuRow
            key={key}
            leading={<EntryBottle entry={draft} height={60} />}
            title={draft.name}
            description={joinFacts([
              formatEntryFacts(draft),
              formatPurchase(draft),
            ])}
          >
            <StatusBadge status={draft.status} label={formatStatus(draft)} />
          </MenuRow>
        ))}
        {hiddenCount > 0 && (
          <ActionButton
            variant="text"
            label="Show more bottles"
            onPress={showMore}
          />
        )}
      </PanelList>
    </>
  );
}
