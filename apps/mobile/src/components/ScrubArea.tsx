import { View, type ViewProps } from "react-native";
import { useLazyModule } from "@/hooks/use-lazy-module";
import { bindKeys } from "@/lib/key-bindings";
import type { ScrubHandlers } from "./gestures/ScrubGestures";
import { gesturesModule } from "./lazy-modules";

interface ScrubAreaProps
  extends ScrubHandlers, Pick<ViewProps, "onLayout" | "style" | "children"> {
  label: string;
  value: number;
  maxValue: number;
  valueText: string;
  /** Called for keys and screen reader actions. `stepCount` is signed, and infinite for Home and End. */
  onStep: (stepCount: number) => void;
}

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
  children,
  ...viewProps
}: ScrubAreaProps) {
  const gestures = useLazyModule(gesturesModule);
  return (
    <View
      accessible
      tabIndex={0}
      // React Native maps this role to a VoiceOver trait, but not `role="slider"`.
      accessibilityRole="adjustable"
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
    >
      {children}
      {gestures && (
        <gestures.ScrubGestures onScrub={onScrub} onScrubEnd={onScrubEnd} />
      )}
    </View>
  );
}
