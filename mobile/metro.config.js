const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');
const { readBuildSettings } = require('./dotenv.config');

// The app imports these and its dependencies require them, which would bundle two builds of each.
const DUAL_BUILD_PACKAGES = ['@reduxjs/toolkit', 'react-hook-form', 'reselect'];

function resolveRequest(context, moduleName, platform) {
  const isESMImport = context.isESMImport || DUAL_BUILD_PACKAGES.includes(moduleName);
  return context.resolveRequest({ ...context, isESMImport }, moduleName, platform);
}

module.exports = mergeConfig(getDefaultConfig(__dirname), {
  // core/ and the hoisted node_modules/ are in the repository root.
  watchFolders: [path.resolve(__dirname, '..')],
  // Metro's cache key otherwise omits the inlined settings.
  cacheVersion: JSON.stringify(readBuildSettings()),
  resolver: { resolveRequest },
});
