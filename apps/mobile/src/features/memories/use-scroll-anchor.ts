import { useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent } from 'react-native';

/**
 * Returns `List` props that keep the rows in view in position when a relative adds one above them.
 * At the top of the list the new row comes into view instead.
 */
export function useScrollAnchor() {
  const [isScrolled, setIsScrolled] = useState(false);
  return {
    maintainVisibleContentPosition: { data: isScrolled, size: true },
    onLoad: () => setIsScrolled(false),
    onScroll: ({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) =>
      setIsScrolled(nativeEvent.contentOffset.y > 0),
  };
}
