import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { FaultSchedule, NETWORK_FAULTS } from './support/FaultSchedule';

const SEEDS_PER_TEST = 25;
const STEP_COUNT = 5;
const api = startApiForEachTest(createFakeApi);
afterEach(() => jest.restoreAllMocks());

async function checkSchedule(seed) {
  // Seeds the retry jitter.
  jest.spyOn(Math, 'random').mockImplementation(createSeededRandom(seed));
  const schedule = new FaultSchedule(api, seed);
  await schedule.runSchedule(STEP_COUNT);
  const { app, user, rides } = schedule;
  const { journeys } = await user.getJson('/journeys');
  const describeJourney = (journey) => ({
    rideIndex: schedule.findRideIndex(journey),
    status: journey.status,
    // A kill before an automatic start loses up to two of the ride's eight 150 m segments.
    isComplete:
      journey.trailKm > (journey.source === 'auto' ? 0.88 : 1.18) && journey.trailKm <= 1.2,
  });
  const expectedJourneys = rides
    .flatMap(({ isKept }, rideIndex) =>
      isKept ? { rideIndex, status: 'synced', isComplete: true } : [],
    )
    .reverse();

  expect({
    seed,
    server: journeys.map(describeJourney),
    phone: (await app.listJourneys(user)).map(describeJourney),
    totals: (await user.getJson('/me/stats')).monthTotals,
    recordings: await app.services.recordings.listByUser(user.id),
    deletionIds: await app.services.journeys.listQueuedDeletionIds(user.id),
  }).toEqual({
    seed,
    server: expectedJourneys,
    phone: expectedJourneys,
    totals: expect.objectContaining({
      journeyCount: expectedJourneys.length,
      km: expect.closeTo(
        journeys.reduce((sum, journey) => sum + journey.trailKm, 0),
        3,
      ),
    }),
    recordings: [],
    deletionIds: [],
  });
  app.appProcess.killProcess();
  return schedule.injectedFaults;
}

test.each(
  Array.from({ length: 200 / SEEDS_PER_TEST }, (_value, index) => index * SEEDS_PER_TEST + 1),
)(
  `every kept ride counts exactly once in ${SEEDS_PER_TEST} fault schedules from seed %i`,
  async (firstSeed) => {
    const faults = [];
    for (let seed = firstSeed; seed < firstSeed + SEEDS_PER_TEST; seed++) {
      faults.push(...(await checkSchedule(seed)));
    }
    expect(new Set(faults)).toEqual(new Set([...NETWORK_FAULTS, 'kill', 'deletion']));
  },
);
