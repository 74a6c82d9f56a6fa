import { View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { CheckIcon } from "@/lib/icons";
import { RADIUS } from "@/lib/theme/tokens";
import { Glyph } from "../Glyph";
import { MenuRow, type MenuRowProps } from "../MenuRow";

interface SelectableRowProps extends Pick<
  MenuRowProps,
  "title" | "description" | "onPress"
> {
  role: "radio" | "checkbox";
  isSelected: boolean;
}

export function SelectableRow({ isSelected, ...rowProps }: SelectableRowProps) {
  const styles = useStyles();
  const colors = useColors();
  const mark = (
    <View
      style={[
        styles.mark,
        rowProps.role === "radio" && styles.round,
        isSelected && styles.selected,
      ]}
    >
      {isSelected && (
        <Glyph icon={CheckIcon} size="small" color={colors.onPrimary} />
      )}
    </View>
  );
  return (
    <MenuRow
      aria-checked={isSelected}
      leading={mark}
      trailing={null}
      {...rowProps}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: {
    width: 22,
    height: 22,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderRadius: RADIUS.badge,
    borderColor: colors.outline,
  },
  round: { borderRadius: RADIUS.pill },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
