import { runWhenIdle } from "@/lib/idle-tasks";
import { createLazyModule } from "@/lib/lazy-module";

const PRELOAD_DELAY_MS = 400;

export const gesturesModule = createLazyModule(
  () => import("./gestures/gesture-components"),
);
export const ratingPlotModule = createLazyModule(
  () => import("./chart/RatingPlot"),
);
export const calendarModule = createLazyModule(
  () => import("./form/CalendarDialog"),
);

function* loadModules() {
  for (const { load } of [gesturesModule, ratingPlotModule, calendarModule]) {
    // A module that fails to preload is loaded again when a component needs it.
    yield load().catch(() => undefined);
  }
}

/** The first screen needs none of these libraries, so they load after it. Returns the cancel function. */
export function preloadModules(): () => void {
  return runWhenIdle(loadModules(), PRELOAD_DELAY_MS);
}
