const preset = require('jest-expo/jest-preset');

const ES_MODULE_PACKAGES = 'uuid|@shopify/flash-list|@gorhom|';

module.exports = {
  preset: 'jest-expo',
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: [
    'react-native-gesture-handler/jestSetup',
    './test/support/setup.js',
    './test/support/hermes.js',
  ],
  // A handle left open by a test would otherwise hang a run that has a single worker.
  forceExit: true,
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}`),
  ),
};
