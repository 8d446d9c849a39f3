import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { toIsoString } from '@goodspoke/core';
import { runQuery } from '@goodspoke/dev/server/databases';
import { SmtpInbox } from '@goodspoke/dev/server/SmtpInbox';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import supertest from 'supertest';
import { runScript } from '../../test/support/runScript';
import { SERVER_ENVIRONMENT, startServerProcess } from '../../test/support/serverProcess';
import { createTestDatabase } from '../../test/support/testDatabase';
import { TEST_START_TIME_MS } from '../../test/support/testTime';

const temporaryDirectory = mkdtempSync(path.join(os.tmpdir(), 'goodspoke-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeGpxFile(fileName, points) {
  const filePath = path.join(temporaryDirectory, fileName);
  const elements = points.map(
    ({ lat, lon, t }) => `<trkpt lat="${lat}" lon="${lon}"><time>${toIsoString(t)}</time></trkpt>`,
  );
  writeFileSync(filePath, `<gpx><trk><trkseg>${elements.join('')}</trkseg></trk></gpx>`);
  return filePath;
}

const ridePath = writeGpxFile(
  'ride.gpx',
  generateTrackPoints(TEST_START_TIME_MS, { distanceMeters: 3000 }),
);

test('journey:score prints the journeys as JSON', async () => {
  const { stdout } = await runScript('server/src/cli/scoreJourney.ts', [ridePath]);
  expect(JSON.parse(stdout).journeys).toEqual([
    {
      startedAt: toIsoString(TEST_START_TIME_MS),
      endedAt: expect.any(String),
      totalKm: expect.closeTo(3, 1),
      trailKm: expect.closeTo(3, 1),
    },
  ]);
});

test('the server names every invalid variable and no value', async () => {
  const { exitCode, stderr } = await runScript('server/src/main.ts', [], {
    DATABASE_URL: '',
    JWT_SECRET: 'short-secret',
    SMTP_URL: '',
    MAIL_FROM: '',
  });
  expect(exitCode).toBe(1);
  expect(stderr).toMatch(
    /DATABASE_URL is required; JWT_SECRET must have at least 32 characters; SMTP_URL is required; MAIL_FROM is required/,
  );
  expect(stderr).not.toContain('short-secret');
});

test('after trail:import the server serves requests, and it exits on SIGTERM', async () => {
  const { databaseUrl } = await createTestDatabase({ isMigrated: false });
  const environment = { ...SERVER_ENVIRONMENT, DATABASE_URL: databaseUrl };
  expect(
    (await runScript('server/src/cli/importTrail.ts', [ridePath], environment)).stdout,
  ).toMatch(/^Published 1 segment, 3\.0\d km/);
  expect(
    await runScript('server/src/cli/importTrail.ts', [writeGpxFile('empty.gpx', [])], environment),
  ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no line') });
  expect((await runQuery(databaseUrl, 'SELECT FROM trail_versions')).rowCount).toBe(1);

  const inbox = new SmtpInbox();
  await inbox.startServer();
  try {
    const server = await startServerProcess({ ...environment, SMTP_URL: inbox.url });
    const response = await supertest(server.baseUrl)
      .get('/health')
      .catch((error) => error);
    expect(await server.stopProcess('SIGTERM')).toEqual([0, null]);
    expect(response.status).toBe(204);
  } finally {
    await inbox.stopServer();
  }
});

test.each([
  ['xmlElementCount 500001 exceeds', '.gpx', () => `<gpx>${'<rte/>'.repeat(3e6)}</gpx>`],
  ['no line', '.gpx', () => `<gpx>${`<rte a="${'x'.repeat(1000)}"/>`.repeat(2e4)}</gpx>`],
  ['xmlEntityErrorCount', '.gpx', () => `<gpx>${'& '.repeat(1e7)}</gpx>`],
  [
    'pointCount',
    '.kml',
    () => `<LineString><coordinates>${'0,1 '.repeat(5e6)}</coordinates></LineString>`,
  ],
  [
    'jsonValueCount',
    '.geojson',
    () => `{"type":"LineString","coordinates":[${'[0,1],'.repeat(34e5)}0]}`,
  ],
])(
  'a worst-case file is refused with "%s" in a 512 MB heap',
  async (expectedMessage, extension, buildText) => {
    const trailPath = path.join(temporaryDirectory, `large${extension}`);
    writeFileSync(trailPath, buildText());
    expect(
      await runScript('server/src/cli/scoreJourney.ts', [ridePath, '--trail', trailPath], {
        NODE_OPTIONS: '--max-old-space-size=512',
      }),
    ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining(expectedMessage) });
  },
);

test('a GPX file with 100,000 points and sensor data is read in a 512 MB heap', async () => {
  const trailPath = path.join(temporaryDirectory, 'sensors.gpx');
  const children =
    '<ele>1</ele><time>2027-06-15T08:00:00Z</time><extensions><hr>120</hr><cad>80</cad></extensions>';
  const points = Array.from(
    { length: 100_000 },
    (_value, index) => `<trkpt lat="${50 + index / 1e5}" lon="0">${children}</trkpt>`,
  );
  writeFileSync(trailPath, `<gpx><trk><trkseg>${points.join('\n')}</trkseg></trk></gpx>`);
  expect(
    await runScript('server/src/cli/scoreJourney.ts', [ridePath, '--trail', trailPath], {
      NODE_OPTIONS: '--max-old-space-size=512',
    }),
  ).toMatchObject({ exitCode: 0, stderr: '' });
});
