/** Closing the tab and the browser's Back button both bypass the navigator's own exit check. */
export function addBrowserExitGuard(onBackRequested: () => void): () => void {
  const controller = new AbortController();
  const { signal } = controller;
  // Undefined in browsers without the Navigation API.
  const navigation: Navigation | undefined = window.navigation;
  const guardedIndex = navigation?.currentEntry?.index ?? 0;

  window.addEventListener("beforeunload", (event) => event.preventDefault(), {
    signal,
  });
  navigation?.addEventListener(
    "navigate",
    (event) => {
      if (
        event.navigationType !== "traverse" ||
        event.destination.index >= guardedIndex
      )
        return;
      event.preventDefault();
      onBackRequested();
    },
    { signal },
  );
  return () => controller.abort();
}
