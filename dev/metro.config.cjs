const { getDefaultConfig } = require('expo/metro-config');
const { withTidecall } = require('../app/metro.shared');

const config = getDefaultConfig(__dirname);
// In a browser, expo-sqlite is SQLite compiled to WebAssembly.
config.resolver.assetExts.push('wasm', 'woff2');

module.exports = withTidecall(config);
