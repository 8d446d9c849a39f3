import { startApiForEachTest } from '../../test/contract/describeContract';
import { expectExactTotals } from '../../test/support/expectExactTotals';
import { createRealApi } from '../../test/support/realApi';
import { createTestTeam } from '../../test/support/testTeams';
import { createTestUser } from '../../test/support/testUsers';
import { createUserWithHistory } from '../../test/support/userWithHistory';
import { waitUntil } from '../../test/support/waitUntil';
import { endMembership } from '../src/services/memberships';
import { lockAndReadUser } from '../src/services/users';

const api = startApiForEachTest(createRealApi);

/** Searches every table of every schema, so that a table added later is covered too. */
async function listTablesContaining(text) {
  const { rows } = await api.pool.query(
    `SELECT format('%I.%I', schemaname, tablename) AS "tableName" FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const tableNames = [];
  for (const { tableName } of rows) {
    const { rowCount } = await api.pool.query(
      `SELECT FROM ${tableName} AS source_row, json_each_text(to_json(source_row)) AS field
       WHERE strpos(field.value, $1) > 0`,
      [text],
    );
    if (rowCount > 0) tableNames.push(tableName);
  }
  return tableNames;
}

test("no table holds a deleted user's name, addresses, weight or paths", async () => {
  const { user, journeys } = await createUserWithHistory(api);
  // With SMTP down, the export stays in the mail queue.
  await api.inbox.stopServer();
  await user.post('/me/export').expect(202);
  const personalValues = [
    user.displayName,
    user.authSubject,
    user.email,
    String(user.weightKg),
    ...journeys.map(({ polyline }) => polyline),
  ];
  for (const value of personalValues) expect(await listTablesContaining(value)).not.toEqual([]);

  await user.delete('/me').expect(204);
  for (const value of personalValues) expect(await listTablesContaining(value)).toEqual([]);
  // A queued mail job keeps the id until its next attempt discards it.
  expect(
    (await listTablesContaining(user.id)).filter((name) => !name.startsWith('pgboss.')),
  ).toEqual([]);
  await expectExactTotals(api.pool);
});

test('succeeds while another transaction deletes a former team', async () => {
  const [captain, user] = [await createTestUser(api), await createTestUser(api)];
  await createTestTeam([captain, user]);
  await user.uploadJourney(2);
  await user.post('/teams/leave').expect(204);

  let deletionStatus;
  await api.dependencies.database.runTransaction(async (transaction) => {
    await endMembership(
      transaction,
      await lockAndReadUser(transaction, captain.id),
      api.clock.getTimeMs(),
    );
    deletionStatus = user.delete('/me').then(({ status }) => status);
    await waitUntil(async () => {
      const { rowCount } = await api.pool.query(
        "SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'",
      );
      return rowCount > 0;
    });
  });
  expect(await deletionStatus).toBe(204);
  await expectExactTotals(api.pool);
});
