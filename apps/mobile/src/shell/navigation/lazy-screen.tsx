import { NetworkError } from '@storytelling/client';
import { useNavigation } from 'expo-router';
import { useEffect, type ComponentType } from 'react';
import { createStore, useStore } from 'zustand';
import { sharedMessages, useMessages } from '../../i18n';
import { ErrorState, Screen } from '../../ui';
import { useServices } from '../services';
import { LoadingScreen } from './not-found-screen';

/** Keeps a module's screens out of the first web bundle. Unlike `lazy`, a failed load can be retried. */
export function createLazyScreens<Name extends string>(
  importScreens: () => Promise<Record<Name, ComponentType>>,
) {
  const store = createStore<{ screens?: Record<Name, ComponentType>; hasFailed: boolean }>(() => ({
    hasFailed: false,
  }));

  async function loadScreens(): Promise<void> {
    if (store.getState().screens) return;
    store.setState({ hasFailed: false });
    try {
      store.setState({ screens: await importScreens() });
    } catch {
      store.setState({ hasFailed: true });
    }
  }

  function PendingScreen() {
    const t = useMessages(sharedMessages);
    const hasFailed = useStore(store, (state) => state.hasFailed);
    const { instance } = useServices();
    const navigation = useNavigation();
    useEffect(() => void loadScreens(), []);

    async function retryLoad(): Promise<void> {
      await loadScreens();
      // A deployment removes this version's files, and only a page load finds their successors.
      if (store.getState().hasFailed && navigation.isFocused()) await instance.reloadIfReachable();
    }

    if (!hasFailed) return <LoadingScreen />;
    return (
      <Screen title={t('appName')}>
        <ErrorState error={new NetworkError()} onRetry={retryLoad} />
      </Screen>
    );
  }

  function getScreen(name: Name) {
    return function LazyScreen() {
      const screens = useStore(store, (state) => state.screens);
      const ShownScreen: ComponentType = screens?.[name] ?? PendingScreen;
      return <ShownScreen />;
    };
  }

  return { loadScreens, getScreen };
}
