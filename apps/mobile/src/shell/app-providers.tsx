import type { Client, SessionState } from '@storytelling/client';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { LocaleProvider, useLocale } from '../i18n';
import { KeyboardProvider, ThemeProvider, useRootAppearance } from '../ui';
import { ErrorBoundary } from './error-boundary';
import { useLanguagePreference, useTextScalePreference } from './preferences';
import { AppContext, useClient, useServices, type AppServices } from './services';

function getUserId(session: SessionState): string | null {
  return session.status === 'signedOut' ? null : session.account.user.getState().id;
}

function QueryProvider({ children }: { children: ReactNode }) {
  const { session } = useClient();
  const { lifecycle } = useServices();
  const [queryClient] = useState(
    () =>
      // The device's network state is unreliable, so every request is attempted.
      // Results are small, and stay until the account changes.
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, gcTime: Infinity },
          mutations: { networkMode: 'always', gcTime: 0 },
        },
      }),
  );
  useEffect(
    () =>
      session.subscribe((state, previousState) => {
        if (getUserId(state) !== getUserId(previousState)) queryClient.clear();
      }),
    [session, queryClient],
  );
  useEffect(
    () =>
      lifecycle.subscribeToEvents((event) => {
        if (event === 'reconnect' || event === 'foreground') void queryClient.invalidateQueries();
      }),
    [lifecycle, queryClient],
  );
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

function RootAppearance() {
  useRootAppearance(useLocale().language);
  return null;
}

function PreferenceProviders({ children }: { children: ReactNode }) {
  const [language] = useLanguagePreference();
  const [textScale] = useTextScalePreference();
  return (
    <LocaleProvider preferredLanguage={language}>
      <ThemeProvider preferredTextScale={textScale}>
        <RootAppearance />
        {children}
      </ThemeProvider>
    </LocaleProvider>
  );
}

interface AppProvidersProps {
  services: AppServices;
  client: Client;
  children: ReactNode;
}

export function AppProviders({ services, client, children }: AppProvidersProps) {
  const context = useMemo(() => ({ services, client }), [services, client]);
  return (
    <AppContext value={context}>
      <PreferenceProviders>
        <ErrorBoundary onError={services.reportError}>
          <QueryProvider>
            <KeyboardProvider>{children}</KeyboardProvider>
          </QueryProvider>
        </ErrorBoundary>
      </PreferenceProviders>
    </AppContext>
  );
}
