/** A phone gives an app no chance to ask before it is closed. */
export function confirmBeforeUnload(): () => void {
  return () => undefined;
}
