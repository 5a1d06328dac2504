// Replaces the native modules that jest-expo does not mock. Import it before any app code.
jest.mock('@maplibre/maplibre-react-native', () => ({
  Camera: 'Camera',
  Map: 'Map',
  Marker: 'Marker',
  ViewAnnotation: 'ViewAnnotation',
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('expo-audio', () => jest.requireActual('../device/fake-audio'));
jest.mock('expo-iap', () => jest.requireActual('../device/fake-iap'));
jest.mock('expo-sqlite', () => ({}));
jest.mock('react-native-compressor', () => ({}));
jest.mock('react-native-document-scanner-plugin', () => ({}));
jest.mock('react-native-image-picker', () => ({}));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));

process.env.EXPO_PUBLIC_SERVER_URL = 'http://127.0.0.1';
