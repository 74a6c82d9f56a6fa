const SLICE_DURATION_MS = 8;

/** Advances `steps` in short slices while the JavaScript thread is idle. Returns the function that cancels it. */
export function runWhenIdle(
  steps: Iterator<unknown>,
  delayMs: number,
): () => void {
  let isCancelled = false;

  function scheduleSlice(): void {
    // Safari has no requestIdleCallback.
    (globalThis.requestIdleCallback ?? setTimeout)(runSlice);
  }

  function runSlice(): void {
    const deadline = performance.now() + SLICE_DURATION_MS;
    while (!isCancelled && !steps.next().done) {
      if (performance.now() >= deadline) return scheduleSlice();
    }
  }

  const timer = setTimeout(scheduleSlice, delayMs);
  return () => {
    isCancelled = true;
    clearTimeout(timer);
  };
}
