// Packages that are published as ES modules, JSX, Flow or TypeScript.
const UNCOMPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@legendapp',
  '@maplibre',
  '@noble',
  'image-dimensions',
  'kdbush',
  'lucide-react-native',
  'standard-navigation',
  'supercluster',
  'uuid',
].join('|');

function createSwcTransform(platform, parser) {
  const transform = {
    react: { runtime: 'automatic' },
    // As in Babel, a class field that only declares a type assigns nothing.
    useDefineForClassFields: false,
    optimizer: { simplify: false, globals: { envs: { EXPO_OS: JSON.stringify(platform) } } },
  };
  return ['@swc/jest', { swcrc: false, inputSourceMap: false, jsc: { parser, transform } }];
}

module.exports = {
  testTimeout: 60_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/(dev/)?dist'],
    // These come before the preset's Babel, which takes five times as long.
    transform: {
      '\\.tsx$': createSwcTransform(platform, { syntax: 'typescript', tsx: true }),
      '\\.ts$': createSwcTransform(platform, { syntax: 'typescript' }),
      '/node_modules/@?react-native/.*\\.js$': createSwcTransform(platform, {
        syntax: 'flow',
        jsx: true,
        all: true,
        enums: true,
        components: true,
      }),
      '\\.m?jsx?$': createSwcTransform(platform, { syntax: 'ecmascript', jsx: true }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGES})`],
  })),
};
