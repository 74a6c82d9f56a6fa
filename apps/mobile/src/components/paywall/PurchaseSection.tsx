import type { Entitlement } from "@valinch/collection/settings-operations";
import { useState } from "react";
import { useRuntime } from "@/contexts/runtime-context";
import { useExclusiveTask } from "@/hooks/use-exclusive-task";
import { usePlans } from "@/hooks/use-plans";
import type { Billing, PlanPeriod } from "@/lib/billing";
import { acquireEntitlement } from "@/stores/purchases";
import { ActionButton } from "../ActionButton";
import { AppText } from "../AppText";
import { Notice } from "../Notice";
import { ProgressView } from "../ProgressView";
import { TextAction } from "../TextAction";
import { PERIOD_LABELS, PlanPicker } from "./PlanPicker";
import { PURCHASE_FAILURE_MESSAGES } from "./purchase-messages";

export function PurchaseSection({ billing }: { billing: Billing }) {
  const { collection } = useRuntime();
  const { state, reloadPlans } = usePlans(billing);
  const { runningTask, runTask } = useExclusiveTask<"buy" | "restore">();
  const [period, setPeriod] = useState<PlanPeriod>("yearly");
  const [failureMessage, setFailureMessage] = useState<string>();

  function runStoreRequest(
    name: "buy" | "restore",
    request: () => Promise<Entitlement | null>,
  ): Promise<void> {
    return runTask(name, async () => {
      setFailureMessage(undefined);
      setFailureMessage(
        PURCHASE_FAILURE_MESSAGES[
          await acquireEntitlement(collection, request)
        ],
      );
    });
  }

  const plan = state.status === "ready" ? state.plans[period] : null;
  return (
    <>
      {state.status === "loading" && <ProgressView label="Loading prices…" />}
      {state.status === "failed" && (
        <Notice
          isError
          text="The prices could not be loaded."
          action={<TextAction label="Retry" onPress={reloadPlans} />}
        />
      )}
      {state.status === "ready" && (
        <PlanPicker
          plans={state.plans}
          selectedPeriod={period}
          onSelect={setPeriod}
        />
      )}
      {failureMessage !== undefined && <Notice isError text={failureMessage} />}
      {plan && (
        <ActionButton
          label="Buy"
          isBusy={runningTask === "buy"}
          onPress={() =>
            runStoreRequest("buy", () => billing.purchase(plan.productId))
          }
        />
      )}
      <ActionButton
        variant="text"
        label="Restore"
        isBusy={runningTask === "restore"}
        onPress={() => runStoreRequest("restore", () => billing.restore())}
      />
      {plan && (
        <AppText variant="secondary" tone="muted" isCentered>
          {`Renews automatically at ${plan.priceString} ${PERIOD_LABELS[period].interval} until you cancel in your store account's subscriptions, at least a day before it renews. Your records stay yours if Pro ends.`}
        </AppText>
      )}
    </>
  );
}
