import { createTestDatabase } from '../../test/support/testDatabase';
import { createDatabase } from '../src/db/database';
import { createPool } from '../src/db/pool';
import { createLogger } from '../src/logger';

const JOB = { kind: 'data_export', userId: 'user' };
let pool;
let database;

beforeEach(async () => {
  pool = createPool((await createTestDatabase()).databaseUrl, createLogger('silent'));
  database = createDatabase(pool);
});
afterEach(() => pool.end());

test('a job rolls back with its transaction', async () => {
  const transaction = database.runTransaction(async ({ mailJobs }) => {
    await mailJobs.enqueueJob(JOB);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');
  expect(await database.mailJobs.claimJobs(5)).toEqual([]);
});

test('a claimed job is released after its timeout, and leaves no row when deleted', async () => {
  const { mailJobs } = database;
  await mailJobs.enqueueJob(JOB);
  const [{ id }] = await mailJobs.claimJobs(5);
  expect(await mailJobs.claimJobs(5)).toEqual([]);

  await pool.query("UPDATE pgboss.job SET started_on = now() - interval '3 minutes'");
  await mailJobs.releaseTimedOutJobs();
  await pool.query('UPDATE pgboss.job SET start_after = now()');
  expect(await mailJobs.claimJobs(5)).toMatchObject([{ id, data: JOB }]);
  await mailJobs.deleteJob(id);
  expect((await pool.query('SELECT FROM pgboss.job')).rowCount).toBe(0);
});
