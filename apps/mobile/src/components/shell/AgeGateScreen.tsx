import { confirmAge } from "@valinch/collection/settings-operations";
import { useState } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";
import { useOperation } from "@/hooks/use-operation";
import { SPACE } from "@/lib/theme/tokens";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { MessageView } from "../MessageView";
import { Panel } from "../Panel";
import { Screen } from "../Screen";
import { ScrollBody } from "../ScrollBody";

export function AgeGateScreen() {
  const runOperation = useOperation();
  const [hasExited, setHasExited] = useState(false);

  function exitApp(): void {
    // Only Android lets an app close itself.
    if (Platform.OS === "android") BackHandler.exitApp();
    else setHasExited(true);
  }

  return (
    <Screen hasGradient>
      <ScrollBody isCentered>
        {hasExited ? (
          <MessageView
            title="Valinch is for adults only"
            message="Nothing has been stored. You can close the app now."
          >
            <ActionButton
              variant="text"
              label="Go back"
              onPress={() => setHasExited(false)}
            />
          </MessageView>
        ) : (
          <View style={styles.content}>
            <ShelfIllustration maxHeight={164} />
            <View>
              <AppText role="heading" variant="display" isCentered>
                Valinch
              </AppText>
              <AppText tone="muted" isCentered>
                Your private whisky shelf and tasting diary.
              </AppText>
            </View>
            <Panel title="For adults only" style={styles.statement}>
              <AppText variant="secondary" tone="muted">
                This app is for adults of legal drinking age where they live.
                Please drink responsibly, and never before driving.
              </AppText>
            </Panel>
            <View style={styles.buttons}>
              <ActionButton
                label="I am of legal drinking age"
                onPress={() => runOperation(confirmAge())}
              />
              <ActionButton variant="text" label="Exit" onPress={exitApp} />
              <AppText variant="secondary" tone="muted" isCentered>
                No account. No analytics.
              </AppText>
            </View>
          </View>
        )}
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { width: "100%", maxWidth: 420, alignSelf: "center", gap: SPACE.lg },
  statement: { marginVertical: SPACE.sm },
  buttons: { gap: SPACE.sm },
});
