import type { CatalogueBottle } from "@valinch/catalogue/bottle-schema";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import {
  findClosestToBottle,
  findClosestToEntry,
  type CloseEntry,
} from "@valinch/insights/closest-entries";
import { useDeferredCollection } from "@/hooks/use-collection";
import { EntryLinkRow } from "../entry/EntryLinkRow";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

const MATCH_COUNT = 3;

function ClosestList({ matches }: { matches: readonly CloseEntry[] }) {
  if (matches.length === 0) return null;
  return (
    <>
      <SectionHeading title="Closest on your shelf" />
      <PanelList>
        {matches.map(({ entry, reason }) => (
          <EntryLinkRow key={entry.id} entry={entry} description={reason} />
        ))}
      </PanelList>
    </>
  );
}

export function ClosestToEntry({ entry }: { entry: ShelfEntry }) {
  const { entries, tastings } = useDeferredCollection();
  return (
    <ClosestList
      matches={findClosestToEntry(entries, tastings, entry, MATCH_COUNT)}
    />
  );
}

export function ClosestToBottle({ bottle }: { bottle: CatalogueBottle }) {
  const { entries, tastings } = useDeferredCollection();
  return (
    <ClosestList
      matches={findClosestToBottle(entries, tastings, bottle, MATCH_COUNT)}
    />
  );
}
