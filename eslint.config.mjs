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
  'Atomics',
  'Buffer',
  'crypto',
  'document',
  'FinalizationRegistry',
  'Iterator',
  'localStorage',
  'navigator',
  'SharedArrayBuffer',
  'structuredClone',
  'Temporal',
  'TextDecoder',
  'URL',
  'URLSearchParams',
  'WebAssembly',
  'window',
].map(name => ({name, message: `${name} is missing or incomplete in Hermes.`}));

const unavailableStaticMembers = {
  AbortSignal: ['abort', 'any', 'timeout'],
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
};

const unavailableProperties = [
  ...Object.entries(unavailableStaticMembers).flatMap(([object, properties]) =>
    properties.map(property => ({object, property})),
  ),
  ...['formatRange', 'throwIfAborted', 'toSorted'].map(property => ({property})),
].map(entry => ({...entry, message: 'This API is missing in Hermes or React Native.'}));

const localDateMethods = [
  'getDate',
  'getDay',
  'getFullYear',
  'getHours',
  'getMinutes',
  'getMonth',
  'getTimezoneOffset',
].map(property => ({
  property,
  message: 'In Hermes, Date keeps the time zone of app start. Use src/shared/time.',
}));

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
      'no-restricted-properties': ['error', ...unavailableProperties, ...localDateMethods],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'src/ has no browser-specific code. Pass a stand-in from dev/.',
        },
        {
          selector: 'JSXOpeningElement[name.name=/Text$/] > JSXAttribute[name.name="aria-live"]',
          message: 'On a phone, Text ignores aria-live. Use accessibilityLiveRegion.',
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
