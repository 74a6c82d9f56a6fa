import { useEffect, useState } from "react";
import { Animated } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const DURATION_MS = 450;

/** Returns a number that eases to `target`, or jumps to it when the system asks for reduced motion. */
export function useAnimatedNumber(target: number): number {
  const isMotionReduced = useReducedMotion();
  const [animatedValue] = useState(() => new Animated.Value(target));
  const [current, setCurrent] = useState(target);

  useEffect(() => {
    const listenerId = animatedValue.addListener(({ value }) =>
      setCurrent(value),
    );
    const animation = Animated.timing(animatedValue, {
      toValue: target,
      duration: DURATION_MS,
      useNativeDriver: false,
    });
    animation.start();
    return () => {
      animation.stop();
      animatedValue.removeListener(listenerId);
    };
  }, [animatedValue, target]);

  return isMotionReduced ? target : current;
}
