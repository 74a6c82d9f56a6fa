import { isProActive, type LimitKind } from "@valinch/collection/limits";
import { router, useIsFocused } from "expo-router";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { useRuntime } from "@/contexts/runtime-context";
import { useCollection } from "@/hooks/use-collection";
import { useIsPro } from "@/hooks/use-limits";
import { showSuccess } from "@/lib/feedback";
import { BottleWineIcon, NotebookPenIcon, QuestionIcon } from "@/lib/icons";
import { goBack } from "@/lib/navigation";
import { SPACE } from "@/lib/theme/tokens";
import { settlePaywallRequest } from "@/stores/paywall-requests";
import { AppText } from "../AppText";
import { ShelfIllustration } from "../bottle/ShelfIllustration";
import { MenuRow } from "../MenuRow";
import { Notice } from "../Notice";
import { PanelList } from "../Panel";
import { ModalScreen } from "../Screen";
import { ScrollBody } from "../ScrollBody";
import { TextAction } from "../TextAction";
import { describePaywallReason } from "./paywall-reason";
import {
  PRO_ACTIVE_MESSAGE,
  PURCHASES_UNAVAILABLE_MESSAGE,
} from "./purchase-messages";
import { PurchaseSection } from "./PurchaseSection";

export function PaywallScreen({ limit }: { limit?: LimitKind }) {
  const { collection, services } = useRuntime();
  const isPro = useIsPro();
  const reason = useCollection((state) => describePaywallReason(state, limit));
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isPro && isFocused) goBack();
  }, [isPro, isFocused]);

  // Settled on unmount, so the blocked action resumes once its own screen is in front again.
  useEffect(
    () => () => {
      const isProOnClose = isProActive(
        collection.getState().settings,
        new Date(),
      );
      if (isProOnClose) showSuccess(PRO_ACTIVE_MESSAGE);
      settlePaywallRequest(isProOnClose);
    },
    [collection],
  );

  return (
    <ModalScreen hasGradient>
      <View style={styles.closeRow}>
        <TextAction label="Close" onPress={goBack} />
      </View>
      <ScrollBody>
        <ShelfIllustration maxHeight={108} />
        <View style={styles.heading}>
          <AppText role="heading" variant="title" isCentered>
            Valinch Pro
          </AppText>
          <AppText tone="muted" isCentered>
            {reason}
          </AppText>
        </View>
        <PanelList>
          <MenuRow icon={BottleWineIcon} title="Unlimited shelf entries" />
          <MenuRow icon={NotebookPenIcon} title="Unlimited tasting notes" />
          <MenuRow icon={QuestionIcon} title="Unlimited guide questions" />
        </PanelList>
        {services.billing ? (
          <PurchaseSection billing={services.billing} />
        ) : (
          <Notice text={PURCHASES_UNAVAILABLE_MESSAGE} />
        )}
        <View style={styles.links}>
          <TextAction label="Terms" onPress={() => router.navigate("/terms")} />
          <TextAction
            label="Privacy"
            onPress={() => router.navigate("/privacy")}
          />
        </View>
      </ScrollBody>
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  closeRow: {
    alignItems: "flex-end",
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.lg,
  },
  heading: { gap: SPACE.xs, paddingBottom: SPACE.xs },
  links: { flexDirection: "row", justifyContent: "center", gap: SPACE.xxl },
});
