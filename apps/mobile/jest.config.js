// Packages that are published as ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@?react-native',
  '@?expo',
  '@legendapp',
  '@maplibre',
  '@noble',
  'image-dimensions',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
];

module.exports = {
  // The first render transforms every route.
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [
      `/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`,
      '/node_modules/react-native-reanimated/plugin/',
      '/node_modules/@react-native/babel-preset/',
    ],
  })),
};
