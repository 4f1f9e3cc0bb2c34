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
  testTimeout: 60_000,
  transformIgnorePatterns: preset.transformIgnorePatterns.map((pattern) =>
    pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES}`),
  ),
};
