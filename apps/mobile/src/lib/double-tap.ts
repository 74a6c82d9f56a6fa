export const DOUBLE_TAP_INTERVAL_MS = 400;
const DOUBLE_TAP_DISTANCE = 24;

interface Tap {
  pageX: number;
  pageY: number;
  /** The click count, which only a browser reports. */
  detail?: number;
}

let previousTap: (Tap & { time: number }) | null = null;

/**
 * Records `tap`, and returns false when it is the second half of a double tap.
 * That half would otherwise press whatever the first one brought under the finger.
 */
export function acceptTap({ pageX, pageY, detail }: Tap): boolean {
  const time = performance.now();
  const followsPreviousTap =
    previousTap !== null &&
    time - previousTap.time < DOUBLE_TAP_INTERVAL_MS &&
    Math.hypot(pageX - previousTap.pageX, pageY - previousTap.pageY) <
      DOUBLE_TAP_DISTANCE;
  const isSecondTap = detail === undefined ? followsPreviousTap : detail === 2;
  previousTap = isSecondTap ? null : { pageX, pageY, time };
  return !isSecondTap;
}
