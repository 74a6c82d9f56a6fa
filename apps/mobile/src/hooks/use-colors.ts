import { use } from "react";
import { StyleSheet } from "react-native";
import { ColorSchemeContext } from "@/contexts/color-scheme-context";
import { COLORS_BY_SCHEME, type Colors } from "@/lib/theme/colors";
import { memoizeByIdentity } from "@valinch/collection/memoize";

export function useColors(): Colors {
  return COLORS_BY_SCHEME[use(ColorSchemeContext)];
}

/** Returns a hook that gives the style sheet for the current colour scheme. Each sheet is built once. */
export function createThemedStyles<
  Styles extends StyleSheet.NamedStyles<Styles>,
>(buildStyles: (colors: Colors) => Styles): () => Styles {
  const getStyles = memoizeByIdentity((colors: Colors) =>
    StyleSheet.create(buildStyles(colors)),
  );
  return function useStyles() {
    return getStyles(useColors());
  };
}
