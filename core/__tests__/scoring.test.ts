import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import {
  buildUploadPath,
  BUNDLED_TRAIL,
  classifySegment,
  decodePolyline,
  HOUR_MS,
  MAX_POLYLINE_VERTEX_COUNT,
  MINUTE_MS,
  offsetCoordinate,
  RideScorer,
  TrailIndex,
} from '../src';

const trailIndex = new TrailIndex(BUNDLED_TRAIL);
const START_MS = Date.parse('2027-06-15T08:00:00Z');

/** Concatenates ride parts; each continues from the previous one after `gapMs`. */
function generateRide(...parts) {
  let points = [];
  let routeMeters = 0;
  for (const { gapMs = 0, startMeters = routeMeters, ...options } of parts) {
    points = points.concat(
      generateTrackPoints((points.at(-1)?.t ?? START_MS) + gapMs, { startMeters, ...options }),
    );
    routeMeters = startMeters + options.distanceMeters;
  }
  return points;
}

function scorePoints(points, startedAtMs = points[0].t) {
  const scorer = new RideScorer(trailIndex, startedAtMs);
  points.forEach((point) => scorer.addFix(point));
  return scorer.buildJourneys();
}

function expectWithinOnePercent(actual, expected) {
  expect(Math.abs(actual - expected)).toBeLessThanOrEqual(expected / 100);
}

test('R1: fixes alternating between two points 3 m apart earn nothing', () => {
  const [origin] = generateRide({ distanceMeters: 0 });
  const points = Array.from({ length: 600 }, (_value, index) => ({
    ...origin,
    ...offsetCoordinate(origin, (index % 2) * 3, 0),
    t: START_MS + index * 1000,
  }));
  expect(scorePoints(points)).toEqual([]);
});

test.each([0, 300])('R2: a (0, 0) fix at index %i adds no distance and is not drawn', (index) => {
  const points = generateRide({ distanceMeters: 3000 });
  points[index] = { ...points[index], lat: 0, lon: 0 };
  const [journey] = scorePoints(points);
  expectWithinOnePercent(journey.trailMeters, 3000);
  expectWithinOnePercent(journey.totalMeters, 3000);
  expect(
    journey.displayPolylines
      .flatMap(decodePolyline)
      .filter((vertex) => !trailIndex.isOnTrail(vertex)),
  ).toEqual([]);
});

test('R3: a stretch at 25 m/s is not counted', () => {
  const [journey] = scorePoints(
    generateRide(
      { distanceMeters: 3000 },
      { distanceMeters: 3000, speedMs: 25 },
      { distanceMeters: 1000 },
    ),
  );
  expectWithinOnePercent(journey.trailMeters, 4000);
  expectWithinOnePercent(journey.uncountedMeters.above_max_speed, 3000);
});

test('R4: a signal gap across the loop is not counted', () => {
  const [journey] = scorePoints(
    generateRide(
      { distanceMeters: 1000, startMeters: 17_000 },
      { distanceMeters: 1000, startMeters: 28_000, gapMs: 15 * MINUTE_MS },
    ),
  );
  expect(journey.trailMeters).toBeGreaterThan(1980);
  expect(journey.trailMeters).toBeLessThanOrEqual(2200);
});

test('a short signal gap along the trail is counted', () => {
  const [journey] = scorePoints(
    generateRide(
      { distanceMeters: 2000 },
      { distanceMeters: 800, startMeters: 2200, gapMs: 40_000 },
    ),
  );
  expectWithinOnePercent(journey.trailMeters, 3000);
});

test('R5: the upload path has no vertex away from the trail', () => {
  const [junction] = generateRide({ distanceMeters: 0, startMeters: 3000 });
  const route = [offsetCoordinate(junction, -801, 0), junction];
  const [journey] = scorePoints(
    generateRide({ route, distanceMeters: 800 }, { distanceMeters: 4000, startMeters: 3000 }),
  );
  expect(
    decodePolyline(journey.polyline).filter((vertex) => !trailIndex.isWithinRadius(vertex, 41)),
  ).toEqual([]);
  expectWithinOnePercent(journey.totalMeters, 4800);
  expect(journey.endPlace).toBe('Newport');
});

test('R8: a ride across the October clock change lasts 20 minutes', () => {
  const [journey] = scorePoints(
    generateTrackPoints(Date.parse('2027-10-31T00:50Z'), { distanceMeters: 6000 }),
  );
  expectWithinOnePercent(journey.endedAtMs - journey.startedAtMs, 20 * MINUTE_MS);
  expectWithinOnePercent(journey.trailMeters, 6000);
});

test.each([
  ['7 hours of riding', [{ distanceMeters: 126_000 }], [108_000, 18_000]],
  [
    'a 12-hour stop',
    [{ distanceMeters: 18_000 }, { distanceMeters: 18_000, gapMs: 12 * HOUR_MS }],
    [18_000, 18_000],
  ],
])('R10: %s gives two journeys', (_title, parts, expectedMeters) => {
  const journeys = scorePoints(generateRide(...parts));
  expect(journeys).toHaveLength(2);
  journeys.forEach((journey, index) => {
    expectWithinOnePercent(journey.trailMeters, expectedMeters[index]);
    expect(journey.endedAtMs - journey.startedAtMs).toBeLessThanOrEqual(6 * HOUR_MS);
  });
});

test('drops the empty part when the first fix arrives over 6 hours after the start', () => {
  expect(
    scorePoints(generateRide({ distanceMeters: 1000 }), START_MS - 7 * HOUR_MS).map(
      (journey) => journey.startedAtMs,
    ),
  ).toEqual([START_MS]);
});

test('credits a straight stretch that is ridden back and forth', () => {
  const [from, to] = generateRide({ distanceMeters: 200, startMeters: 2000, speedMs: 200 });
  const [journey] = scorePoints(generateRide({ route: [from, to, from], distanceMeters: 4000 }));
  expect(journey.totalMeters).toBeGreaterThan(3700);
  expectWithinOnePercent(journey.trailMeters, journey.totalMeters);
});

test.each([
  [{ t: 4000, accuracyM: 30 }, 'counted'],
  [{ t: 4000, accuracyM: 31 }, 'low_accuracy'],
  [{ t: 4000, speedMs: 15.1 }, 'above_max_speed'],
  [{ t: 4000, speedMs: -1 }, 'counted'],
  [{ t: 4000, speedMs: 0 }, 'counted'],
  [{ t: 1300 }, 'above_max_speed'],
  [{ t: 19_000 }, 'counted'],
  [{ t: 21_000 }, 'below_min_speed'],
  [{ t: 190 }, 'outlier'],
])('classifies a 20 m segment that ends with %j as %s', (fields, expectedClass) => {
  const [from, to] = generateTrackPoints(0, { distanceMeters: 20, intervalMs: 4000 });
  expect(classifySegment(trailIndex, from, { ...to, ...fields })).toBe(expectedClass);
});

test('buildUploadPath stays within MAX_POLYLINE_VERTEX_COUNT for a noisy ride', () => {
  const points = generateRide({ distanceMeters: 280_000, speedMs: 13 }).map((point, index) =>
    offsetCoordinate(point, (index % 2) * 3, 0),
  );
  const runs = points.flatMap((point, index) => (index % 2 ? [[points[index - 1], point]] : []));
  expect(buildUploadPath(runs).length).toBeLessThanOrEqual(MAX_POLYLINE_VERTEX_COUNT);
});
