import {
  getUsedCount,
  isProActive,
  type LimitKind,
} from "@valinch/collection/limits";
import { useClock } from "./use-clock";
import { useCollection } from "./use-collection";

export function useIsPro(): boolean {
  const settings = useCollection((state) => state.settings);
  return useClock((now) => isProActive(settings, now));
}

export function useUsedCount(limit: LimitKind): number {
  const state = useCollection((current) => current);
  return useClock((now) => getUsedCount(state, limit, now));
}
