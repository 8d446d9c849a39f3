import { gzipSync } from 'node:zlib';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { encodeRequest, sendRequest } from '../../test/contract/routeRequests';
import { createRealApi } from '../../test/support/realApi';
import { SERVER_ENVIRONMENT, startServerProcess } from '../../test/support/serverProcess';
import { createTestUser } from '../../test/support/testUsers';

const HEAP_LIMIT_MEGABYTES = 512;
const BODY_MEGABYTES = HEAP_LIMIT_MEGABYTES + 8;
const MEGABYTE_OF_SPACES = Buffer.alloc(2 ** 20, ' ');

// The process uses real time, so tokens must too.
const api = startApiForEachTest(() => createRealApi({ clock: new FakeClock() }));

/** Streams `request.body` with BODY_MEGABYTES of spaces inserted before `marker`. */
function padRequest(request, marker) {
  async function* generateChunks() {
    const index = request.body.indexOf(marker);
    yield request.body.subarray(0, index);
    yield* Array(BODY_MEGABYTES).fill(MEGABYTE_OF_SPACES);
    yield request.body.subarray(index);
  }
  return { ...request, body: generateChunks(), duplex: 'half', redirect: 'error', window: null };
}

test('a process with a 512 MB heap refuses larger bodies and keeps serving', async () => {
  const user = await createTestUser(api, { role: 'admin' });
  // Skips rendering the starter guide's images at start-up.
  await api.dependencies.database.guide.markStarterInstalled();
  const { baseUrl, stopProcess } = await startServerProcess({
    ...SERVER_ENVIRONMENT,
    DATABASE_URL: api.databaseUrl,
    SMTP_URL: api.inbox.url,
    JWT_SECRET: api.dependencies.config.jwtSecret,
    NODE_OPTIONS: `--max-old-space-size=${HEAP_LIMIT_MEGABYTES}`,
  });
  const buildRequest = (route, content) =>
    encodeRequest({ ...api, baseUrl }, route, { user, ...content });
  const jsonRequest = buildRequest('PUT /me', { body: { displayName: 'Sam' } });
  const cases = [
    [padRequest(jsonRequest, 'Sam'), 'body_too_large'],
    [
      {
        ...jsonRequest,
        headers: { ...jsonRequest.headers, 'Content-Encoding': 'gzip' },
        body: Buffer.concat(Array(BODY_MEGABYTES).fill(gzipSync(MEGABYTE_OF_SPACES))),
      },
      'body_too_large',
    ],
    [
      padRequest(buildRequest('POST /admin/images', { file: Buffer.from('JFIF') }), 'JFIF'),
      'image_file_too_large',
    ],
  ];
  try {
    for (const [request, expectedCode] of cases) {
      expect(await sendRequest(request)).toMatchObject({
        status: 413,
        text: expect.stringContaining(expectedCode),
      });
    }
    expect((await sendRequest(jsonRequest)).status).toBe(200);
  } finally {
    await stopProcess('SIGKILL');
  }
});
