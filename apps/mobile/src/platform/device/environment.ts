import { Platform } from 'react-native';

export function getServerUrl(): string {
  const serverUrl = process.env.EXPO_PUBLIC_SERVER_URL;
  if (!serverUrl) throw new Error('EXPO_PUBLIC_SERVER_URL was not set when the app was bundled');
  return new URL(serverUrl).origin;
}

export function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}
