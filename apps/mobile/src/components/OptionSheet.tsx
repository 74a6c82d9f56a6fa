import { View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { CheckIcon } from "@/lib/icons";
import { Glyph } from "./Glyph";
import { MenuRow, type MenuRowProps } from "./MenuRow";
import { Sheet } from "./Sheet";

export interface SheetOption<Value> extends Pick<
  MenuRowProps,
  "title" | "description" | "icon" | "leading"
> {
  value: Value;
}

interface OptionSheetProps<Value> {
  title: string;
  options: readonly SheetOption<Value>[];
  /** When omitted, the options are buttons rather than radio buttons. */
  selectedValue?: Value;
  onSelect: (value: Value) => void;
  onClosed: () => void;
}

export function OptionSheet<Value>({
  title,
  options,
  selectedValue,
  onSelect,
  onClosed,
}: OptionSheetProps<Value>) {
  const styles = useStyles();
  const colors = useColors();
  const hasSelection = selectedValue !== undefined;
  return (
    <Sheet title={title} onClosed={onClosed}>
      {(closeSheet) => (
        <View role={hasSelection ? "radiogroup" : "group"} aria-label={title}>
          {options.map(({ value, ...row }) => (
            <View
              key={row.title}
              style={value === selectedValue && styles.selected}
            >
              <MenuRow
                {...row}
                role={hasSelection ? "radio" : "button"}
                aria-checked={
                  hasSelection ? value === selectedValue : undefined
                }
                trailing={
                  value === selectedValue ? (
                    <Glyph icon={CheckIcon} color={colors.primary} />
                  ) : null
                }
                onPress={() => closeSheet(() => onSelect(value))}
              />
            </View>
          ))}
        </View>
      )}
    </Sheet>
  );
}

const useStyles = createThemedStyles((colors) => ({
  selected: { backgroundColor: colors.surfaceVariant },
}));
