import { useEffect, useEffectEvent } from 'react';

/** While `isEnabled`, calls `onChange` when the browser goes back or forward. */
export function useHistoryChange(isEnabled: boolean, onChange: () => void): void {
  const handleChange = useEffectEvent(onChange);
  useEffect(() => {
    if (!isEnabled) return;
    const listener = () => handleChange();
    window.addEventListener('popstate', listener);
    return () => window.removeEventListener('popstate', listener);
  }, [isEnabled]);
}
