// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import '@expo/metro-runtime';
import '../src/platform/configure-zod';
import { registerRootComponent } from 'expo';
import { createPlatformServices } from '../src/platform';
import { createApp } from '../src/shell/create-app';
import { createFakeEntitlementService } from './fake-entitlement-service';
import { createFakePlaceSearch } from './fake-place-search';

const platformServices = createPlatformServices();

registerRootComponent(
  createApp({
    ...platformServices,
    entitlements: createFakeEntitlementService(platformServices),
    ...(process.env.EXPO_PUBLIC_PLACE_SEARCH === 'fake' && {
      createPlaceSearch: createFakePlaceSearch,
    }),
  }),
);
