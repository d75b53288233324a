import reactNative from '@react-native/eslint-config/flat';
import typescript from 'typescript-eslint';

const testFiles = ['**/__tests__/**', 'test/**', 'e2e/**', 'bench/**'];

const toolingImports = {
  regex: '^(\\.\\./)+(dev|test|e2e|bench)/',
  message: 'src/ must not import development or test code.',
};
const nativeModuleImports = {
  group: [
    '@dr.pogodin/react-native-fs',
    '@notifee/react-native',
    '@react-native-async-storage/*',
    '@react-native-community/*',
    '@react-native-documents/*',
    'react-native-background-fetch',
    'react-native-haptic-feedback',
    'react-native-image-picker',
    'react-native-keychain',
    'react-native-localize',
    'react-native-sqlite-storage',
    'react-native-video',
    'react-native-zip-archive',
  ],
  message: 'Only the adapters in src/app/native import native modules. Use AppPlatform.',
};
const luxonImports = {group: ['luxon'], message: 'Use the functions in src/shared/time.'};

const unavailableGlobals = [
  'Buffer',
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'window',
].map(name => ({name, message: `${name} is missing or incomplete in Hermes.`}));

const unavailableProperties = [
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'Locale', 'DisplayNames'].map(
    property => ({object: 'Intl', property}),
  ),
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'Array', property: 'fromAsync'},
  {object: 'Promise', property: 'withResolvers'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'AbortSignal', property: 'any'},
  {property: 'throwIfAborted'},
  {property: 'toSorted'},
  {property: 'formatRange'},
].map(entry => ({...entry, message: 'This API is missing in Hermes or React Native.'}));

export default typescript.config(
  {ignores: ['android', 'ios', 'build', 'coverage', 'dev/dist', 'test-results', 'test/fixtures']},
  ...reactNative,
  {rules: {'no-void': 'off', 'no-empty': 'error'}},
  {files: ['**/*.mjs'], languageOptions: {ecmaVersion: 'latest', sourceType: 'module'}},
  {files: ['test/setup.js'], languageOptions: {globals: {jest: 'readonly'}}},
  {
    files: ['**/*.{ts,tsx,mts}'],
    extends: [typescript.configs.recommended],
  },
  {
    files: ['{src,dev}/**/*.{ts,tsx}'],
    ignores: testFiles,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: {parserOptions: {projectService: true, tsconfigRootDir: import.meta.dirname}},
  },
  // Stand-ins implement asynchronous interfaces with synchronous bodies.
  {files: ['dev/**'], rules: {'@typescript-eslint/require-await': 'off'}},
  {
    files: ['src/**'],
    ignores: testFiles,
    rules: {
      'no-restricted-globals': ['error', ...unavailableGlobals],
      'no-restricted-properties': ['error', ...unavailableProperties],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'src/ has no browser-specific code. Pass a stand-in from dev/.',
        },
      ],
      'no-restricted-imports': [
        'error',
        {patterns: [toolingImports, nativeModuleImports, luxonImports]},
      ],
    },
  },
  {
    files: ['src/app/native/**'],
    ignores: testFiles,
    rules: {'no-restricted-imports': ['error', {patterns: [toolingImports, luxonImports]}]},
  },
  {
    files: ['src/shared/time/**'],
    ignores: testFiles,
    rules: {'no-restricted-imports': ['error', {patterns: [toolingImports, nativeModuleImports]}]},
  },
);
