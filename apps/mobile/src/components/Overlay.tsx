import { use, useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";
import { useAnnouncement } from "@/hooks/use-announcement";
import { OverlayCountContext } from "./OverlayHost";

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The layer above a screen for a sheet or dialog. Android's Back and VoiceOver's escape gesture close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  const setOverlayCount = use(OverlayCountContext);
  useAnnouncement(label);
  useEffect(() => {
    Keyboard.dismiss();
    setOverlayCount?.((count) => count + 1);
    return () => setOverlayCount?.((count) => count - 1);
  }, [setOverlayCount]);
  useEffect(() => {
    const subscription = BackHandler.addEventListener(
      "hardwareBackPress",
      () => {
        onClose();
        return true;
      },
    );
    return () => subscription.remove();
  }, [onClose]);

  return (
    <Portal>
      <View
        role="dialog"
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
