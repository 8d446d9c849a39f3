import { startApiForEachTest } from '../../test/contract/describeContract';
import { expectExactTotals } from '../../test/support/expectExactTotals';
import { createRealApi } from '../../test/support/realApi';
import { createUserWithHistory } from '../../test/support/userWithHistory';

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
