import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useIllustrationHeight } from "@/hooks/use-illustration-height";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "./AppText";
import { BottleGraphic } from "./bottle/BottleGraphic";

interface MessageViewProps {
  title?: string;
  message: string;
  /** Defaults to an outlined bottle. */
  illustration?: ReactNode;
  /** The buttons that lead on. */
  children?: ReactNode;
}

/** The layout of every empty, no-match, error and not-found state. */
export function MessageView({
  title,
  message,
  illustration,
  children,
}: MessageViewProps) {
  const bottleHeight = useIllustrationHeight(104);
  return (
    <View style={styles.container}>
      {illustration ?? (
        <BottleGraphic status="wishlist" height={bottleHeight} />
      )}
      <View style={styles.block}>
        {title !== undefined && (
          <AppText role="heading" aria-level={2} variant="heading" isCentered>
            {title}
          </AppText>
        )}
        <AppText tone="muted" isCentered>
          {message}
        </AppText>
      </View>
      <View style={styles.block}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    width: "100%",
    maxWidth: 360,
    alignSelf: "center",
    alignItems: "center",
    gap: SPACE.lg,
    paddingHorizontal: SPACE.md,
    paddingTop: SPACE.xxl,
  },
  block: { alignSelf: "stretch", gap: SPACE.sm },
});
