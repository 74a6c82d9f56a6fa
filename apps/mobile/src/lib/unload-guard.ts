/** Only a browser can ask before it closes. Returns the function that removes the guard. */
export function addUnloadGuard(): () => void {
  return () => undefined;
}
