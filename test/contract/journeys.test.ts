import { randomUUID } from 'node:crypto';
import {
  BUNDLED_TRAIL,
  DAY_MS,
  encodePolyline,
  HOUR_MS,
  offsetCoordinate,
  RideScorer,
  toIsoString,
  TrailIndex,
} from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import fc from 'fast-check';
import { TEST_START_TIME_MS } from '../support/testTime';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

const buildUpload = (km, startedAt = TEST_START_TIME_MS - 3 * HOUR_MS, options = {}) =>
  buildJourneyUpload(new Date(startedAt).getTime(), { distanceMeters: km * 1000, ...options });

/** Scores noisy ride parts as the phone does, and returns the upload. */
function scoreOnPhone(parts, seed) {
  const getRandom = createSeededRandom(seed);
  const scorer = new RideScorer(new TrailIndex(BUNDLED_TRAIL), TEST_START_TIME_MS);
  let startMeters = 0;
  for (const { noiseMeters = 0, ...options } of parts) {
    for (const point of generateTrackPoints(scorer.lastPoint?.t ?? TEST_START_TIME_MS, {
      ...options,
      startMeters,
    })) {
      scorer.addFix({
        ...point,
        ...offsetCoordinate(point, getRandom() * noiseMeters, getRandom() * noiseMeters),
      });
    }
    startMeters += options.distanceMeters;
  }
  const [{ startedAtMs, endedAtMs, polyline, totalMeters, trailMeters }] = scorer.buildJourneys();
  return {
    id: randomUUID(),
    source: 'manual',
    startedAt: toIsoString(startedAtMs),
    endedAt: toIsoString(endedAtMs),
    polyline,
    totalKm: totalMeters / 1000,
    trailKm: trailMeters / 1000,
  };
}

