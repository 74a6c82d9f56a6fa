let resolvePendingRequest: ((isPro: boolean) => void) | undefined;

/**
 * Resolves when the Paywall closes, with whether Pro is active. An earlier
 * request resolves with false, so a double tap resumes its action once.
 */
export function waitForPaywall(): Promise<boolean> {
  resolvePendingRequest?.(false);
  return new Promise((resolve) => {
    resolvePendingRequest = resolve;
  });
}

export function settlePaywallRequest(isPro: boolean): void {
  resolvePendingRequest?.(isPro);
  resolvePendingRequest = undefined;
}
