const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./dotenv.config');

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are in the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Metro's cache key otherwise omits the inlined settings.
  cacheVersion: JSON.stringify(readBuildSettings()),
});
