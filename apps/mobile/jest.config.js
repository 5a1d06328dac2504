// Packages that are published as ES modules, JSX or TypeScript. Babel takes a minute for them.
const ESBUILD_PACKAGES = [
  '@?expo',
  '@legendapp',
  '@maplibre',
  '@noble',
  'image-dimensions',
  'kdbush',
  'lucide-react-native',
  'react-native-',
  'standard-navigation',
  'supercluster',
  'uuid',
].join('|');

module.exports = {
  // The first render transforms every route.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
    // The preset's Babel transforms the rest: this project's code, and React Native's Flow.
    transform: {
      [`/node_modules/(${ESBUILD_PACKAGES}).*\\.m?[jt]sx?$`]: [
        '<rootDir>/test/esbuild-transformer.js',
        { platform },
      ],
    },
    transformIgnorePatterns: [
      `/node_modules/(?!@?react-native|${ESBUILD_PACKAGES})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
