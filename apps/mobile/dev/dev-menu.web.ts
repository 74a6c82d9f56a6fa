import type { DevActions } from "./dev-menu";

/** Exposes the actions to the browser console and to browser tests as `valinchDev`. */
export function registerDevActions(actions: DevActions): void {
  Object.assign(window, { valinchDev: actions });
}
