// Validates the build settings before a native build. Gradle and Xcode call it for releases.
import { z } from 'zod';
import { readBuildSettings } from '../dotenv.config.js';

// The messages omit the values, which may be secrets.
function createUrlSchema(protocol, example) {
  const error = `must be a URL such as ${example}; set it in mobile/.env or the environment`;
  return z.url({ protocol, error, abort: true }).regex(/^\w+:\/\/[^\s@?#]+$/, error);
}

const debugSchema = z.object({
  API_BASE_URL: createUrlSchema(/^https?$/, 'http://localhost:3000'),
  MAPBOX_PUBLIC_TOKEN: z
    .string()
    .trim()
    .regex(/^(pk\.[\w.-]+)?$/, 'must be empty or a public token (pk.), because the app embeds it')
    .optional(),
});
const releaseSchema = debugSchema.extend({
  API_BASE_URL: createUrlSchema(/^https$/, 'https://api.example.org (a release requires HTTPS)'),
});
const signingSchema = z.string('must be set in the environment').min(1, 'must not be empty');

const SCHEMAS_BY_BUILD_TYPE = {
  debug: debugSchema,
  'ios-release': releaseSchema,
  'android-release': releaseSchema.extend({
    ANDROID_KEYSTORE_PATH: signingSchema,
    ANDROID_KEYSTORE_PASSWORD: signingSchema,
    ANDROID_KEY_ALIAS: signingSchema,
    ANDROID_KEY_PASSWORD: signingSchema,
  }),
};

const buildType = z.enum(Object.keys(SCHEMAS_BY_BUILD_TYPE)).parse(process.argv[2]);
// Metro sets the same value, which selects .env.development or .env.production.
process.env.NODE_ENV = buildType === 'debug' ? 'development' : 'production';
const result = SCHEMAS_BY_BUILD_TYPE[buildType].safeParse({
  ...process.env,
  ...readBuildSettings(),
});
for (const { path, message } of result.error?.issues ?? []) {
  console.error(`error: ${path[0]} ${message}`);
  process.exitCode = 1;
}
