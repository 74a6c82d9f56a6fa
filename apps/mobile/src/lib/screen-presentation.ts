import type { NativeStackNavigationOptions } from "expo-router";

export const CARD_OPTIONS: NativeStackNavigationOptions = {
  headerShown: false,
};
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
};
export const BLURRED_SCREEN_STYLE: object | undefined = undefined;
