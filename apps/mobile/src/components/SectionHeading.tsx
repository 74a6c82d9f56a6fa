import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";

interface SectionHeadingProps {
  title: string;
  description?: string;
  /** Adds the spacing that a scroll view's gap provides elsewhere. */
  isInList?: boolean;
}

export function SectionHeading({
  title,
  description,
  isInList,
}: SectionHeadingProps) {
  return (
    <View style={[styles.heading, isInList && styles.inList]}>
      <AppText role="heading" aria-level={2} variant="subheading">
        {title}
      </AppText>
      {description !== undefined && (
        <AppText variant="secondary" tone="muted">
          {description}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACE.xs, paddingTop: SPACE.sm },
  inList: { paddingTop: SPACE.lg, paddingBottom: SPACE.md },
});
