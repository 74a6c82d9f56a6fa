import type { Problem, RowLocation } from "@valinch/spreadsheet/reading";
import { formatCount } from "@valinch/text/format-count";
import { usePagedItems } from "@/hooks/use-paged-items";
import { CircleAlertIcon, InfoIcon } from "@/lib/icons";
import { ActionButton } from "../ActionButton";
import { MenuRow } from "../MenuRow";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";

const INITIAL_PROBLEM_COUNT = 5;

export function formatRowLocation({
  sheetName,
  rowNumber,
}: RowLocation): string {
  return sheetName === null
    ? `Row ${rowNumber}`
    : `${sheetName}, row ${rowNumber}`;
}

export function ProblemsSection({
  problems,
}: {
  problems: readonly Problem[];
}) {
  const leftOutFirst = [...problems].sort(
    (left, right) => Number(right.isLeftOut) - Number(left.isLeftOut),
  );
  const { visibleItems, hiddenCount, showMore } = usePagedItems(
    leftOutFirst,
    INITIAL_PROBLEM_COUNT,
  );
  if (problems.length === 0) return null;
  return (
    <>
      <SectionHeading
        title={`${formatCount(problems.length, "thing")} to check`}
      />
      <PanelList>
        {visibleItems.map((problem, index) => (
          <MenuRow
            key={index}
            icon={problem.isLeftOut ? CircleAlertIcon : InfoIcon}
            isDestructive={problem.isLeftOut}
            title={formatRowLocation(problem)}
            description={`${problem.cause} ${problem.outcome}`}
          />
        ))}
        {hiddenCount > 0 && (
          <ActionButton variant="text" label="Show more" onPress={showMore} />
        )}
      </PanelList>
    </>
  );
}
