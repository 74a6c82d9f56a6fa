import { useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";
import { hideActionToast } from "@/lib/feedback";
import { BLURRED_SCREEN_STYLE } from "@/lib/screen-presentation";
import { OverlayHost } from "./OverlayHost";
import { ScreenFrame } from "./ScreenFrame";

interface ScreenProps {
  hasGradient?: boolean;
  children?: ReactNode;
}

/** The root view of a route. */
export function Screen(props: ScreenProps) {
  const isFocused = useIsFocused();
  const [wasFocusedOnMount] = useState(isFocused);
  useEffect(() => {
    if (wasFocusedOnMount) hideActionToast();
  }, [wasFocusedOnMount]);

  return (
    <ScreenFrame
      style={isFocused ? undefined : BLURRED_SCREEN_STYLE}
      {...props}
    />
  );
}

/** A native modal covers the root's sheets and dialogs, so it hosts its own. */
export function ModalScreen(props: ScreenProps) {
  return (
    <OverlayHost>
      <Screen {...props} />
    </OverlayHost>
  );
}
