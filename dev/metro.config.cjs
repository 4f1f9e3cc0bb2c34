const phoneConfig = require('@punchline/mobile/metro.config.cjs');
const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = phoneConfig.transformer.getTransformOptions;

module.exports = config;
