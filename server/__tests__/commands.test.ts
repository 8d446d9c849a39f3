import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { toIsoString } from '@goodspoke/core';
import { runQuery } from '@goodspoke/dev/server/databases';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import supertest from 'supertest';
import { runScript } from '../../test/support/runScript';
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

test('the server needs trail:import, then serves requests and exits on SIGTERM', async () => {
  const { databaseUrl } = await createTestDatabase({ isMigrated: false });
  const environment = {
    DATABASE_URL: databaseUrl,
    JWT_SECRET: 'x'.repeat(32),
    SMTP_URL: 'smtp://127.0.0.1:2525',
    MAIL_FROM: 'Council <cycling@example.org>',
    PORT: '0',
    LOG_LEVEL: 'info',
  };
  expect(await runScript('server/src/main.ts', [], environment)).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining('trail:import'),
  });
  expect(
    (await runScript('server/src/cli/importTrail.ts', [ridePath], environment)).stdout,
  ).toMatch(/^Published 1 segment, 3\.0\d km/);
  expect(
    await runScript('server/src/cli/importTrail.ts', [writeGpxFile('empty.gpx', [])], environment),
  ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('no line') });
  expect((await runQuery(databaseUrl, 'SELECT FROM trail_versions')).rowCount).toBe(1);

  const serverProcess = spawn(process.execPath, ['--import', 'tsx', 'server/src/main.ts'], {
    env: { ...process.env, ...environment },
  });
  try {
    const [firstLogLine] = await once(serverProcess.stdout, 'data');
    await supertest(`http://127.0.0.1:${JSON.parse(firstLogLine).address.port}`)
      .get('/health')
      .expect(204);
  } finally {
    serverProcess.kill('SIGTERM');
  }
  expect(await once(serverProcess, 'exit')).toEqual([0, null]);
});
