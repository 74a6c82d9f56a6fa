import { useEffect, useRef, useState } from "react";
import { AccessibilityInfo, Animated } from "react-native";

const DURATION_MS = 450;

/** Returns a number that eases to `target`, or jumps to it when the system asks for reduced motion. */
export function useAnimatedNumber(target: number): number {
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [current, setCurrent] = useState(target);
  const previousTargetRef = useRef(target);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) =>
      setCurrent(value),
    );
    return () => animatedValue.removeListener(listenerId);
  }, [animatedValue]);

  useEffect(() => {
    if (previousTargetRef.current === target) return;
    previousTargetRef.current = target;
    void AccessibilityInfo.isReduceMotionEnabled().then((isMotionReduced) => {
      Animated.timing(animatedValue, {
        toValue: target,
        duration: isMotionReduced ? 0 : DURATION_MS,
        useNativeDriver: false,
      }).start();
    });
  }, [animatedValue, target]);

  return current;
}
