import { NetworkError } from '@storytelling/client';
import { useQuery } from '@tanstack/react-query';
import type { ComponentType } from 'react';
import { sharedMessages, useMessages } from '../../i18n';
import { ErrorState, Screen } from '../../ui';
import { LoadingScreen } from './not-found-screen';

/** Keeps a screen's code out of the first web bundle. Unlike `lazy`, a failed load can be retried. */
export function createLazyScreen(name: string, loadScreen: () => Promise<ComponentType>) {
  return function LazyScreen() {
    const t = useMessages(sharedMessages);
    const {
      data: LoadedScreen,
      isError,
      refetch,
    } = useQuery({
      queryKey: ['screen', name],
      queryFn: loadScreen,
      networkMode: 'always',
      staleTime: Infinity,
      gcTime: Infinity,
      structuralSharing: false,
    });
    if (LoadedScreen) return <LoadedScreen />;
    if (!isError) return <LoadingScreen />;
    return (
      <Screen title={t('appName')}>
        <ErrorState error={new NetworkError()} onRetry={refetch} />
      </Screen>
    );
  };
}
