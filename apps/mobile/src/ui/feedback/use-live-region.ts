import { useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Returns the props of a view whose `message` screen readers announce. iOS has no live regions. */
export function useLiveRegion(
  message: string | null | undefined,
  role: 'status' | 'alert' = 'status',
) {
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
  return { role, 'aria-live': role === 'alert' ? 'assertive' : 'polite' } as const;
}
