import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { goBack } from "@/lib/navigation";
import { addBrowserBackGuard, addUnloadGuard } from "@/lib/browser-exit-guard";

export type ExitGuard = ReturnType<typeof useExitGuard>;

/** Intercepts leaving the screen while `hasUnsavedChanges`, so that the user can be asked first. */
export function useExitGuard(
  hasUnsavedChanges: boolean,
  onDiscard: () => void,
) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const isExitAllowedRef = useRef(false);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isExitAllowedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  useEffect(
    () => (hasUnsavedChanges ? addBrowserBackGuard(goBack) : undefined),
    [hasUnsavedChanges],
  );
  useEffect(
    () => (hasUnsavedChanges ? addUnloadGuard() : undefined),
    [hasUnsavedChanges],
  );

  return {
    isPrompting: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit: () => {
      setBlockedAction(null);
      onDiscard();
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Leaves without asking. */
    exitScreen: (navigate: () => void = goBack) => {
      isExitAllowedRef.current = true;
      navigate();
    },
  };
}
