import { StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { acceptTap } from "@/lib/double-tap";

export interface ScrubHandlers {
  /** Called during a drag. `x` is relative to the parent's left edge. */
  onScrub: (x: number) => void;
  /** Called for a tap and at the end of a drag. */
  onScrubEnd: (x: number) => void;
}

const DRAG_THRESHOLD = 4;
const SCROLL_THRESHOLD = 8;

/** Covers its parent and reports taps and horizontal drags. Vertical drags still scroll. */
export function ScrubGestures({ onScrub, onScrubEnd }: ScrubHandlers) {
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-DRAG_THRESHOLD, DRAG_THRESHOLD])
      .failOffsetY([-SCROLL_THRESHOLD, SCROLL_THRESHOLD])
      .onUpdate(({ x }) => onScrub(x))
      .onEnd(({ x }) => onScrubEnd(x)),
    Gesture.Tap()
      .runOnJS(true)
      .maxDistance(SCROLL_THRESHOLD)
      .onStart(({ x, absoluteX, absoluteY }) => {
        if (acceptTap({ pageX: absoluteX, pageY: absoluteY })) onScrubEnd(x);
      }),
  );
  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View collapsable={false} style={StyleSheet.absoluteFill} />
    </GestureDetector>
  );
}
