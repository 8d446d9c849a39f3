const path = require('node:path');
const { dotenvPlugin } = require('./dotenv.config');

const SETTINGS_IMPORTER_PATH = path.join(__dirname, 'src/native/nativePlatform.ts');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  // zod uses `export * as`, which the preset does not transform.
  plugins: ['@babel/plugin-transform-export-namespace-from'],
  overrides: [
    // One file only: the plugin also inlines every `process.env.NAME`, ignoring its allowlist,
    // which would let a dependency embed the build machine's secrets.
    { test: (filename) => filename === SETTINGS_IMPORTER_PATH, plugins: [dotenvPlugin] },
  ],
};
