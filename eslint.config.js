import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**'];
const RAW_COLOR_PATTERN = '/^(#[0-9a-fA-F]{3,8}$|rgba?\\()/';

const HERMES_MESSAGE = 'Not available on phones. Browser code goes in a .web or browser-* file.';
const BROWSER_GLOBALS = [
  'window',
  'document',
  'navigator',
  'location',
  'history',
  'localStorage',
  'sessionStorage',
  'indexedDB',
  'crypto',
  'DOMParser',
  'BroadcastChannel',
  'Worker',
  'OffscreenCanvas',
  'createImageBitmap',
  'Buffer',
];
const PROPERTIES_MISSING_FROM_HERMES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map((property) => ({ object: 'Intl', property })),
  ...['toSorted', 'formatRange', 'throwIfAborted'].map((property) => ({ property })),
];

export default defineConfig(
  globalIgnores([
    '**/dist/',
    '**/dist-*/',
    '**/.expo/',
    '**/.data/',
    '**/.cache/',
    '**/public/maplibre/',
    '**/public/pdfjs/',
    'test-results/',
    'playwright-report/',
  ]),
  js.configs.recommended,
  {
    files: ['apps/mobile/**'],
    // typescript-eslint is configured below for every workspace.
    extends: [expoConfig.filter((config) => !config.plugins?.['@typescript-eslint'])],
    // The type checker resolves imports, for each platform.
    rules: Object.fromEntries(
      [
        'default',
        'export',
        'named',
        'namespace',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['apps/mobile/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommendedTypeChecked, typescript.configs.strict],
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
      '@typescript-eslint/switch-exhaustiveness-check': [
        'error',
        { considerDefaultExhaustiveForUnions: true },
      ],
    },
  },
  // Tests and tool configuration belong to no TypeScript project.
  {
    files: [...TEST_FILES, '**/vitest*.config.ts'],
    extends: [typescript.configs.disableTypeChecked],
  },
  {
    files: ['apps/mobile/src/features/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: `Literal[value=${RAW_COLOR_PATTERN}]`,
          message: 'Use a color token from useTheme().',
        },
      ],
    },
  },
  // The ES2023 and DOM type libraries declare these, and Jest runs on Node, which has most of them.
  {
    files: ['apps/mobile/src/**', 'packages/*/src/**'],
    ignores: [...TEST_FILES, '**/*.web.{ts,tsx}', '**/browser-*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...BROWSER_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...PROPERTIES_MISSING_FROM_HERMES.map((entry) => ({ ...entry, message: HERMES_MESSAGE })),
      ],
    },
  },
);
