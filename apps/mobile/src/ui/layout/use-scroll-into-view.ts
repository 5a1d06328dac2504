import { createContext, use, useCallback, useRef } from 'react';
import { Platform, type View } from 'react-native';

/** On a phone, the enclosing `KeyboardScrollView` provides what `scrollIntoView` does in a browser. */
export const RevealViewContext = createContext<((view: View) => void) | null>(null);

/** Returns a ref for a `View`, and a function that scrolls just enough to show it. */
export function useScrollIntoView() {
  const viewRef = useRef<View & HTMLElement>(null);
  const revealView = use(RevealViewContext);
  const scrollIntoView = useCallback(() => {
    // The caller's state update has rendered by the next frame.
    requestAnimationFrame(() => {
      if (!viewRef.current) return;
      if (Platform.OS === 'web') viewRef.current.scrollIntoView({ block: 'nearest' });
      else revealView?.(viewRef.current);
    });
  }, [revealView]);
  return [viewRef, scrollIntoView] as const;
}
