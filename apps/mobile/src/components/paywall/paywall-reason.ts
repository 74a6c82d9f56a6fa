import type { CollectionRecords } from "@valinch/collection/collection-state";
import { FREE_LIMITS, type LimitKind } from "@valinch/collection/limits";
import { formatInteger } from "@valinch/text/format-count";

const RECORD_NOUNS = {
  entries: { container: "shelf", records: "bottles" },
  tastings: { container: "diary", records: "tastings" },
};

export function describePaywallReason(
  state: CollectionRecords,
  limit?: LimitKind,
): string {
  if (limit === "asks")
    return `You have asked this month's ${FREE_LIMITS.asks} free questions.`;
  if (limit !== "entries" && limit !== "tastings")
    return "Room for every bottle, note and question.";

  const { container, records } = RECORD_NOUNS[limit];
  const usedCount = state[limit].length;
  if (usedCount < FREE_LIMITS[limit])
    return `Your free ${container} holds ${FREE_LIMITS[limit]} ${records}, and this would go past that.`;
  return usedCount > FREE_LIMITS[limit]
    ? `Your ${formatInteger(usedCount)} ${records} are safe. The free ${container} holds ${FREE_LIMITS[limit]}, so adding more needs Pro.`
    : `Your free ${container} holds ${FREE_LIMITS[limit]} ${records}, and it is full.`;
}
