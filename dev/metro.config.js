const { getDefaultConfig } = require('expo/metro-config');
const release = require('../mobile/metro.config');

const config = getDefaultConfig(__dirname);
config.transformer.getTransformOptions = release.transformer.getTransformOptions;
// In a browser, SQLite is a WebAssembly file.
config.resolver.assetExts.push('wasm');

module.exports = config;
