const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const globals = require('globals');

// Each layer of app/src may import only from its own row and the rows below it.
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components', 'hooks'],
  ['stores'],
  ['sync'],
  ['db', 'services'],
  ['domain'],
  ['utils', 'constants'],
];

const layerZones = LAYERS.slice(1).map((directories, index) => ({
  target: directories.map((directory) => `./app/src/${directory}`),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map((directory) => `./app/src/${directory}`),
}));

const NATIVE_LIBRARIES = [
  '@react-native-community/datetimepicker',
  '@sentry/react-native',
  'expo-constants',
  'expo-crypto',
  'expo-file-system',
  'expo-haptics',
  'expo-linking',
  'expo-localization',
  'expo-location',
  'expo-network',
  'expo-print',
  'expo-secure-store',
  'expo-sharing',
  'expo-sqlite',
  'react-native-blob-util',
  'react-native-maps',
  'react-native-pdf',
];

const HERMES_MESSAGE = 'Hermes lacks this API on at least one platform.';
const MISSING_IN_HERMES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Intl', property: 'PluralRules' },
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
];

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '**/.venv/',
      '**/*.d.ts',
      'server/',
      'dev/.data/',
      'test-results/',
      'playwright-report/',
    ],
  },
  ...expoConfig,
  prettierConfig,
  { rules: { eqeqeq: 'error', 'prefer-const': 'error', 'import/no-named-as-default': 'off' } },
  {
    ignores: ['app/src/**', 'app/App.js', 'app/index.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
  {
    // Playwright's fixture callback is named `use`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
  {
    files: ['app/src/**/*.js', 'app/App.js', 'app/index.js'],
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, { target: './app', from: './dev' }] },
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_IN_HERMES.map((api) => ({ ...api, message: HERMES_MESSAGE })),
        { object: 'Alert', property: 'alert', message: 'Use useDialogs.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(notation|signDisplay)$/]', message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ['app/src/**/*.js'],
    ignores: ['app/src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: [
            ...NATIVE_LIBRARIES.map((name) => ({ name, message: 'Use useServices.' })),
            { name: '@expo/vector-icons', message: 'Use the Icon component.' },
          ],
        },
      ],
    },
  },
];
