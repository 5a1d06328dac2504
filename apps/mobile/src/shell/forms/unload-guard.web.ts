/** Has the browser ask before the tab closes or reloads, until the returned function is called. */
export function confirmBeforeUnload(): () => void {
  const listener = (event: BeforeUnloadEvent) => event.preventDefault();
  window.addEventListener('beforeunload', listener);
  return () => window.removeEventListener('beforeunload', listener);
}
