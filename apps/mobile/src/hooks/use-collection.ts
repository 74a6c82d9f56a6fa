import type { CollectionState } from "@valinch/collection/collection-state";
import { useIsFocused } from "expo-router";
import { useState } from "react";
import { useStore } from "zustand";
import { useRuntime } from "@/contexts/runtime-context";

export function useCollection<Selected>(
  select: (state: CollectionState) => Selected,
): Selected {
  return useStore(useRuntime().collection, select);
}

/** Returns the state as of the screen's last focus, so a save does not recompute hidden screens. */
export function useFocusedCollection(): CollectionState {
  const state = useStore(useRuntime().collection);
  const isFocused = useIsFocused();
  const [focusedState, setFocusedState] = useState(state);
  if (isFocused && focusedState !== state) setFocusedState(state);
  return isFocused ? state : focusedState;
}
