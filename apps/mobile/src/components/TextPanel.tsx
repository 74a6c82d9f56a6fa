import { StyleSheet, View } from "react-native";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { Panel } from "./Panel";

/** A card of labelled paragraphs. Empty ones are omitted, and so is the card when all are empty. */
export function TextPanel({ texts }: { texts: Record<string, string | null> }) {
  const paragraphs = Object.entries(texts).filter(([, text]) => text);
  if (paragraphs.length === 0) return null;
  return (
    <Panel style={styles.panel}>
      {paragraphs.map(([label, text]) => (
        <View key={label} style={styles.paragraph}>
          <AppText variant="overline" tone="muted">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.lg },
  paragraph: { gap: 2 },
});