describeContract('/journeys', (api) => {
  let user;
  beforeEach(async () => {
    user = await createTestUser(api);
  });
  const postJourney = async (upload) => (await user.post('/journeys', upload).expect(201)).body;
  const getAllTimeTotals = async () => (await user.getJson('/me/stats')).allTimeTotals;

  test("the server's credit equals the phone's to the metre", async () => {
    const partArbitrary = fc.record({
      distanceMeters: fc.integer({ min: 200, max: 4000 }),
      speedMs: fc.constantFrom(2, 5, 9, 14, 25),
      accuracyM: fc.constantFrom(4, 8, 25, 45),
      eastOffsetMeters: fc.constantFrom(0, 0, 30, 200),
      noiseMeters: fc.integer({ min: 0, max: 12 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(partArbitrary, { minLength: 1, maxLength: 5 }),
        fc.nat(1000),
        async (parts, seed) => {
          const upload = scoreOnPhone(parts, seed);
          expect((await postJourney(upload)).trailKm).toBe(upload.trailKm);
        },
      ),
      { seed: 1, numRuns: 100 },
    );
  });

  test('R3: the server does not credit the stretch that the phone excluded for speed', async () => {
    const journey = await postJourney(
      scoreOnPhone(
        [{ distanceMeters: 3000 }, { distanceMeters: 3000, speedMs: 25 }, { distanceMeters: 1000 }],
        1,
      ),
    );
    expect(journey.trailKm).toBeCloseTo(4, 1);
  });

  test('R6: a 3 km polyline that claims 50 km earns 3 km', async () => {
    expect((await postJourney({ ...buildUpload(3), trailKm: 50 })).trailKm).toBeCloseTo(3, 1);
  });

  test('R7: a journey counts in the UK month in which it started', async () => {
    api.clock.setTime('2027-07-01T10:00Z');
    await postJourney(buildUpload(9, '2027-06-30T22:50Z'));
    await postJourney({
      ...buildUpload(2, '2027-06-30T23:30Z'),
      startedAt: '2027-06-30T16:30:00-07:00',
    });
    expect((await user.getJson('/me/stats')).totalsByMonth).toMatchObject([
      { month: '2027-06', km: 9 },
      { month: '2027-07', km: 2 },
    ]);
  });

  test('R11: repeated and parallel uploads count once', async () => {
    const upload = buildUpload(4);
    const responses = await Promise.all([1, 2, 3].map(() => user.post('/journeys', upload)));
    expect(responses.map((response) => response.status).sort()).toEqual([200, 200, 201]);
    expect(await getAllTimeTotals()).toEqual({
      km: 4,
      journeyCount: 1,
      moneySavedGbp: 1.2,
      co2SavedKg: 0.68,
      calories: 80,
    });
  });

  test.each([true, false])(
    'R12: returns 410 when journeyId has a tombstone (uploaded first: %s)',
    async (isUploaded) => {
      const upload = buildUpload(4);
      if (isUploaded) await postJourney(upload);
      await user.delete(`/journeys/${upload.id}`).expect(204);
      await user.delete(`/journeys/${upload.id}`).expect(204);
      await user.post('/journeys', upload).expect(410);
      expect(await getAllTimeTotals()).toMatchObject({ km: 0, journeyCount: 0 });
      expect((await user.getJson('/challenge/current')).communityKm).toBe(0);
    },
  );

  test('R13: an overlapping journey is rejected, and an adjacent one counts', async () => {
    const journeys = await Promise.all([postJourney(buildUpload(6)), postJourney(buildUpload(6))]);
    expect(journeys.map((journey) => journey.rejectReason).sort()).toEqual([
      'Overlaps another ride',
      null,
    ]);
    await postJourney(buildUpload(1, journeys[0].endedAt));
    expect((await getAllTimeTotals()).km).toBe(7);
  });

  test('applies each rejection rule at its threshold', async () => {
    const cases = [
      [buildUpload(0.499), 'Not on the trail'],
      [{ ...buildUpload(3), polyline: '' }, 'Not on the trail'],
      [buildUpload(3, undefined, { speedMs: 15.1 }), 'Too fast for a bike ride'],
      [buildUpload(3, TEST_START_TIME_MS + DAY_MS + 1), "Your phone's date is in the future"],
      [buildUpload(0.5, TEST_START_TIME_MS + DAY_MS), null],
    ];
    for (const [upload, expectedReason] of cases) {
      expect((await postJourney(upload)).rejectReason).toBe(expectedReason);
    }
    expect((await getAllTimeTotals()).km).toBe(0.5);
  });

  test('refuses invalid uploads without storing them', async () => {
    const upload = buildUpload(3);
    const cases = [
      [{ endedAt: toIsoString(Date.parse(upload.startedAt) + 6 * HOUR_MS + 1) }, 400],
      [{ startedAt: '2027-02-30T10:00:00Z' }, 400],
      [{ polyline: `${upload.polyline}_` }, 400],
      [{ polyline: encodePolyline([{ lat: 91, lon: 0 }]) }, 400],
      [{ polyline: '??'.repeat(20_001) }, 413],
      [
        {
          polyline: encodePolyline([
            { lat: 50, lon: 0 },
            { lat: 60, lon: 0 },
          ]),
        },
        413,
      ],
    ];
    for (const [fields, expectedStatus] of cases) {
      await user.post('/journeys', { ...upload, ...fields }).expect(expectedStatus);
    }
    expect((await user.getJson('/journeys')).journeys).toEqual([]);
  });

  test('an upload after the month closes counts in all-time totals only', async () => {
    api.clock.setTime('2027-07-03T22:59:59Z');
    expect((await postJourney(buildUpload(2, '2027-06-20T10:00Z'))).isLateUpload).toBe(false);
    api.clock.advanceTime(1000);
    expect((await postJourney(buildUpload(3, '2027-06-21T10:00Z'))).isLateUpload).toBe(true);
    expect(await user.getJson('/me/stats')).toMatchObject({
      allTimeTotals: { km: 5 },
      totalsByMonth: [{ month: '2027-06', km: 2 }],
    });
  });

  test('measures against trailVersion, or the current trail if it is unknown', async () => {
    await user.get('/trail').set('If-None-Match', `"${BUNDLED_TRAIL.version}"`).expect(304);
    const newTrail = {
      version: 'new',
      segments: [
        {
          id: 1,
          polyline: encodePolyline([
            { lat: 51, lon: 0 },
            { lat: 51.1, lon: 0 },
          ]),
        },
      ],
    };
    await api.dependencies.database.trails.publishTrail(newTrail);
    expect(await user.getJson('/trail')).toEqual(newTrail);
    expect((await postJourney({ ...buildUpload(3), trailVersion: 'unknown' })).trailKm).toBe(0);
    expect(
      (await postJourney({ ...buildUpload(3), trailVersion: BUNDLED_TRAIL.version })).trailKm,
    ).toBe(3);
  });

  test('lists newest first across pages, also with equal start times', async () => {
    for (let index = 0; index < 54; index++) {
      await postJourney(buildUpload(1, TEST_START_TIME_MS - Math.floor(index / 3) * HOUR_MS));
    }
    const firstPage = await user.getJson('/journeys?cursor=');
    const secondPage = await user.getJson(`/journeys?cursor=${firstPage.nextCursor}`);
    const sortKeys = [...firstPage.journeys, ...secondPage.journeys].map(
      (journey) => journey.startedAt + journey.id,
    );
    expect(new Set(sortKeys).size).toBe(54);
    expect(sortKeys).toEqual([...sortKeys].sort().reverse());
    expect(secondPage.nextCursor).toBeNull();
    await user.get('/journeys?cursor=invalid').expect(400);
  });

  test("a user cannot read or delete another user's journey", async () => {
    const upload = buildUpload(3);
    await postJourney(upload);
    const otherUser = await createTestUser(api);
    await otherUser.post('/journeys', upload).expect(409);
    await otherUser.delete(`/journeys/${upload.id}`).expect(404);
    expect((await otherUser.getJson('/journeys')).journeys).toEqual([]);
    expect((await getAllTimeTotals()).km).toBe(3);
  });
});
