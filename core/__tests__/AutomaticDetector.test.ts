import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { generateTrackPoints } from '@goodspoke/dev/simulator/trackPoints';
import {
  AutomaticDetector,
  BUNDLED_TRAIL,
  HOUR_MS,
  MINUTE_MS,
  offsetCoordinate,
  RideScorer,
  SECOND_MS,
  TrailIndex,
} from '../src';

const trailIndex = new TrailIndex(BUNDLED_TRAIL);
const START_METERS = 2000;

function getPosition(startMeters, eastOffsetMeters = 0) {
  return generateTrackPoints(0, { startMeters, eastOffsetMeters, distanceMeters: 0 })[0];
}

/** A receiver with 100 m fixes on balanced accuracy and 8 m on high, and Gaussian position error. */
class Receiver {
  detector = new AutomaticDetector(() => trailIndex);
  timeMs = 0;
  highAccuracyMs = 0;
  scorers = [];

  constructor({ seed = 1, highAccuracyM = 8, errorCorrelation = 0.98 } = {}) {
    Object.assign(this, { getRandom: createSeededRandom(seed), highAccuracyM, errorCorrelation });
    this.error = [0, 0];
  }

  getGaussian() {
    return Math.sqrt(-2 * Math.log(this.getRandom())) * Math.cos(2 * Math.PI * this.getRandom());
  }

  emitFix(position, intervalMs = SECOND_MS) {
    const isHigh = this.detector.accuracy === 'high';
    this.timeMs += intervalMs;
    if (isHigh) this.highAccuracyMs += intervalMs;
    const accuracyM = isHigh ? this.highAccuracyM : 100;
    this.error = this.error.map(
      (value) =>
        value * this.errorCorrelation +
        this.getGaussian() * Math.sqrt(1 - this.errorCorrelation ** 2),
    );
    // accuracyM is the 68% radius, which is 1.5 standard deviations per axis.
    const coordinate = offsetCoordinate(
      position,
      ...this.error.map((value) => (value * accuracyM) / 1.5),
    );
    const event = this.detector.addFix({ ...coordinate, t: this.timeMs, accuracyM, speedMs: null });
    if (event?.type === 'journey_started') {
      this.scorers.push(new RideScorer(trailIndex, event.startedAtMs));
      event.points.forEach((point) => this.scorers.at(-1).addFix(point));
    }
    if (event?.type === 'journey_continued') this.scorers.at(-1).addFix(event.point);
  }

  simulateMovement(options) {
    generateTrackPoints(0, { startMeters: START_METERS, ...options }).forEach((point) =>
      this.emitFix(point),
    );
  }

  simulateStop(durationMs, getStopPosition) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 2 * SECOND_MS) {
      this.emitFix(getStopPosition(), 2 * SECOND_MS);
    }
  }

  listJourneyMeters() {
    return this.scorers
      .flatMap((scorer) => scorer.buildJourneys())
      .map((journey) => journey.trailMeters);
  }
}

function listEvents(detector, points) {
  return points
    .map((point) => detector.addFix(point))
    .filter((event) => event && event.type !== 'journey_continued');
}

describe('start and end', () => {
  const createPoints = (options) =>
    generateTrackPoints(0, { startMeters: START_METERS, intervalMs: 6 * SECOND_MS, ...options });
  let detector;
  beforeEach(() => {
    detector = new AutomaticDetector(() => trailIndex);
  });

  test('starts on the third consecutive cycling fix and includes all three', () => {
    const points = createPoints({ distanceMeters: 60 });
    expect(points.map((point) => detector.addFix(point))).toEqual([
      null,
      null,
      { type: 'journey_started', startedAtMs: 0, points },
    ]);
    expect(detector.accuracy).toBe('high');
  });

  test('a fix that does not qualify restarts the count', () => {
    const points = createPoints({ distanceMeters: 150 });
    points[2].accuracyM = 50;
    expect(listEvents(detector, points)).toMatchObject([{ points: points.slice(3) }]);
  });

  test.each([
    ['at 25 m/s', { speedMs: 25 }],
    ['at 1.9 m/s', { speedMs: 1.9 }],
    ['150 m from the trail', { eastOffsetMeters: -150 }],
    ['with 50 m accuracy', { accuracyM: 50 }],
  ])('starts no journey %s', (_title, options) => {
    expect(listEvents(detector, createPoints({ distanceMeters: 1000, ...options }))).toEqual([]);
  });

  test('starts no journey when the reported speed is a walking speed', () => {
    const points = createPoints({ distanceMeters: 300 }).map((point) => ({
      ...point,
      speedMs: 1.4,
    }));
    expect(listEvents(detector, points)).toEqual([]);
  });

  test('ends exactly 5 minutes after the last counted segment', () => {
    const points = createPoints({ distanceMeters: 600 });
    listEvents(detector, points);
    expect(detector.advanceTime(points.at(-1).t + 5 * MINUTE_MS - 1)).toBeNull();
    expect(detector.advanceTime(points.at(-1).t + 5 * MINUTE_MS)).toEqual({
      type: 'journey_ended',
    });
    expect(detector.accuracy).toBe('balanced');
  });

  test('ends on a fix after 5 minutes of cycling off the trail', () => {
    const points = createPoints({ distanceMeters: 2400 }).map((point, index) =>
      index > 10 ? { ...point, ...offsetCoordinate(point, -200, 0) } : point,
    );
    expect(listEvents(detector, points).map((event) => event.type)).toEqual([
      'journey_started',
      'journey_ended',
    ]);
  });
});

