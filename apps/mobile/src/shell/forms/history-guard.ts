/** A phone has no browser history: `usePreventRemove` covers its back button and gesture. */
export function blockHistoryNavigation(_pathname: string, _onBlocked: () => void): () => void {
  return () => undefined;
}
