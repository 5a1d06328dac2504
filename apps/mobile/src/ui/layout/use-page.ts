import { useRef } from 'react';
import type { View } from 'react-native';

/** On a phone the native stack moves the screen reader's focus and handles the back gesture. */
export function usePage(_title: string, _onEscape?: () => void) {
  return useRef<View>(null);
}
