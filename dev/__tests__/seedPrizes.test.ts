import { listAdminMonths } from '@goodspoke/server/src/services/adminMonths';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createRealApi } from '../../test/support/realApi';
import { createTestChallenge } from '../../test/support/testChallenge';
import { createTestUser } from '../../test/support/testUsers';
import { seedPrizes } from '../demo/seedPrizes';

const api = startApiForEachTest(createRealApi);

test.each([
  ['2027-06-03T22:59:00Z', '2027-04'],
  ['2027-06-03T23:00:00Z', '2027-05'],
])('at %s, leaves only %s ready to draw and no mail queued', async (now, expectedMonth) => {
  const organiser = await createTestUser(api, { role: 'admin' });
  await createTestChallenge(api, { month: '2027-02', targetKm: 10 });
  api.clock.setTime('2027-02-10T12:00:00Z');
  await organiser.uploadJourney(10);
  api.clock.setTime(now);
  await seedPrizes(api.dependencies, { organiser });

  expect(await api.dependencies.database.mailJobs.claimJobs(1)).toEqual([]);
  const { months, dueTasks } = await listAdminMonths(api.dependencies);
  expect(dueTasks.filter(({ kind }) => kind !== 'set_target')).toEqual([
    { kind: 'run_draw', month: expectedMonth, draw: 'top20' },
    { kind: 'run_draw', month: expectedMonth, draw: 'min10km' },
  ]);
  expect(months.find(({ month }) => month === '2027-02').payment.amountGbp).toBe(1);
  expect((await organiser.getJson('/prizes')).pastWinners).toHaveLength(4);
});
