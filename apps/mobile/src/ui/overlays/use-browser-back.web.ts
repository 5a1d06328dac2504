import { useEffect, useEffectEvent } from 'react';

/** Undefined in a browser without the Navigation API. */
const { navigation } = window as Partial<Window>;

/**
 * While `isEnabled` and `isTopmost`, calls `onBack` instead of going back or forward. A page can
 * cancel only one traversal per user input. Any other calls `onBack` whatever `isTopmost` is, since
 * a tab stays mounted when the browser leaves it, and its overlay would cover the next screen.
 */
export function useBrowserBack(isEnabled: boolean, isTopmost: boolean, onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);
  const cancelTraversal = useEffectEvent((event: NavigateEvent) => {
    const isUserTraversal = event.navigationType === 'traverse' && event.userInitiated;
    if (!isTopmost || !isUserTraversal || !event.cancelable || event.defaultPrevented) return;
    event.preventDefault();
    onBack();
  });
  useEffect(() => {
    if (!isEnabled) return;
    const controller = new AbortController();
    const options = { signal: controller.signal };
    navigation?.addEventListener('navigate', (event) => cancelTraversal(event), options);
    window.addEventListener('popstate', () => handleBack(), options);
    return () => controller.abort();
  }, [isEnabled]);
}
