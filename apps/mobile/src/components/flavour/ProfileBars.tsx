import {
  FLAVOUR_FAMILIES,
  FLAVOUR_FAMILY_LABELS,
  MAX_FLAVOUR_SCORE,
  type FlavourFamily,
  type FlavourProfile,
} from "@valinch/catalogue/flavour-families";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { GradientBar } from "../GradientBar";
import { MeasureRow } from "../MeasureRow";

export interface ProfileColumn {
  title: string;
  profile: FlavourProfile;
}

function describeScores(
  columns: readonly ProfileColumn[],
  family: FlavourFamily,
): string {
  const scores = columns.map(
    ({ title, profile }) =>
      `${title} ${Math.round(profile[family])} of ${MAX_FLAVOUR_SCORE}`,
  );
  return `${FLAVOUR_FAMILY_LABELS[family]}: ${scores.join(", ")}`;
}

/** One or two flavour profiles as bars, strongest family first. */
export function ProfileBars({
  columns,
  hasTitles,
}: {
  columns: readonly ProfileColumn[];
  hasTitles?: boolean;
}) {
  const sumScores = (family: FlavourFamily) =>
    columns.reduce((sum, { profile }) => sum + profile[family], 0);
  const families = FLAVOUR_FAMILIES.filter(
    (family) => sumScores(family) > 0,
  ).sort((left, right) => sumScores(right) - sumScores(left));
  return (
    <>
      {hasTitles && (
        <MeasureRow label="">
          {columns.map(({ title }, index) => (
            <AppText
              key={index}
              variant="overline"
              tone="muted"
              numberOfLines={2}
              isCompact
              style={styles.column}
            >
              {title}
            </AppText>
          ))}
        </MeasureRow>
      )}
      {families.map((family) => (
        <View
          key={family}
          accessible
          role="img"
          aria-label={describeScores(columns, family)}
        >
          <MeasureRow label={FLAVOUR_FAMILY_LABELS[family]}>
            {columns.map(({ profile }, index) => (
              <View key={index} style={styles.column}>
                <GradientBar fraction={profile[family] / MAX_FLAVOUR_SCORE} />
              </View>
            ))}
          </MeasureRow>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1, paddingVertical: SPACE.xs },
});
