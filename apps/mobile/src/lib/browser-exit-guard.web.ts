const backGuards = new Set<{ historyIndex: number; onBack: () => void }>();

// Undefined in browsers without the Navigation API.
const navigation: Navigation | undefined = window.navigation;

// The browser's Back button bypasses the navigator's own exit check.
navigation?.addEventListener("navigate", (event) => {
  const guard = [...backGuards].at(-1);
  if (
    !guard ||
    event.navigationType !== "traverse" ||
    event.destination.index >= guard.historyIndex
  )
    return;
  event.preventDefault();
  guard.onBack();
});

export function addUnloadGuard(): () => void {
  const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}

/** Calls the latest guard's `onBack` instead of going back. */
export function addBrowserBackGuard(onBack: () => void): () => void {
  const guard = { historyIndex: navigation?.currentEntry?.index ?? 0, onBack };
  backGuards.add(guard);
  return () => void backGuards.delete(guard);
}
