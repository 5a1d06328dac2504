// Must be first: `uuid` needs `crypto.getRandomValues`, which Hermes lacks.
import 'react-native-get-random-values';
import './src/platform/configure-zod';
import { registerRootComponent } from 'expo';
import { createPlatformServices } from './src/platform';
import { createConfiguredCrashReporter } from './src/shell/crash-reports/crash-reporter';
import { createApp } from './src/shell/create-app';

const platformServices = createPlatformServices();
const crashReporter = createConfiguredCrashReporter(platformServices);

registerRootComponent(createApp({ ...platformServices, crashReporter }));
