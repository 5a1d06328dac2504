import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { createLifecycle } from './lifecycle';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test('points NetInfo at the server before it subscribes', () => {
  createLifecycle('http://127.0.0.1:3000').subscribeToEvents(jest.fn());

  expect(NetInfo.configure.mock.lastCall[0].reachabilityUrl).toBe(
    'http://127.0.0.1:3000/api/v1/health',
  );
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
});

test('reports changes of the network and of the app state', () => {
  const events = [];
  createLifecycle('http://127.0.0.1:3000').subscribeToEvents((event) => events.push(event));
  const [setNetwork] = NetInfo.addEventListener.mock.lastCall;
  const [, setAppState] = AppState.addEventListener.mock.lastCall;

  for (const type of ['wifi', 'wifi', 'none', 'cellular', 'wifi']) {
    setNetwork({ type, isConnected: type !== 'none', isInternetReachable: null });
  }
  for (const appState of ['inactive', 'background', 'active']) setAppState(appState);

  expect(events).toEqual(['disconnect', 'reconnect', 'reconnect', 'background', 'foreground']);
});
