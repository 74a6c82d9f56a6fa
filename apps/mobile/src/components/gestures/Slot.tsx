import { createContext, use, type ReactNode } from "react";

/**
 * Passes content into a component that is slow to render. That component
 * receives a constant `<Slot />` child, so new content does not re-render it.
 */
export const SlotContext = createContext<ReactNode>(null);

export function Slot() {
  return use(SlotContext);
}
