import { createRealApi } from '../../test/support/realApi';
import { runScript } from '../../test/support/runScript';
import { createTestDatabase } from '../../test/support/testDatabase';
import { createTestUser } from '../../test/support/testUsers';
import { runQuery } from '../server/databases';

test('dev:reset seeds an empty database', async () => {
  const { databaseUrl } = await createTestDatabase({ isMigrated: false });
  expect(await runScript('dev/server/reset.ts', [], { DATABASE_URL: databaseUrl })).toMatchObject({
    exitCode: 0,
    stderr: '',
  });
  expect((await runQuery(databaseUrl, 'SELECT FROM users')).rowCount).toBe(60);
  expect(
    (await runQuery(databaseUrl, "SELECT FROM journeys WHERE status = 'synced'")).rowCount,
  ).toBeGreaterThan(1000);
}, 180_000);

test('dev:reset refuses a database with accounts that it did not create', async () => {
  const api = await createRealApi();
  const user = await createTestUser(api);
  expect(
    await runScript('dev/server/reset.ts', [], { DATABASE_URL: api.databaseUrl }),
  ).toMatchObject({ exitCode: 1, stderr: expect.stringContaining('did not create') });
  await user.get('/me').expect(200);
  await api.stopServer();
});
