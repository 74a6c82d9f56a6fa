import { findEntry, findRecord } from "@valinch/collection/record-index";
import { useMemo } from "react";
import { useRuntime } from "@/contexts/runtime-context";

// These hooks do not subscribe, so a form keeps its text when its record changes elsewhere.

export function useInitialEntry(entryId: string | undefined) {
  const { collection } = useRuntime();
  return useMemo(
    () => findEntry(collection.getState().entries, entryId ?? ""),
    [collection, entryId],
  );
}

export function useInitialTasting(tastingId: string) {
  const { collection } = useRuntime();
  return useMemo(
    () => findRecord(collection.getState().tastings, tastingId),
    [collection, tastingId],
  );
}
