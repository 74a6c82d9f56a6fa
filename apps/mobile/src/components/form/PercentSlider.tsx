import { View } from "react-native";
import { createThemedStyles } from "@/hooks/use-colors";
import { useLayoutWidth } from "@/hooks/use-layout-width";
import { clamp } from "@/lib/clamp";
import { RADIUS, TOUCH_TARGET } from "@/lib/theme/tokens";
import { GradientBar } from "../GradientBar";
import { ScrubArea } from "../ScrubArea";

interface PercentSliderProps {
  label: string;
  value: number | null;
  /** Where the thumb rests, and where stepping starts, while `value` is null. */
  restingValue: number;
  step: number;
  onChange: (value: number) => void;
  /** Called once at the end of each drag, tap or key press. */
  onCommit?: (value: number) => void;
}

const MAX_VALUE = 100;
const THUMB_SIZE = 22;

export function stepPercent(
  value: number | null,
  restingValue: number,
  delta: number,
): number {
  if (value === null && Number.isFinite(delta)) return restingValue;
  return clamp((value ?? restingValue) + delta, 0, MAX_VALUE);
}

export function PercentSlider({
  label,
  value,
  restingValue,
  step,
  onChange,
  onCommit,
}: PercentSliderProps) {
  const styles = useStyles();
  const [width, handleLayout] = useLayoutWidth();

  function getValueAt(x: number): number {
    const fraction = clamp((x - THUMB_SIZE / 2) / (width - THUMB_SIZE), 0, 1);
    return Math.round((fraction * MAX_VALUE) / step) * step;
  }

  function commitValue(nextValue: number): void {
    onChange(nextValue);
    onCommit?.(nextValue);
  }

  return (
    <ScrubArea
      label={label}
      value={value ?? restingValue}
      maxValue={MAX_VALUE}
      valueText={value === null ? "Not set" : `${value} of ${MAX_VALUE}`}
      onScrub={(x) => onChange(getValueAt(x))}
      onScrubEnd={(x) => commitValue(getValueAt(x))}
      onStep={(stepCount) =>
        commitValue(stepPercent(value, restingValue, stepCount * step))
      }
      onLayout={handleLayout}
      style={styles.target}
    >
      <View style={styles.track}>
        <GradientBar fraction={(value ?? 0) / MAX_VALUE} />
        <View
          style={[
            styles.thumb,
            value === null && styles.unsetThumb,
            { left: `${value ?? restingValue}%` },
          ]}
        />
      </View>
    </ScrubArea>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    height: TOUCH_TARGET,
    justifyContent: "center",
    paddingHorizontal: THUMB_SIZE / 2,
    borderRadius: RADIUS.control,
  },
  track: { justifyContent: "center" },
  thumb: {
    position: "absolute",
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginLeft: -THUMB_SIZE / 2,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.primary,
  },
  unsetThumb: {
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
}));
