import { spawnSync } from 'node:child_process';
import path from 'node:path';

// Non-empty environment variables take precedence over a developer's mobile/.env.
const SETTINGS = { API_BASE_URL: 'https://api.example.org', MAPBOX_PUBLIC_TOKEN: 'pk.test' };
const SIGNING_SETTINGS = {
  ANDROID_KEYSTORE_PATH: '/keys/upload.jks',
  ANDROID_KEYSTORE_PASSWORD: 'password',
  ANDROID_KEY_ALIAS: 'upload',
  ANDROID_KEY_PASSWORD: 'password',
};

function runNode(nodeArguments, settings) {
  return spawnSync(process.execPath, nodeArguments, {
    cwd: path.join(__dirname, '../..'),
    env: { ...SETTINGS, ...settings },
    encoding: 'utf8',
  });
}

test.each([
  ['debug', { API_BASE_URL: 'http://localhost:3000' }, []],
  ['android-release', SIGNING_SETTINGS, []],
  ['android-release', {}, Object.keys(SIGNING_SETTINGS)],
  [
    'ios-release',
    { API_BASE_URL: 'http://api.example.org', MAPBOX_PUBLIC_TOKEN: 'sk.secret' },
    Object.keys(SETTINGS),
  ],
])('checkBuildSettings %s with %j reports %j', (buildType, settings, expectedNames) => {
  const { status, stderr } = runNode(['scripts/checkBuildSettings.mjs', buildType], settings);
  expect(stderr.match(/(?<=^error: )\w+/gm) ?? []).toEqual(expectedNames);
  expect(status).toBe(expectedNames.length > 0 ? 1 : 0);
  expect(stderr).not.toContain('sk.secret');
});

test('Babel inlines the build settings but no other environment variable', () => {
  const script = `
    const { transformSync } = require('@babel/core');
    transformSync('use(process.env.JWT_SECRET)', { filename: 'dependency.js' }).code +
      transformSync('import { API_BASE_URL } from "@env"; use(API_BASE_URL)', {
        filename: 'src/native/nativePlatform.ts',
      }).code`;
  const { stdout } = runNode(['--print', script], { JWT_SECRET: 'secret' });
  expect(stdout).toContain('use(process.env.JWT_SECRET)');
  expect(stdout).toContain('use("https://api.example.org")');
});
