import type { GuideAsk } from "@valinch/collection/guide-ask";
import { toLocalDate } from "@valinch/collection/local-date";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useAnnouncement } from "@/hooks/use-announcement";
import { useToday } from "@/hooks/use-clock";
import { useColors } from "@/hooks/use-colors";
import { formatDate } from "@/lib/format-date";
import { joinFacts } from "@/lib/format-entry";
import { TrashIcon } from "@/lib/icons";
import { SPACE } from "@/lib/theme/tokens";
import { AppText } from "../AppText";
import { IconAction } from "../IconAction";
import { Panel } from "../Panel";
import { TextAction } from "../TextAction";

interface AskCardProps {
  ask: GuideAsk;
  onRetry: () => void;
  onDelete: () => void;
}

const FAILURE_TEXTS = new Map<string | null, string>([
  ["timeout", "The guide took too long."],
  ["network", "The guide could not be reached."],
  ["quota", "Your free questions for the month were used up."],
  ["interrupted", "The app closed before the answer arrived."],
]);

export function AskCard({ ask, onRetry, onDelete }: AskCardProps) {
  const colors = useColors();
  const today = useToday();
  const askedOn = toLocalDate(new Date(ask.askedAt));
  const failureText = `${FAILURE_TEXTS.get(ask.errorCode) ?? "The guide could not answer just now."} Not counted.`;
  const [askOnMount] = useState(ask);
  useAnnouncement(
    ask === askOnMount || ask.state === "pending"
      ? undefined
      : (ask.answer ?? failureText),
  );

  return (
    <Panel>
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="overline" tone="muted">
            {joinFacts([
              ask.whiskyName,
              askedOn === today ? "Today" : formatDate(askedOn),
            ])}
          </AppText>
          <AppText variant="bodyStrong">{ask.question}</AppText>
        </View>
        {ask.state !== "pending" && (
          <View style={styles.deleteButton}>
            <IconAction
              variant="subtle"
              icon={TrashIcon}
              label="Delete from history"
              onPress={onDelete}
            />
          </View>
        )}
      </View>
      <View role="status" style={styles.row}>
        {ask.state === "pending" && (
          <>
            <ActivityIndicator aria-hidden color={colors.primary} />
            <AppText tone="muted" style={styles.text}>
              Asking the guide…
            </AppText>
          </>
        )}
        {ask.state === "answered" && (
          <AppText selectable testID="guide-answer" style={styles.text}>
            {ask.answer}
          </AppText>
        )}
        {ask.state === "failed" && (
          <>
            <AppText variant="secondary" tone="error" style={styles.text}>
              {failureText}
            </AppText>
            <TextAction label="Retry" onPress={onRetry} />
          </>
        )}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1, gap: 2 },
  deleteButton: { alignSelf: "flex-start", margin: -SPACE.md },
});
