import { FREE_LIMITS } from "@valinch/collection/limits";
import { toLocalDate } from "@valinch/collection/local-date";
import { formatCount, formatInteger } from "@valinch/text/format-count";
import { useRuntime } from "@/contexts/runtime-context";
import { useCollection } from "@/hooks/use-collection";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { useIsPro, useUsedCount } from "@/hooks/use-limits";
import { openPaywall } from "@/hooks/use-paywall";
import { showError, showSuccess } from "@/lib/feedback";
import { formatDate } from "@/lib/format-date";
import { RotateCcwIcon, SparklesIcon } from "@/lib/icons";
import { acquireEntitlement } from "@/stores/purchases";
import { AppText } from "../AppText";
import { MenuRow } from "../MenuRow";
import { PanelList } from "../Panel";
import {
  PRO_ACTIVE_MESSAGE,
  PURCHASE_FAILURE_MESSAGES,
  PURCHASES_UNAVAILABLE_MESSAGE,
} from "../paywall/purchase-messages";

function joinLines(lines: readonly (string | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

export function PlanSection() {
  const { collection, services } = useRuntime();
  const { runningTask, runTask } = useExclusiveTask<"restore">();
  const isPro = useIsPro();
  const proExpiresAt = useCollection((state) => state.settings.proExpiresAt);
  const entryCount = useUsedCount("entries");
  const tastingCount = useUsedCount("tastings");
  const askCount = useUsedCount("asks");
  const expiryDate =
    proExpiresAt && formatDate(toLocalDate(new Date(proExpiresAt)));

  async function restorePurchases(): Promise<void> {
    const { billing } = services;
    if (!billing) return showError(PURCHASES_UNAVAILABLE_MESSAGE);
    const outcome = await acquireEntitlement(collection, () =>
      billing.restore(),
    );
    const failureMessage = PURCHASE_FAILURE_MESSAGES[outcome];
    if (failureMessage) showError(failureMessage);
    if (outcome === "granted") showSuccess(PRO_ACTIVE_MESSAGE);
  }

  return (
    <PanelList>
      {isPro ? (
        <MenuRow
          icon={SparklesIcon}
          title="Valinch Pro"
          value="Active"
          description={joinLines([
            `${formatCount(entryCount, "bottle")} · ${formatCount(tastingCount, "tasting")}`,
            expiryDate &&
              `Paid until ${expiryDate}. Manage or cancel it in your store account.`,
          ])}
        />
      ) : (
        <MenuRow
          icon={SparklesIcon}
          title="Free plan"
          description={joinLines([
            `${formatInteger(entryCount)} / ${FREE_LIMITS.entries} bottles`,
            `${formatInteger(tastingCount)} / ${FREE_LIMITS.tastings} tastings`,
            `${askCount} / ${FREE_LIMITS.asks} questions this month`,
            expiryDate && `Pro ended on ${expiryDate}`,
          ])}
          trailing={
            <AppText variant="bodyStrong" tone="accent" isCompact>
              Get Pro
            </AppText>
          }
          onPress={openPaywall}
        />
      )}
      <MenuRow
        icon={RotateCcwIcon}
        title="Restore purchases"
        isBusy={runningTask !== null}
        onPress={() => runTask("restore", restorePurchases)}
      />
    </PanelList>
  );
}
