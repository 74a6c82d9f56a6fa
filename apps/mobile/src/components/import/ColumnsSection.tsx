import { assignColumn } from "@valinch/spreadsheet/choices";
import { listAssignableFields } from "@valinch/spreadsheet/fields";
import type { Column } from "@valinch/spreadsheet/reading";
import { formatCount } from "@valinch/text/format-count";
import { useState } from "react";
import { AppText } from "../AppText";
import { MenuRow } from "../MenuRow";
import { OptionSheet } from "../OptionSheet";
import { PanelList } from "../Panel";
import { SectionHeading } from "../SectionHeading";
import { SelectableRow } from "./SelectableRow";
import type { ChoicesProps } from "./use-reading";

export function ColumnsSection({
  reading: { sheets, columns },
  choices,
  onChange,
}: ChoicesProps) {
  const [editedColumn, setEditedColumn] = useState<Column | null>(null);
  return (
    <>
      <SectionHeading
        title="Columns"
        description="Tap one to change what it means, or to leave it out."
      />
      {sheets.map(({ index, name, rowCount, isIncluded, titleLines }) => (
        <PanelList key={index}>
          {name !== null && (
            <SelectableRow
              role="checkbox"
              title={name}
              description={`Sheet of ${formatCount(rowCount, "row")}`}
              isSelected={isIncluded}
              onPress={() =>
                onChange({
                  ...choices,
                  includedSheets: {
                    ...choices.includedSheets,
                    [index]: !isIncluded,
                  },
                })
              }
            />
          )}
          {columns
            .filter(({ sheetIndex }) => sheetIndex === index)
            .map((column) => (
              <MenuRow
                key={column.id}
                title={column.heading}
                value={column.fieldLabel}
                onPress={() => setEditedColumn(column)}
              >
                <AppText variant="secondary" tone="muted" numberOfLines={1}>
                  {column.sample ?? "Empty"}
                </AppText>
              </MenuRow>
            ))}
          {isIncluded && titleLines.length > 0 && (
            <MenuRow
              title="Above the headings"
              value="Left out"
              description={titleLines.join("\n")}
            />
          )}
        </PanelList>
      ))}
      {editedColumn && (
        <OptionSheet
          title={editedColumn.heading}
          options={listAssignableFields().map(({ field, label }) => ({
            value: field,
            title: label,
          }))}
          selectedValue={editedColumn.field}
          onSelect={(field) =>
            onChange(assignColumn(choices, editedColumn.id, field))
          }
          onClosed={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}
