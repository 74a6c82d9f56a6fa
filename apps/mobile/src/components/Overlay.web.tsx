import { useEffect } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { addBrowserBackGuard } from "@/lib/browser-exit-guard";
import type { OverlayProps } from "./Overlay";

/** In a browser, Modal traps the focus, restores it afterwards and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => addBrowserBackGuard(onClose), [onClose]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {/* Takes the first focus. Focusing a control of a sheet that is still off screen would scroll it out of place. */}
      <View tabIndex={-1} style={styles.focusTarget}>
        {children}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  focusTarget: { flex: 1, outlineWidth: 0, outlineStyle: "solid" },
});
