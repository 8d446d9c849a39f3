import { convertKmToMeters, HOUR_MS } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { createSeededRandom } from '@goodspoke/dev/demo/random';
import { createMemoryRateLimiters } from '@goodspoke/dev/server/devConfig';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { expectExactTotals } from '../../test/support/expectExactTotals';
import { createRealApi } from '../../test/support/realApi';
import { createTestTeam } from '../../test/support/testTeams';
import { createTestUser } from '../../test/support/testUsers';
import { ALL_TIME_PERIOD } from '../src/db/TotalRepository';
import { ApiError } from '../src/errors';
import { deleteAccount } from '../src/services/accountDeletion';
import { deleteJourney, uploadJourney } from '../src/services/journeys';
import { joinTeam, leaveTeam, removeMember } from '../src/services/memberships';
import { createTeam, renameCurrentTeam } from '../src/services/teams';

const SEED = 2027;
const OPERATION_COUNT = 2000;
/** Below the pool size, so that a slow machine causes no connection timeout. */
const WORKER_COUNT = 9;
/** Few users and teams, so that operations contend for the same rows. */
const USER_COUNT = 16;
const TEAM_NAMES = ['Team A', 'Team B', 'Team C', 'Team D'];
const TEST_TIMEOUT_MS = 180_000;

const api = startApiForEachTest(() =>
  createRealApi({ createLimiters: () => createMemoryRateLimiters(100) }),
);

/** Returns `[relativeFrequency, operation]` by name. Operations make all random choices before their first await. */
function createOperations(users, getRandom, { storedJourneys, deletedJourneyIds }) {
  const { dependencies, clock, pool } = api;
  const uploads = [];
  const selectIndex = (items) => Math.floor(getRandom() * items.length);
  const selectItem = (items) => items[selectIndex(items)];

  async function selectMembership() {
    const fraction = getRandom();
    const { rows } = await pool.query(
      'SELECT * FROM teams JOIN memberships ON team_id = teams.id WHERE left_at IS NULL',
    );
    const row = rows[Math.floor(fraction * rows.length)];
    return (
      row && {
        memberId: row.user_id,
        joinCode: row.join_code,
        captain: { id: row.captain_id, teamId: row.team_id },
      }
    );
  }

  function createUpload() {
    // Mostly recent, but up to 40 days old, to reach former teams and closed months.
    const startedAtMs = clock.getTimeMs() - Math.ceil(960 * getRandom() ** 4) * HOUR_MS;
    const distanceMeters = Math.round(300 + 2000 * getRandom());
    uploads.push({
      userId: selectItem(users).id,
      upload: buildJourneyUpload(startedAtMs, { distanceMeters }),
    });
    return uploads.at(-1);
  }

  const selectRecentUpload = (uploadCount) =>
    selectItem(uploads.slice(-uploadCount)) ?? createUpload();

  async function sendUpload({ userId, upload }) {
    const { journey, isCreated } = await uploadJourney(dependencies, userId, upload);
    if (isCreated) storedJourneys.push(journey);
  }

  async function sendDeletion({ userId, upload }) {
    await deleteJourney(dependencies, userId, upload.id);
    deletedJourneyIds.add(upload.id);
  }

  return {
    upload: [35, () => sendUpload(createUpload())],
    retry: [10, () => sendUpload(selectRecentUpload(6))],
    deleteJourney: [10, () => sendDeletion(selectRecentUpload(30))],
    createTeam: [6, () => createTeam(dependencies, selectItem(users).id, selectItem(TEAM_NAMES))],
    joinTeam: [
      20,
      async () => {
        const user = selectItem(users);
        const membership = await selectMembership();
        if (membership) await joinTeam(dependencies, user.id, membership.joinCode);
      },
    ],
    leaveTeam: [9, () => leaveTeam(dependencies, selectItem(users).id)],
    removeMember: [
      5,
      async () => {
        const membership = await selectMembership();
        if (membership) await removeMember(dependencies, membership.captain, membership.memberId);
      },
    ],
    renameTeam: [
      2,
      async () => {
        const name = selectItem(TEAM_NAMES);
        const membership = await selectMembership();
        if (membership) await renameCurrentTeam(dependencies, membership.captain, name);
      },
    ],
    deleteAccount: [
      3,
      async () => {
        const userIndex = selectIndex(users);
        await deleteAccount(dependencies, users[userIndex].id);
        users[userIndex] = await createTestUser(api);
      },
    ],
  };
}

async function expectConsistentState() {
  await expectExactTotals(api.pool);
  const { rows: teamsWithoutCaptain } = await api.pool.query(
    `SELECT id, captain_id FROM teams
     EXCEPT SELECT team_id, user_id FROM memberships WHERE left_at IS NULL`,
  );
  expect(teamsWithoutCaptain).toEqual([]);
}

test(
  '2,000 concurrent operations cause no deadlock and leave every total exact',
  async () => {
    const getRandom = createSeededRandom(SEED);
    const users = await Promise.all(Array.from({ length: USER_COUNT }, () => createTestUser(api)));
    const results = { storedJourneys: [], deletedJourneyIds: new Set() };
    const operations = createOperations(users, getRandom, results);
    const weightedOperations = Object.entries(operations).flatMap(
      ([name, [frequency, runOperation]]) => Array(frequency).fill({ name, runOperation }),
    );
    const succeededNames = new Set();
    const unexpectedErrors = [];
    let startedCount = 0;

    async function runWorker() {
      while (startedCount < OPERATION_COUNT) {
        // Deleting a user or team also deletes any wrong total of theirs, so check during the run too.
        const shouldCheckState = ++startedCount % 50 === 0;
        const { name, runOperation } =
          weightedOperations[Math.floor(getRandom() * weightedOperations.length)];
        api.clock.advanceTime(HOUR_MS);
        try {
          await runOperation();
          succeededNames.add(name);
        } catch (error) {
          if (!(error instanceof ApiError && error.status < 500)) {
            unexpectedErrors.push(`${name}: ${error.message}`);
          }
        }
        if (shouldCheckState) await expectConsistentState();
      }
    }
    await Promise.all(Array.from({ length: WORKER_COUNT }, runWorker));

    expect(unexpectedErrors).toEqual([]);
    expect(succeededNames).toEqual(new Set(Object.keys(operations)));
    await expectConsistentState();
    // Unlike the recomputation, this sum includes the journeys of deleted accounts.
    expect(await api.dependencies.database.totals.getCommunityMeters(ALL_TIME_PERIOD)).toBe(
      results.storedJourneys
        .filter(({ id, status }) => status === 'synced' && !results.deletedJourneyIds.has(id))
        .reduce((meters, { trailKm }) => meters + convertKmToMeters(trailKm), 0),
    );
  },
  TEST_TIMEOUT_MS,
);

test('expectExactTotals detects an error of one metre in each total table', async () => {
  const user = await createTestUser(api);
  await createTestTeam([user]);
  await user.uploadJourney(1);
  for (const tableName of ['user_totals', 'team_totals', 'member_totals', 'community_totals']) {
    await api.pool.query(`UPDATE ${tableName} SET meters = meters + 1`);
    await expect(expectExactTotals(api.pool)).rejects.toThrow(`${tableName} differs`);
    await api.pool.query(`UPDATE ${tableName} SET meters = meters - 1`);
  }
});
