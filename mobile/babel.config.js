const path = require('node:path');

module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // zod uses `export * as`, which the preset does not transform.
    '@babel/plugin-transform-export-namespace-from',
    [
      'module:react-native-dotenv',
      { path: path.join(__dirname, '.env'), allowlist: ['API_BASE_URL', 'MAPBOX_PUBLIC_TOKEN'] },
    ],
  ],
};
