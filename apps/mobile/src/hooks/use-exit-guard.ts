import { useNavigation } from "expo-router";
import {
  usePreventRemove,
  type NavigationAction,
} from "expo-router/react-navigation";
import { useEffect, useRef, useState } from "react";
import { goBack } from "@/lib/navigation";
import { addUnloadGuard } from "@/lib/unload-guard";

export type ExitGuard = ReturnType<typeof useExitGuard>;

/** Intercepts leaving the screen while `hasUnsavedChanges`, so that the user can be asked first. */
export function useExitGuard(hasUnsavedChanges: boolean) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const onClosedRef = useRef<(() => void) | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (onClosedRef.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });
  useEffect(
    () => (hasUnsavedChanges ? addUnloadGuard() : undefined),
    [hasUnsavedChanges],
  );
  useEffect(() => () => onClosedRef.current?.(), []);

  return {
    isPrompting: blockedAction !== null,
    cancelExit: () => setBlockedAction(null),
    confirmExit: () => {
      setBlockedAction(null);
      if (blockedAction) navigation.dispatch(blockedAction);
    },
    /** Leaves without asking. `onClosed` runs after the unmount, so its toast outlives this modal's toast host. */
    exitScreen: (onClosed: () => void, navigate: () => void = goBack) => {
      onClosedRef.current = onClosed;
      navigate();
    },
  };
}
