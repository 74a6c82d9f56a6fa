import { useEffect, useState } from "react";
import type { Billing, Plans } from "@/lib/billing";

type PlansState =
  { status: "loading" | "failed" } | { status: "ready"; plans: Plans };

export function usePlans(billing: Billing) {
  const [state, setState] = useState<PlansState>({ status: "loading" });
  const isLoading = state.status === "loading";

  useEffect(() => {
    if (!isLoading) return;
    billing.getPlans().then(
      (plans) => setState({ status: "ready", plans }),
      () => setState({ status: "failed" }),
    );
  }, [billing, isLoading]);

  return { state, reloadPlans: () => setState({ status: "loading" }) };
}
