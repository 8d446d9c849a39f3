import { DAY_MS, HOUR_MS, listTrailPolylines, measureLineMeters, type User } from '@goodspoke/core';
import type { Dependencies } from '@goodspoke/server/src/dependencies';
import { uploadJourney } from '@goodspoke/server/src/services/journeys';
import { loadTrail } from '@goodspoke/server/src/services/trails';
import { TEST_LOGINS } from '../protocol';
import { buildLapRoute } from '../simulator/lapRoute';
import { freezeClock } from './demoTime';
import { buildJourneyUpload } from './journeyUpload';
import { createSeededRandom } from './random';

/** High enough that the captain's Stats and History have rides in every month. */
const CAPTAIN_DAILY_PROBABILITY = 0.3;

/** Uploads at most one journey per user per day through the real service, in date order. */
export async function seedJourneys(dependencies: Dependencies, users: User[]): Promise<void> {
  const getRandom = createSeededRandom(1);
  const nowMs = dependencies.clock.getTimeMs();
  const route = buildLapRoute(listTrailPolylines((await loadTrail(dependencies)).trail));
  const lapMeters = measureLineMeters(route);
  const riders = users.map(({ id, createdAt, authSubject }) => ({
    id,
    createdAtMs: Date.parse(createdAt),
    dailyProbability:
      authSubject === TEST_LOGINS.captain ? CAPTAIN_DAILY_PROBABILITY : 0.08 + 0.12 * getRandom(),
  }));

  for (
    let dayStartMs = Math.min(...riders.map((rider) => rider.createdAtMs));
    dayStartMs < nowMs;
    dayStartMs += DAY_MS
  ) {
    const activeRiders = riders.filter(
      (rider) => rider.createdAtMs <= dayStartMs && getRandom() < rider.dailyProbability,
    );
    await Promise.all(
      activeRiders.map(async (rider) => {
        const upload = buildJourneyUpload(
          Math.round(dayStartMs + (7 + 10 * getRandom()) * HOUR_MS),
          {
            route,
            distanceMeters: Math.round(4000 + 45_000 * getRandom() ** 3),
            startMeters: getRandom() < 0.4 ? 0 : getRandom() * lapMeters,
            speedMs: 3.5 + 3 * getRandom(),
          },
        );
        const endedAtMs = Date.parse(upload.endedAt);
        if (endedAtMs < nowMs) {
          await uploadJourney(freezeClock(dependencies, endedAtMs), rider.id, upload);
        }
      }),
    );
  }
}
