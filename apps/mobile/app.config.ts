import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'com.example.familystorytelling';
const BACKGROUND_COLORS = { light: '#FAF6EF', dark: '#1C1815' };

// App Store Connect refuses a build without the motion text, since expo-location links CoreMotion.
const PERMISSION_TEXTS = {
  en: {
    NSCameraUsageDescription:
      'The camera lets you add photos and scan letters for your family’s story.',
    NSLocationWhenInUseUsageDescription:
      'Your location shows where you are on the map, so you can add a place nearby.',
    NSMicrophoneUsageDescription: 'The microphone lets you record memories in your own voice.',
    NSMotionUsageDescription: 'This app does not read your motion or fitness activity.',
    NSPhotoLibraryAddUsageDescription: 'Save photos from your family’s story to your library.',
    NSPhotoLibraryUsageDescription: 'Choose the photos you want to add to your family’s story.',
  },
  es: {
    NSCameraUsageDescription:
      'La cámara te permite añadir fotos y escanear cartas para la historia de tu familia.',
    NSLocationWhenInUseUsageDescription:
      'Tu ubicación muestra dónde estás en el mapa, para que puedas añadir un lugar cercano.',
    NSMicrophoneUsageDescription: 'El micrófono te permite grabar recuerdos con tu propia voz.',
    NSMotionUsageDescription: 'Esta aplicación no lee tu movimiento ni tu actividad física.',
    NSPhotoLibraryAddUsageDescription: 'Guarda en tu fototeca fotos de la historia de tu familia.',
    NSPhotoLibraryUsageDescription:
      'Elige las fotos que quieres añadir a la historia de tu familia.',
  },
};

// Both systems verify a link's domain over HTTPS only.
const serverUrl = URL.parse(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

const config: ExpoConfig = {
  name: 'Family Storytelling',
  slug: 'family-storytelling',
  scheme: 'familystorytelling',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(PERMISSION_TEXTS).map(([language, ios]) => [language, { ios }]),
  ),
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    buildNumber: '1',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...PERMISSION_TEXTS.en, CFBundleAllowMixedLocalizations: true },
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
  },
  android: {
    package: APP_IDENTIFIER,
    versionCode: 1,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
    },
    // The cloud backup holds at most 25 MB. From Android 12 on, a transfer to a new phone ignores this.
    allowBackup: false,
    // Expo's template and libraries request these by default.
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.VIBRATE',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, pathPrefix: '/join/' },
    })),
  },
  web: { bundler: 'metro', output: 'single' },
  plugins: [
    'expo-router',
    ['expo-audio', { enableBackgroundRecording: true, enableBackgroundPlayback: true }],
    // Without the scene life cycle, a build from Xcode 27 crashes at launch.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    ['expo-camera', { barcodeScannerEnabled: false }],
    'expo-iap',
    ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
    [
      'expo-location',
      { locationAlwaysAndWhenInUsePermission: false, locationAlwaysPermission: false },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    [
      'expo-splash-screen',
      {
        image: './assets/splash-icon.png',
        imageWidth: 160,
        backgroundColor: BACKGROUND_COLORS.light,
        dark: { backgroundColor: BACKGROUND_COLORS.dark },
      },
    ],
    '@maplibre/maplibre-react-native',
  ],
};

/** A dependency of react-native-compressor declares `allowBackup="true"`, which fails the merge. */
const withAllowBackupOverride: ConfigPlugin = (baseConfig) =>
  withAndroidManifest(baseConfig, (manifestConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(manifestConfig.modResults);
    application.$['tools:replace'] = 'android:allowBackup';
    return manifestConfig;
  });

export default withAllowBackupOverride(config);
