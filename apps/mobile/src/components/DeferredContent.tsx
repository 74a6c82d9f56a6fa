import { useDeferredValue, type ReactNode } from "react";

/** Renders content that is not yet in view in the background, after the screen's first paint. */
export function DeferredContent({ children }: { children: ReactNode }) {
  return useDeferredValue(true, false) ? children : null;
}
