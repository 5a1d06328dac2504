import type { DatabaseDriver } from '@storytelling/client';
import { createStore } from 'zustand/vanilla';
import type { AppInstance, Recorder } from '../types';

/** A phone runs one copy of the app, and the store updates it. */
export function startInstance(databaseDriver: DatabaseDriver, _recorder: Recorder) {
  const instance: AppInstance = {
    state: createStore(() => 'active' as const),
    isUpdateAvailable: createStore(() => false),
    activate: () => undefined,
    reloadIfReachable: () => Promise.resolve(),
  };
  return { instance, databaseDriver };
}
