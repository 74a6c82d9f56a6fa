/** On a phone the navigator sees every exit. Returns the function that removes the guard. */
export function addBrowserExitGuard(_onBackRequested: () => void): () => void {
  return () => undefined;
}
