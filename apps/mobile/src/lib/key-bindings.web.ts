import type { KeyboardEvent } from "react";
import type { KeyBindings } from "./key-bindings";

/** Returns View props that call the handler whose name equals `KeyboardEvent.key`. */
export function bindKeys(bindings: KeyBindings): object {
  return {
    onKeyDown(event: KeyboardEvent) {
      const handler = bindings[event.key];
      if (!handler) return;
      event.preventDefault();
      handler();
    },
  };
}
