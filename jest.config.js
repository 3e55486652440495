const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@gorhom',
  '@shopify/flash-list',
  'nativewind',
];

module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/tests'],
  resolver: 'react-native-worklets/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: [
    '<rootDir>/tests/support/nativeMocks.ts',
    '<rootDir>/tests/support/failOnConsole.ts',
  ],
  moduleNameMapper: {
    // The Node build of axios makes real requests to dev/api.fake.ts.
    '^axios$': require.resolve('axios'),
    '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src',
  },
  transformIgnorePatterns: [
    `/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`,
    '/node_modules/@react-native/babel-preset/',
    '/node_modules/react-native-(reanimated|worklets)/plugin/',
  ],
  // The default leaves one core idle, which is half of a 2-core machine.
  maxWorkers: '100%',
  testTimeout: 60_000,
};
