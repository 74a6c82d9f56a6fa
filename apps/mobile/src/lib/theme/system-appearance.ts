import type { AppearancePreference } from "@valinch/collection/settings";
import { Appearance } from "react-native";

/** Makes system surfaces, such as the keyboard and the share sheet, follow the app's preference. */
export function applySystemAppearance(appearance: AppearancePreference): void {
  Appearance.setColorScheme(
    appearance === "system" ? "unspecified" : appearance,
  );
}
