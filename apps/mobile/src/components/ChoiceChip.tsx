import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { RADIUS, SPACE, TOUCH_TARGET } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Touchable } from "./Touchable";

interface ChoiceChipProps {
  label: string;
  "aria-label"?: string;
  isSelected?: boolean;
  onPress: () => void;
  role?: "radio" | "checkbox" | "button";
}

export function ChoiceChip({
  label,
  isSelected,
  role = "radio",
  ...touchableProps
}: ChoiceChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      {...touchableProps}
      style={styles.target}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        <AppText
          variant="secondaryMedium"
          tone="muted"
          style={isSelected && styles.selectedLabel}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    minHeight: TOUCH_TARGET,
    flexShrink: 1,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.control,
  },
  chip: {
    minWidth: TOUCH_TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
  },
  selectedChip: {
    backgroundColor: colors.primaryContainer,
    borderColor: colors.primary,
  },
  selectedLabel: { color: colors.onPrimaryContainer },
}));
