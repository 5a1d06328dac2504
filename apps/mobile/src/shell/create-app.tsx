import { createClient, type Client } from '@storytelling/client';
import { getLinkingURL } from 'expo-linking';
import { ExpoRoot } from 'expo-router';
import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { createStore, useStore } from 'zustand';
import { accountScreens } from '../features/account-screens';
import { LocaleProvider, useMessages } from '../i18n';
import { Button, ThemeProvider, useAreFontsReady } from '../ui';
import { AppProviders } from './app-providers';
import { attachCrashReporter } from './crash-reports/crash-reporter';
import { CrashScreen, StandaloneMessage } from './error-boundary';
import { messages } from './messages';
import type { AppServices } from './services';

type StartupState =
  | { status: 'starting' }
  | { status: 'failed'; error: unknown }
  | { status: 'ready'; client: Client };

const routeContext = require.context('../app', true, /\.tsx$/);

/** For screens that show while the stored preferences cannot be read. */
function SystemPreferences({ children }: { children: ReactNode }) {
  return (
    <LocaleProvider preferredLanguage={null}>
      <ThemeProvider preferredTextScale={1}>{children}</ThemeProvider>
    </LocaleProvider>
  );
}

function SupersededScreen({ onActivate }: { onActivate: () => void }) {
  const t = useMessages(messages);
  return (
    <StandaloneMessage illustration="album" title={t('openInAnotherTab')}>
      <Button label={t('useHere')} onPress={onActivate} />
    </StandaloneMessage>
  );
}

/** Opens the device's data and returns the root component. */
export function createApp(entryServices: AppServices) {
  const services = attachCrashReporter(entryServices);
  const startupStore = createStore<StartupState>(() => ({ status: 'starting' }));
  const startClient = () => {
    startupStore.setState({ status: 'starting' }, true);
    createClient(services).then(
      (client) => startupStore.setState({ status: 'ready', client }, true),
      (error: unknown) => {
        services.reportError(error);
        startupStore.setState({ status: 'failed', error }, true);
      },
    );
  };
  void preventAutoHideAsync();
  startClient();
  // The answer page leaves the bandwidth to the database, without which it cannot record.
  if (!getLinkingURL()?.includes('/answer/')) void accountScreens.loadScreens();

  return function App() {
    const startup = useStore(startupStore);
    const isSuperseded = useStore(services.instance.state) === 'superseded';
    const isVisible = useAreFontsReady() && (isSuperseded || startup.status !== 'starting');
    useEffect(() => {
      if (isVisible) void hideAsync();
    }, [isVisible]);

    if (!isVisible) return null;
    if (startup.status === 'ready' && !isSuperseded) {
      return (
        <AppProviders services={services} client={startup.client}>
          <ExpoRoot context={routeContext} />
        </AppProviders>
      );
    }
    return (
      <SystemPreferences>
        {startup.status === 'failed' && !isSuperseded ? (
          <CrashScreen error={startup.error} onRetry={startClient} />
        ) : (
          <SupersededScreen onActivate={services.instance.activate} />
        )}
      </SystemPreferences>
    );
  };
}
