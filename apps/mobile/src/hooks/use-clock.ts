import { toLocalDate, type LocalDate } from "@valinch/collection/local-date";
import { useSyncExternalStore } from "react";
import { subscribeToForeground } from "@/lib/app-state";

const TICK_INTERVAL_MS = 10_000;

function subscribeToClock(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  const unsubscribe = subscribeToForeground(listener);
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

/** Re-renders when the value that `select` derives from the current time changes. */
export function useClock<Value extends string | number | boolean>(
  select: (now: Date) => Value,
): Value {
  return useSyncExternalStore(subscribeToClock, () => select(new Date()));
}

export function useToday(): LocalDate {
  return useClock(toLocalDate);
}
