import { useWindowDimensions } from "react-native";

const SHORT_SCREEN_HEIGHT = 660;
const SHORT_SCREEN_SCALE = 0.4;

/** On a short screen, an illustration of `maxHeight` would push the buttons out of view. */
export function useIllustrationHeight(maxHeight: number): number {
  return (
    maxHeight *
    (useWindowDimensions().height < SHORT_SCREEN_HEIGHT
      ? SHORT_SCREEN_SCALE
      : 1)
  );
}
