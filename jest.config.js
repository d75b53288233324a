const transformedPackages = [
  '@?react-native',
  '@react-navigation',
  '@gorhom',
  '@shopify',
  '@notifee',
  '@dr.pogodin',
  'react-freeze',
  'uuid',
  'htmlparser2',
  'domhandler',
  'domutils',
  'domelementtype',
  'dom-serializer',
  'entities',
];

module.exports = {
  preset: '@react-native/jest-preset',
  resolver: './test/resolver.js',
  // Jest 29 misreads the pattern in this package's `exports`.
  moduleNameMapper: {
    '^chrono-node/en$': '<rootDir>/node_modules/chrono-node/dist/cjs/locales/en/index.js',
  },
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev', '<rootDir>/scripts'],
  testMatch: ['**/*.test.{ts,tsx}'],
  testTimeout: 60_000,
  setupFiles: ['react-native-gesture-handler/jestSetup', './test/setup.js'],
  transformIgnorePatterns: [`node_modules/(?!(${transformedPackages.join('|')}))`],
};
