import { useIsFocused } from "expo-router";
import type { ReactNode } from "react";
import { Portal } from "react-native-paper";
import { BLURRED_SCREEN_STYLE } from "@/lib/screen-presentation";
import { ScreenFrame } from "./ScreenFrame";
import { ToastHost } from "./shell/ToastHost";

interface ScreenProps {
  hasGradient?: boolean;
  children?: ReactNode;
}

/** The root view of a route. */
export function Screen(props: ScreenProps) {
  const isFocused = useIsFocused();
  return (
    <ScreenFrame
      style={isFocused ? undefined : BLURRED_SCREEN_STYLE}
      {...props}
    />
  );
}

/** A native modal covers the root's sheets, dialogs and toasts, so it hosts its own. */
export function ModalScreen(props: ScreenProps) {
  return (
    <>
      <Portal.Host>
        <Screen {...props} />
      </Portal.Host>
      <ToastHost />
    </>
  );
}
