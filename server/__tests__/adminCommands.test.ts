import { runQuery } from '@goodspoke/dev/server/databases';
import { runScript } from '../../test/support/runScript';
import { createTestDatabase } from '../../test/support/testDatabase';

test('admin:grant creates the account, admin:revoke demotes it, and both are audited', async () => {
  const { databaseUrl } = await createTestDatabase();
  const runCli = (name, email) =>
    runScript(`server/src/cli/${name}.ts`, [email], { DATABASE_URL: databaseUrl });
  const listRows = async (query) => (await runQuery(databaseUrl, query)).rows;

  expect(
    await Promise.all([
      runCli('grantAdmin', ' Morgan@Example.org '),
      runCli('grantAdmin', 'morgan'),
      runCli('revokeAdmin', 'typo@example.org'),
    ]),
  ).toMatchObject([
    { exitCode: 0, stdout: 'morgan@example.org now has the role admin\n' },
    { exitCode: 1, stderr: expect.stringContaining('EMAIL "morgan" is not an e-mail address') },
    { exitCode: 1, stderr: 'No account has the sign-in address typo@example.org\n' },
  ]);
  expect(await listRows('SELECT role FROM users')).toEqual([{ role: 'admin' }]);

  expect(await runCli('revokeAdmin', 'morgan@example.org')).toMatchObject({ exitCode: 0 });
  expect(
    await listRows(
      'SELECT action, role FROM audit_log JOIN users ON users.id = subject_user_id ORDER BY audit_log.id',
    ),
  ).toEqual([
    { action: 'admin_granted', role: 'rider' },
    { action: 'admin_revoked', role: 'rider' },
  ]);
});
