import { useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** Returns a ref for a `View`, and a function that scrolls a browser just enough to show it. */
export function useScrollIntoView() {
  const viewRef = useRef<View & HTMLElement>(null);
  const scrollIntoView = useCallback(() => {
    if (Platform.OS !== 'web') return;
    // The caller's state update has rendered by the next frame.
    requestAnimationFrame(() => viewRef.current?.scrollIntoView({ block: 'nearest' }));
  }, []);
  return [viewRef, scrollIntoView] as const;
}
