import type { AppearancePreference } from "@valinch/collection/settings";

export function applySystemAppearance(appearance: AppearancePreference): void {
  document.documentElement.style.colorScheme =
    appearance === "system" ? "light dark" : appearance;
}
