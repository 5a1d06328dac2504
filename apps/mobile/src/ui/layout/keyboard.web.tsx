import { useEffect, type ReactNode } from 'react';
import { handleArrowKey } from './browser-arrow-keys';
import { startFocusRecovery } from './browser-focus-recovery';

// A browser keeps the focused input clear of the keyboard by itself.
export { Fragment as KeyboardFooter } from 'react';
export { ScrollView as KeyboardScrollView, View as KeyboardAvoidingArea } from 'react-native';

/** Adds the keyboard behavior that react-native-web's controls lack, in screens and dialogs. */
export function KeyboardProvider({ children }: { children: ReactNode }) {
  useEffect(() => startFocusRecovery(), []);
  useEffect(() => {
    // The capture phase precedes a screen's handler of the scroll keys.
    document.addEventListener('keydown', handleArrowKey, { capture: true });
    return () => document.removeEventListener('keydown', handleArrowKey, { capture: true });
  }, []);
  return children;
}
