import { DarkTheme, DefaultTheme, type Theme } from "expo-router";
import { configureFonts, type MD3Theme } from "react-native-paper";
import { COLORS_BY_SCHEME, type ColorScheme } from "./colors";
import { FONTS } from "./tokens";

/** Overrides every Material 3 role; any role left out shows Paper's default purple. */
export function createPaperTheme(scheme: ColorScheme): Partial<MD3Theme> {
  const colors = COLORS_BY_SCHEME[scheme];
  const { surface } = colors;
  return {
    version: 3,
    dark: scheme === "dark",
    fonts: configureFonts({
      config: { fontFamily: FONTS.medium, fontWeight: "normal" },
    }),
    colors: {
      ...colors,
      secondary: colors.primary,
      onSecondary: colors.onPrimary,
      secondaryContainer: colors.primaryContainer,
      onSecondaryContainer: colors.onPrimaryContainer,
      tertiary: colors.primary,
      onTertiary: colors.onPrimary,
      tertiaryContainer: colors.primaryContainer,
      onTertiaryContainer: colors.onPrimaryContainer,
      onBackground: colors.onSurface,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.outline,
      shadow: "#000000",
      scrim: "#000000",
      elevation: {
        level0: "transparent",
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

export function createNavigationTheme(scheme: ColorScheme): Theme {
  const { primary, background, surface, onSurface, outlineVariant, error } =
    COLORS_BY_SCHEME[scheme];
  return {
    ...(scheme === "dark" ? DarkTheme : DefaultTheme),
    colors: {
      primary,
      background,
      card: surface,
      text: onSurface,
      border: outlineVariant,
      notification: error,
    },
  };
}
