const expoPreset = require('jest-expo/jest-preset');

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'expo',
  '@expo',
  '@gorhom',
  'lucide-react-native',
  'standard-navigation',
  'uniwind',
];

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver.js',
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['<rootDir>/test/support/jest-setup.ts'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/test/support/style-stub.ts',
    '^@/(.*)$': '<rootDir>/src/$1',
  },
  transform: { '\\.mjs$': expoPreset.transform['\\.[jt]sx?$'] },
  transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`, '/node_modules/@react-native/babel-preset/'],
  // The first whole-app render of a worker transpiles React Native when the cache is cold.
  testTimeout: 120_000,
};
