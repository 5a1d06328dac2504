import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { AppState } from 'react-native';

const KEEP_AWAKE_TAG = 'recording';

/** Keeps the screen on until the returned function is called. A refusal is ignored. */
export function keepScreenAwake(): () => void {
  const activate = () => Promise.allSettled([activateKeepAwakeAsync(KEEP_AWAKE_TAG)]);
  let activation = activate();
  // A browser releases the wake lock whenever the page is hidden.
  const subscription = AppState.addEventListener('change', (appState) => {
    if (appState === 'active') activation = activate();
  });
  return () => {
    subscription.remove();
    void activation.then(() => Promise.allSettled([deactivateKeepAwake(KEEP_AWAKE_TAG)]));
  };
}
