import type { NativeStackNavigationOptions } from "expo-router";

// Other presentations hide the previous screen with `display: none`, in which
// FlashList measures every row as zero and loses its scroll position.
export const CARD_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: "transparentModal",
};
export const MODAL_OPTIONS = CARD_OPTIONS;
export const BLURRED_SCREEN_STYLE: object | undefined = {
  visibility: "hidden",
};
