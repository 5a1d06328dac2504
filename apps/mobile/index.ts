// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import { registerRootComponent } from 'expo';
import { createPlatformServices } from './src/platform';
import { createApp } from './src/shell/create-app';

registerRootComponent(createApp(createPlatformServices()));
