import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '..');
export const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');

/** With these, Expo's commands contact no outside service. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};