describe.each([1, 2, 3])('accuracy switching with seed %i', (seed) => {
  const nearbyPosition = getPosition(START_METERS, -150);

  test('R20: a 5 km ride from a standstill on the trail counts at least 4.7 km', () => {
    const receiver = new Receiver({ seed });
    receiver.simulateMovement({ distanceMeters: 5000 });
    expect(receiver.listJourneyMeters()).toHaveLength(1);
    expect(receiver.listJourneyMeters()[0]).toBeGreaterThanOrEqual(4700);
  });

  test.each([0.98, 0])(
    'R20: a 5 km walk at 1.4 m/s with errorCorrelation %d starts no journey',
    (errorCorrelation) => {
      const receiver = new Receiver({ seed, errorCorrelation });
      receiver.simulateMovement({ distanceMeters: 5000, speedMs: 1.4 });
      expect(receiver.scorers).toHaveLength(0);
    },
  );

  test.each([
    ['slow drift', {}],
    ['uncorrelated error', { errorCorrelation: 0 }],
    ['no satellite fix indoors', { highAccuracyM: 100 }],
  ])(
    'R20: 8 stationary hours near the trail with %s use high accuracy under 5%% of the time',
    (_title, options) => {
      const receiver = new Receiver({ seed, ...options });
      receiver.simulateStop(8 * HOUR_MS, () => nearbyPosition);
      expect(receiver.highAccuracyMs / receiver.timeMs).toBeLessThan(0.05);
      expect(receiver.scorers).toHaveLength(0);
    },
  );

  test('backs off from a constant wrong balanced position, and still detects the next ride', () => {
    const receiver = new Receiver({ seed });
    const wrongPosition = getPosition(START_METERS - 900);
    receiver.emitFix(nearbyPosition);
    receiver.simulateStop(4 * HOUR_MS, () =>
      receiver.detector.accuracy === 'high' ? nearbyPosition : wrongPosition,
    );
    expect(receiver.highAccuracyMs / receiver.timeMs).toBeLessThan(0.05);
    receiver.simulateMovement({ distanceMeters: 5000 });
    expect(receiver.listJourneyMeters()[0]).toBeGreaterThan(4400);
  });

  test('a 12-hour day with two 20-minute rides uses high accuracy for under 60 minutes', () => {
    const receiver = new Receiver({ seed });
    const simulateApproach = (from, to) =>
      receiver.simulateMovement({ route: [from, to], startMeters: 0, distanceMeters: 1490 });
    const startMeters = 1000;
    const endMeters = startMeters + 6000;
    const distantPosition = getPosition(startMeters, -1500);
    for (let rideIndex = 0; rideIndex < 2; rideIndex++) {
      receiver.simulateStop(5.5 * HOUR_MS, () => distantPosition);
      simulateApproach(distantPosition, getPosition(startMeters));
      receiver.simulateMovement({ startMeters, distanceMeters: 6000 });
      simulateApproach(getPosition(endMeters), getPosition(endMeters, -1500));
    }
    expect(receiver.timeMs / HOUR_MS).toBeCloseTo(12, 1);
    expect(receiver.listJourneyMeters().map((meters) => meters / 6000)).toEqual([
      expect.closeTo(1, 1),
      expect.closeTo(1, 1),
    ]);
    expect(receiver.highAccuracyMs).toBeLessThan(60 * MINUTE_MS);
  });
});
