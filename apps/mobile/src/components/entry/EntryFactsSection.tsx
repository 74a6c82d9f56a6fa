import { toLocalDate } from "@valinch/collection/local-date";
import type { ShelfEntry } from "@valinch/collection/shelf-entry";
import { formatInteger } from "@valinch/text/format-count";
import { formatDate } from "@/lib/format-date";
import { formatPricePaid } from "@/lib/format-money";
import { FactList } from "../FactList";
import { Panel } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { TextPanel } from "../TextPanel";

export function EntryFactsSection({ entry }: { entry: ShelfEntry }) {
  return (
    <>
      <SectionHeading title="Details" />
      <Panel>
        <FactList
          facts={{
            Distillery: entry.distillery,
            Bottler: entry.bottler,
            Cask: entry.caskType,
            Size:
              entry.sizeMl === null
                ? null
                : `${formatInteger(entry.sizeMl)} ml`,
            Location: entry.location,
            Purchased: entry.purchaseDate && formatDate(entry.purchaseDate),
            "Price paid": formatPricePaid(entry),
            Added: formatDate(toLocalDate(new Date(entry.createdAt))),
          }}
        />
      </Panel>
      <TextPanel texts={{ Notes: entry.notes }} />
    </>
  );
}
