import type { Config } from '../../config';
import { hasAppStoreSettings, hasGooglePlaySettings } from './settings';
import type { Store, StoreLoaders, StoreTransport } from './store';

export type { Store, StoreLoaders, StoreNotification, StoreSubscription } from './store';

function memoizeLoader(loadStore: () => Promise<Store>): () => Promise<Store> {
  let store: Promise<Store> | undefined;
  return () => (store ??= loadStore());
}

/** The vendors' libraries are large, so each is imported on its first use. */
export function createStoreLoaders(
  config: Config,
  transport: StoreTransport = { fetch, hasOnlineChecks: true },
): StoreLoaders {
  return {
    ...(hasAppStoreSettings(config) && {
      appStore: memoizeLoader(async () =>
        (await import('./app-store')).createAppStore(config, transport),
      ),
    }),
    ...(hasGooglePlaySettings(config) && {
      googlePlay: memoizeLoader(async () =>
        (await import('./google-play')).createGooglePlay(config, transport),
      ),
    }),
  };
}
