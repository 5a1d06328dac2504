import NetInfo from '@react-native-community/netinfo';
import { API_PREFIX } from '@storytelling/domain';
import { AppState } from 'react-native';
import type { LifecycleService } from '../types';

export function createLifecycle(serverUrl: string): LifecycleService {
  // By default NetInfo polls Google on iOS. `configure` also drops every earlier subscription.
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}${API_PREFIX}/health`,
    reachabilityMethod: 'GET',
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });

  return {
    subscribeToEvents(listener) {
      let previousNetworkKey: string | null = null;
      const unsubscribeFromNetwork = NetInfo.addEventListener((network) => {
        const isOnline = network.isConnected !== false && network.isInternetReachable !== false;
        // NetInfo also reports the current state, and each change of signal strength.
        const networkKey: string = isOnline ? network.type : 'offline';
        if (previousNetworkKey !== null && networkKey !== previousNetworkKey) {
          listener(isOnline ? 'reconnect' : 'disconnect');
        }
        previousNetworkKey = networkKey;
      });
      const appStateSubscription = AppState.addEventListener('change', (appState) => {
        if (appState === 'active') listener('foreground');
        if (appState === 'background') listener('background');
      });
      return () => {
        unsubscribeFromNetwork();
        appStateSubscription.remove();
      };
    },
  };
}
