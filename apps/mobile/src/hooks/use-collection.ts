import type { CollectionState } from "@valinch/collection/collection-state";
import { useIsFocused } from "expo-router";
import { useDeferredValue, useState } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/runtime-context";

export function useCollection<Selected>(
  select: (state: CollectionState) => Selected,
): Selected {
  return useStore(useRuntime().collection, select);
}

/** Returns the state as of the screen's last focus, so a save does not recompute hidden screens. */
export function useFocusedCollection(): CollectionState {
  const { collection } = useRuntime();
  const isFocused = useIsFocused();
  const [focusedState, setFocusedState] = useState(collection.getState);
  const state = useStore(collection, (current) =>
    isFocused ? current : focusedState,
  );
  if (state !== focusedState) setFocusedState(state);
  return state;
}

/** For below-the-fold content, which may update in the background after the rest of the screen. */
export function useDeferredCollection(): CollectionState {
  return useDeferredValue(useFocusedCollection());
}
