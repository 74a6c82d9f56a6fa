import {
  listAttachedTastings,
  restrictPlan,
  selectFittingKeys,
  type ImportPlan,
} from "@valinch/spreadsheet/plan";
import { formatCount } from "@valinch/text/format-count";
import { useState } from "react";
import { formatDate } from "@/lib/format-date";
import { formatEntryFacts, joinFacts } from "@/lib/format-entry";
import { ActionButton } from "../ActionButton";
import { Footer } from "../Footer";
import { Notice } from "../Notice";
import { PanelSegment } from "../Panel";
import { SectionedList } from "../SectionedList";
import { SectionHeading } from "../SectionHeading";
import { formatRecordCounts } from "./import-summary";
import { formatRowLocation } from "./ProblemsSection";
import { SelectableRow } from "./SelectableRow";

interface RowSelectionProps {
  plan: ImportPlan;
  onImport: (selectedKeys: ReadonlySet<string>) => void;
  onCancel: () => void;
}

interface SelectionRow {
  id: string;
  title: string;
  description: string;
}

export function describeCapacity({ remainingCounts }: ImportPlan): string {
  return `The free plan has room for ${formatCount(remainingCounts.entries, "more bottle")} and ${formatCount(remainingCounts.tastings, "more tasting")}.`;
}

function listSelectionItems(
  plan: ImportPlan,
  selectedKeys: ReadonlySet<string>,
): (string | SelectionRow)[] {
  const entryRows = plan.entries.map((entry) => ({
    id: entry.key,
    title: entry.draft.name,
    description: joinFacts([
      formatRowLocation(entry),
      formatEntryFacts(entry.draft),
    ]),
  }));
  const tastingRows = listAttachedTastings(plan, selectedKeys).map(
    ({ key, entryName, draft }) => ({
      id: key,
      title: entryName,
      description: joinFacts([
        formatDate(draft.tastedOn),
        `rated ${draft.rating}`,
      ]),
    }),
  );
  return Object.entries({ Bottles: entryRows, Tastings: tastingRows }).flatMap(
    ([heading, rows]) => (rows.length > 0 ? [heading, ...rows] : []),
  );
}

/** Lets a free user choose which of the file's rows fill the remaining capacity. */
export function RowSelection({ plan, onImport, onCancel }: RowSelectionProps) {
  const [selectedKeys, setSelectedKeys] = useState(() =>
    selectFittingKeys(plan),
  );
  const { entries, tastings, exceededLimit } = restrictPlan(plan, selectedKeys);

  function toggleKey(key: string): void {
    const nextKeys = new Set(selectedKeys);
    if (!nextKeys.delete(key)) nextKeys.add(key);
    setSelectedKeys(nextKeys);
  }

  return (
    <>
      <SectionedList<string, SelectionRow>
        items={listSelectionItems(plan, selectedKeys)}
        header={
          <Notice
            isError={exceededLimit !== null}
            text={describeCapacity(plan)}
          />
        }
        renderHeading={(title) => <SectionHeading isInList title={title} />}
        renderRow={({ id, ...row }, position) => (
          <PanelSegment {...position}>
            <SelectableRow
              role="checkbox"
              isSelected={selectedKeys.has(id)}
              onPress={() => toggleKey(id)}
              {...row}
            />
          </PanelSegment>
        )}
      />
      <Footer>
        <ActionButton
          label={
            exceededLimit
              ? "Too many are chosen"
              : `Import ${formatRecordCounts(entries.length, tastings.length)}`
          }
          isDisabled={
            exceededLimit !== null || entries.length + tastings.length === 0
          }
          onPress={() => onImport(selectedKeys)}
        />
        <ActionButton
          variant="text"
          label="Back to the preview"
          onPress={onCancel}
        />
      </Footer>
    </>
  );
}
