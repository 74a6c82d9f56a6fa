import { useEffect, type ReactNode } from "react";
import { BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { Portal } from "react-native-paper";

export interface OverlayProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** The layer above a screen for a sheet or dialog. Android's Back and VoiceOver's escape gesture close it. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => Keyboard.dismiss(), []);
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
        aria-modal
        aria-label={label}
        aria-live="polite"
        onAccessibilityEscape={onClose}
        style={StyleSheet.absoluteFill}
      >
        {children}
      </View>
    </Portal>
  );
}
