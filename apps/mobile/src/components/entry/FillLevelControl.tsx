import { FULL_FILL_LEVEL } from "@valinch/collection/field-limits";
import { StyleSheet, View } from "react-native";
import { NO_VALUE } from "@/lib/format-entry";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { PercentSlider } from "../form/PercentSlider";

interface FillLevelControlProps {
  value: number | null;
  onChange: (value: number) => void;
  onCommit?: (value: number) => void;
}

const FILL_STEP = 5;

export function FillLevelControl(props: FillLevelControlProps) {
  return (
    <View style={styles.row}>
      <AppText aria-hidden variant="secondary" tone="muted">
        Fill level
      </AppText>
      <View style={styles.control}>
        <View style={styles.slider}>
          <PercentSlider
            label="Fill level"
            restingValue={FULL_FILL_LEVEL}
            step={FILL_STEP}
            {...props}
          />
        </View>
        <AppText variant="bodyStrong" style={styles.value}>
          {props.value === null ? NO_VALUE : `${props.value}%`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: SPACE.sm,
  },
  control: {
    flexGrow: 1,
    flexBasis: 180,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
  },
  slider: { flex: 1 },
  value: { minWidth: 44, textAlign: "right" },
});
