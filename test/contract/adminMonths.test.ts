import { adminMonthListSchema } from '@goodspoke/core';
import { createDrawOrganiser, createEntrants } from '../support/testPrizes';
import { describeContract } from './describeContract';

const CHALLENGE = { targetKm: 10, charityName: 'Harbour Hospice', charityBlurb: '', ratePerKm: 2 };
const PAYMENT = { amountGbp: 20, paymentDate: '2027-06-15', paymentReference: 'BACS 1' };

describeContract('/admin/months', (api) => {
  let organiser;
  beforeEach(async () => {
    organiser = await createDrawOrganiser(api);
  });

  const putChallenge = (fields = {}, month = '2027-06') =>
    organiser.put(`/admin/months/${month}`, { ...CHALLENGE, ...fields });
  const putPayment = (fields = {}) =>
    organiser.put('/admin/months/2027-06/donation', { ...PAYMENT, ...fields });

  test('accepts numbers as people type them and rejects invalid input', async () => {
    expect((await putPayment().expect(409)).body.error.code).toBe('challenge_not_set');
    await putChallenge({ targetKm: '5,000 km', ratePerKm: '£0.10' }).expect(200);
    await putPayment({ amountGbp: '£1,250.50' }).expect(200);

    for (const fields of [{ targetKm: 0 }, { ratePerKm: '10p' }, { charityName: ' ' }]) {
      await putChallenge(fields).expect(400);
    }
    await putChallenge({}, '2027-13').expect(400);
    for (const paymentDate of ['2027-06-16', '2027-02-30', '0000-01-01']) {
      await putPayment({ paymentDate }).expect(400);
    }
    await putPayment({ amountGbp: '1.255' }).expect(400);

    expect(await organiser.getJson('/admin/months/2027-06')).toMatchObject({
      targetKm: 5000,
      ratePerKm: 0.1,
      donationGbp: 500,
      payment: { ...PAYMENT, amountGbp: 1250.5 },
    });
  });

  test('evaluates a target on save; only raising it above the total clears it', async () => {
    const [first, second] = await createEntrants(api, [6, 6]);
    const saveTarget = async (targetKm) => (await putChallenge({ targetKm })).body.targetReachedAt;
    const reachedAt = second.journey.endedAt;
    expect(await saveTarget(10)).toBe(reachedAt);
    api.clock.advanceTime(1000);
    expect(await saveTarget(12)).toBe(reachedAt);

    await first.delete(`/journeys/${first.journey.id}`);
    expect(await saveTarget(12)).toBe(reachedAt);
    expect(await saveTarget(11)).toBe(reachedAt);
    expect(await saveTarget(11.5)).toBeNull();
  });

  test('lists each due task until it is done', async () => {
    const listTasks = async () =>
      adminMonthListSchema
        .parse(await organiser.getJson('/admin/months'))
        .dueTasks.map(({ month, kind, draw = '' }) => `${month} ${kind} ${draw}`.trim());
    const listSetupTasks = (...months) =>
      months.flatMap((month) =>
        ['set_target', 'add_prizes top20', 'add_prizes min10km'].map((task) => `${month} ${task}`),
      );
    expect(await listTasks()).toEqual(listSetupTasks('2027-06', '2027-07'));

    await putChallenge();
    await organiser.createPrize();
    expect(await listTasks()).toEqual(['2027-06 add_prizes min10km', ...listSetupTasks('2027-07')]);

    await createEntrants(api, [10]);
    api.clock.setTime('2027-07-04T09:00:00Z');
    const setupTasks = listSetupTasks('2027-07', '2027-08');
    expect(await listTasks()).toEqual([
      '2027-06 run_draw top20',
      '2027-06 record_donation',
      ...setupTasks,
    ]);

    await organiser.closeMonthAndDraw();
    await putPayment();
    expect(await listTasks()).toEqual(setupTasks);
  });
});
