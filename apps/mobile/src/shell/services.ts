import type { Client } from '@storytelling/client';
import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { PlatformServices } from '../platform';
import type { CrashReporter } from './crash-reports/crash-reporter';

/** Everything that an entry point hands to `createApp`. */
export interface AppServices extends PlatformServices {
  /** Absent in development, and in a build that does not enable crash reports. */
  crashReporter?: CrashReporter;
}

export const AppContext = createContext<{ services: AppServices; client: Client } | null>(null);

function useAppContext() {
  const context = use(AppContext);
  if (!context) throw new Error('useServices and useClient require an AppProviders ancestor');
  return context;
}

export function useServices(): AppServices {
  return useAppContext().services;
}

export function useClient(): Client {
  return useAppContext().client;
}

export function useSession() {
  return useStore(useClient().session);
}
