// On a phone the navigator and BackHandler see every exit. Each function returns the one that removes its guard.

export function addUnloadGuard(): () => void {
  return () => undefined;
}

export function addBrowserBackGuard(_onBack: () => void): () => void {
  return () => undefined;
}
