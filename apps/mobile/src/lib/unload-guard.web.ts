export function addUnloadGuard(): () => void {
  const preventUnload = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener("beforeunload", preventUnload);
  return () => window.removeEventListener("beforeunload", preventUnload);
}
