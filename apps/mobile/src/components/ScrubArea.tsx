import { View, type ViewProps } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { bindKeys } from "@/lib/key-bindings";

interface ScrubAreaProps extends Pick<
  ViewProps,
  "onLayout" | "style" | "children"
> {
  label: string;
  value: number;
  maxValue: number;
  valueText: string;
  /** Called during a drag. `x` is relative to the area's left edge. */
  onScrub: (x: number) => void;
  /** Called for a tap and at the end of a drag. */
  onScrubEnd: (x: number) => void;
  /** Called for keys and screen reader actions. `stepCount` is signed, and infinite for Home and End. */
  onStep: (stepCount: number) => void;
}

const DRAG_THRESHOLD = 4;
const STEPS_PER_PAGE = 5;

/** An area with the slider role that works by touch, screen reader and keyboard. */
export function ScrubArea({
  label,
  value,
  maxValue,
  valueText,
  onScrub,
  onScrubEnd,
  onStep,
  ...viewProps
}: ScrubAreaProps) {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-2 * DRAG_THRESHOLD, 2 * DRAG_THRESHOLD])
      .onUpdate(({ x }) => onScrub(x))
      .onEnd(({ x }) => onScrubEnd(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(2 * DRAG_THRESHOLD)
      .onStart(({ x }) => onScrubEnd(x)),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        collapsable={false}
        tabIndex={0}
        role="slider"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={maxValue}
        aria-valuenow={value}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === "increment" ? 1 : -1)
        }
        {...bindKeys({
          ArrowRight: () => onStep(1),
          ArrowUp: () => onStep(1),
          ArrowLeft: () => onStep(-1),
          ArrowDown: () => onStep(-1),
          PageUp: () => onStep(STEPS_PER_PAGE),
          PageDown: () => onStep(-STEPS_PER_PAGE),
          Home: () => onStep(-Infinity),
          End: () => onStep(Infinity),
        })}
        {...viewProps}
      />
    </GestureDetector>
  );
}
