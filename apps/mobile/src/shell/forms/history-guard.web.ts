// The router answers the browser's Back button by resetting its state, which `usePreventRemove`
// cannot undo. This listener is added at import, so that it runs before the router's.
let activeBlock: { pathname: string; onBlocked: () => void; isRestoring: boolean } | null = null;

window.addEventListener('popstate', (event) => {
  if (!activeBlock) return;
  const hasLeft = location.pathname !== activeBlock.pathname;
  if (hasLeft || activeBlock.isRestoring) event.stopImmediatePropagation();
  activeBlock.isRestoring = hasLeft;
  if (hasLeft) {
    history.forward();
    activeBlock.onBlocked();
  }
});

/** Keeps the browser at `pathname` until the returned function is called. */
export function blockHistoryNavigation(pathname: string, onBlocked: () => void): () => void {
  const block = { pathname, onBlocked, isRestoring: false };
  activeBlock = block;
  return () => {
    if (activeBlock === block) activeBlock = null;
  };
}
