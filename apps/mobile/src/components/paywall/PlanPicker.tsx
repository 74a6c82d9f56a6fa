import { View } from "react-native";
import { createThemedStyles, useColors } from "@/hooks/use-colors";
import { PLAN_PERIODS, type PlanPeriod, type Plans } from "@/lib/billing";
import { CheckIcon } from "@/lib/icons";
import { RADIUS, SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { Glyph } from "../Glyph";
import { Touchable } from "../Touchable";

interface PlanPickerProps {
  plans: Plans;
  selectedPeriod: PlanPeriod;
  onSelect: (period: PlanPeriod) => void;
}

export const PERIOD_LABELS: Record<
  PlanPeriod,
  { title: string; interval: string }
> = {
  monthly: { title: "Monthly", interval: "per month" },
  yearly: { title: "Yearly", interval: "per year" },
};

export function PlanPicker({
  plans,
  selectedPeriod,
  onSelect,
}: PlanPickerProps) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View role="radiogroup" aria-label="Plan" style={styles.row}>
      {PLAN_PERIODS.map((period) => {
        const isSelected = period === selectedPeriod;
        return (
          <Touchable
            key={period}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(period)}
            style={[styles.card, isSelected && styles.selectedCard]}
          >
            <View style={styles.titleRow}>
              <AppText variant="overline" tone="muted">
                {PERIOD_LABELS[period].title}
              </AppText>
              <Glyph
                icon={CheckIcon}
                size="small"
                color={isSelected ? colors.primary : "transparent"}
              />
            </View>
            <AppText variant="figure">{plans[period].priceString}</AppText>
            <AppText variant="secondary" tone="muted">
              {PERIOD_LABELS[period].interval}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.md },
  card: {
    flexGrow: 1,
    minWidth: "47%",
    maxWidth: "100%",
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.outlineVariant,
    backgroundColor: colors.surface,
  },
  selectedCard: {
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
  },
}));
