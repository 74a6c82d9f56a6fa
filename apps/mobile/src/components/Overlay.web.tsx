import { useEffect } from "react";
import { Modal } from "react-native";
import { addBrowserBackGuard } from "@/lib/browser-exit-guard";
import type { OverlayProps } from "./Overlay";

/** In a browser, Modal traps the focus, restores it afterwards and closes on Escape. */
export function Overlay({ label, onClose, children }: OverlayProps) {
  useEffect(() => addBrowserBackGuard(onClose), [onClose]);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      {children}
    </Modal>
  );
}
