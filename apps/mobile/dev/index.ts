// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { createPlatformServices } from '../src/platform';
import { createApp } from '../src/shell/create-app';
import { createFakePlaceSearch } from './fake-place-search';

registerRootComponent(
  createApp({
    ...createPlatformServices(),
    ...(process.env.EXPO_PUBLIC_PLACE_SEARCH === 'fake' && {
      createPlaceSearch: createFakePlaceSearch,
    }),
  }),
);
