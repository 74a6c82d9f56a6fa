import { normalizeText } from "@valinch/text/search-text";
import { ChipGroup } from "../ChipGroup";
import { ChoiceChip } from "../ChoiceChip";
import { useBoundField } from "./form-contexts";

/** Shortcuts that fill the surrounding free-text field. Pressing the selected one clears it. */
export function PresetChips({
  label,
  presets,
}: {
  label: string;
  presets: readonly string[];
}) {
  const { value, setValue } = useBoundField<string>();
  return (
    <ChipGroup label={label} isScrollable>
      {presets.map((preset) => {
        const isSelected = normalizeText(preset) === normalizeText(value);
        return (
          <ChoiceChip
            key={preset}
            label={preset}
            isSelected={isSelected}
            onPress={() => setValue(isSelected ? "" : preset)}
          />
        );
      })}
    </ChipGroup>
  );
}
