const path = require('node:path');
const { runInNewContext } = require('node:vm');
const { transformSync } = require('@babel/core');

const SETTING_NAMES = ['API_BASE_URL', 'MAPBOX_PUBLIC_TOKEN'];

const dotenvPlugin = [
  require.resolve('react-native-dotenv'),
  { path: path.join(__dirname, '.env'), allowlist: SETTING_NAMES },
];

/** Runs the plugin itself, so the result follows its precedence of .env files and process.env. */
function readBuildSettings() {
  const names = SETTING_NAMES.join(', ');
  const { code } = transformSync(`import { ${names} } from '@env'; ({ ${names} });`, {
    configFile: false,
    plugins: [dotenvPlugin],
  });
  return runInNewContext(code);
}

module.exports = { dotenvPlugin, readBuildSettings };
