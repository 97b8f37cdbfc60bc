module.exports = {
  preset: 'jest-expo',
  roots: ['<rootDir>/src', '<rootDir>/dev', '<rootDir>/modules'],
  resolver: 'react-native-worklets/jest/resolver',
  setupFilesAfterEnv: ['./test-support/setup.ts'],
  // A file's first render transforms React Native's lazily required modules.
  testTimeout: 60_000,
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^lucide-react-native/icons/(.*)$': '<rootDir>/node_modules/lucide-react-native/dist/cjs/icons/$1.js',
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(@?react-native|@?expo|@react-navigation|standard-navigation|@sentry|@shopify/flash-list|gifted-charts-core))',
  ],
};
