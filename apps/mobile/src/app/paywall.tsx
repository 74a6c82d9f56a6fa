import type { LimitKind } from "@valinch/collection/limits";
import { useLocalSearchParams } from "expo-router";
import { PaywallScreen } from "@/components/paywall/PaywallScreen";

export default function PaywallRoute() {
  return (
    <PaywallScreen
      limit={useLocalSearchParams<{ limit?: LimitKind }>().limit}
    />
  );
}
