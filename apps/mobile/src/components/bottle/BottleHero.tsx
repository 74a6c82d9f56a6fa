import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";

interface BottleHeroProps {
  graphic: ReactNode;
  region: string | null;
  name: string;
  facts: string;
  children?: ReactNode;
}

export const HERO_BOTTLE_HEIGHT = 148;

const LARGE_TITLE_MAX_LENGTH = 14;

export function BottleHero({
  graphic,
  region,
  name,
  facts,
  children,
}: BottleHeroProps) {
  return (
    <View style={styles.hero}>
      {graphic}
      <View style={styles.text}>
        {region !== null && (
          <AppText variant="overline" tone="muted">
            {region}
          </AppText>
        )}
        <AppText
          role="heading"
          selectable
          variant={name.length > LARGE_TITLE_MAX_LENGTH ? "figure" : "title"}
          isCompact
        >
          {name}
        </AppText>
        {facts !== "" && (
          <AppText variant="secondary" tone="muted">
            {facts}
          </AppText>
        )}
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xl,
    paddingLeft: SPACE.md,
    paddingBottom: SPACE.xs,
  },
  text: { flex: 1, gap: SPACE.xs },
});
