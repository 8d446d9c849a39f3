import { drawDetailSchema } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { buildDrawPath, createDrawOrganiser, createEntrants } from '../support/testPrizes';
import { TEST_START_TIME_MS } from '../support/testTime';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';
import { describeContract } from './describeContract';

const listSorted = (rows, fieldName) => rows.map((row) => row[fieldName]).sort();

describeContract('draws', (api) => {
  let organiser;
  let prize;
  beforeEach(async () => {
    organiser = await createDrawOrganiser(api);
    prize = await organiser.createPrize();
  });

  test('acceptance check 9: top-20 tie', async () => {
    const leadingKm = Array.from({ length: 19 }, (_value, index) => 1.019 - index / 1000);
    const riders = await createEntrants(api, [...leadingKm, 1, 1, 0.999]);
    const preview = await organiser.getJson(buildDrawPath());
    const result = drawDetailSchema.parse(await organiser.closeMonthAndDraw());

    const expectedIds = listSorted(riders.slice(0, 21), 'id');
    expect(listSorted(result.pool, 'userId')).toEqual(expectedIds);
    expect(result).toMatchObject({ pool: preview.pool, organiserName: 'Morgan' });
    expect(expectedIds).toContain(result.prizes[0].winnerUserId);
  });

  test.each([
    ['BST', '2027-06', '2027-07-03T23:00:00.000Z'],
    ['GMT', '2027-10', '2027-11-04T00:00:00.000Z'],
  ])('runs once, from 00:00 %s on the 4th', async (_zone, month, closesAt) => {
    await organiser.createPrize({ month });
    const path = buildDrawPath('top20', month);
    api.clock.setTime(Date.parse(closesAt) - 1);
    expect(await organiser.getJson(path)).toMatchObject({ closesAt, isClosed: false });
    expect((await organiser.post(path).expect(409)).body.error.code).toBe('month_open');
    api.clock.advanceTime(1);
    expect((await organiser.post(path).expect(200)).body.drawnAt).toBe(closesAt);
    expect((await organiser.post(path).expect(409)).body.error.code).toBe('already_drawn');
  });

  test('a late upload enters no pool, and a stored pool ignores later deletions', async () => {
    const [onTimeRider, lateRider] = await createEntrants(api, [9, 9.999]);
    const buildUpload = () =>
      buildJourneyUpload(Date.parse('2027-06-30T12:00:00Z'), { distanceMeters: 1000 });
    await organiser.createPrize({ draw: 'min10km' });
    api.clock.setTime('2027-07-03T22:59:59.999Z');
    await onTimeRider.post('/journeys', buildUpload()).expect(201);
    api.clock.advanceTime(1);
    await lateRider.post('/journeys', buildUpload()).expect(201);

    const { pool } = await organiser.closeMonthAndDraw('min10km');
    expect(pool).toMatchObject([{ userId: onTimeRider.id, km: 10 }]);
    await onTimeRider.delete(`/journeys/${onTimeRider.journey.id}`).expect(204);
    await lateRider.delete(`/journeys/${lateRider.journey.id}`).expect(204);
    expect((await organiser.getJson(buildDrawPath('min10km'))).pool).toEqual(pool);
    expect((await organiser.getJson(buildDrawPath('top20'))).pool).toMatchObject([{ km: 1 }]);
  });

  test('an empty pool leaves the prizes unawarded; a draw without prizes is refused', async () => {
    expect(await organiser.closeMonthAndDraw()).toMatchObject({
      pool: [],
      prizes: [{ winnerUserId: null, winner: null }],
    });
    expect((await organiser.redrawPrize(prize)).body.error.code).toBe('prize_not_awarded');
    expect(await organiser.getJson('/prizes')).toMatchObject({
      pastWinners: [],
      pendingDrawMonth: null,
    });
    expect((await organiser.post(buildDrawPath('min10km'))).body.error.code).toBe('no_prizes');
  });

  test('with more prizes than entrants, everyone wins and is e-mailed at their contact address', async () => {
    const riders = await createEntrants(api, [1, 2]);
    await riders[0].put('/me', { email: 'contact@example.org' }).expect(200);
    await organiser.createPrize({ title: 'Cream tea' });
    await organiser.createPrize({ title: 'Ferry ticket' });
    const { prizes } = await organiser.closeMonthAndDraw();
    expect(listSorted(prizes.slice(0, 2), 'winnerUserId')).toEqual(listSorted(riders, 'id'));

    await waitUntil(() => api.inbox.messages.length === 3);
    expect(listSorted(api.inbox.messages, 'to')).toContain('contact@example.org');
    for (const { title, winner } of prizes) {
      expect(api.inbox.messages.find(({ subject }) => subject.includes(title))).toMatchObject({
        to: winner.email,
        text: expect.stringContaining('June 2027 Top 20 draw'),
      });
    }
  });

  test('marks entrants with a journey averaging under 2 or over 9 m/s', async () => {
    for (const speedMs of [1.9, 2, 9, 9.1]) {
      const rider = await createTestUser(api, { displayName: String(speedMs) });
      const upload = buildJourneyUpload(TEST_START_TIME_MS, { distanceMeters: 900, speedMs });
      await rider.post('/journeys', upload).expect(201);
    }
    const { pool } = await organiser.getJson(buildDrawPath());
    const flaggedEntries = pool.filter((entry) => entry.hasUnusualSpeed);
    expect(listSorted(flaggedEntries, 'displayName')).toEqual(['1.9', '9.1']);
  });

  test('a redraw prefers entrants without a win, never returns to a past holder, and is recorded', async () => {
    const riders = await createEntrants(api, [1, 2, 3]);
    await organiser.createPrize();
    const [first, second] = (await organiser.closeMonthAndDraw()).prizes;
    const nonWinner = riders.find(
      ({ id }) => ![first.winnerUserId, second.winnerUserId].includes(id),
    );
    const requestRedraw = async (fields) => (await organiser.redrawPrize(prize, fields)).body;

    expect((await requestRedraw({ reason: ' ' })).error.code).toBe('invalid_input');
    expect((await requestRedraw({ expectedRedrawCount: 0 })).winnerUserId).toBe(nonWinner.id);
    expect((await requestRedraw({ expectedRedrawCount: 0 })).error.code).toBe('already_redrawn');
    expect((await requestRedraw({ reason: 'Declined' })).winnerUserId).toBe(second.winnerUserId);
    expect((await requestRedraw()).error.code).toBe('pool_exhausted');
    expect((await organiser.getJson(buildDrawPath())).prizes[0].redraws).toMatchObject([
      { previousWinnerName: first.winner.displayName, reason: 'No reply', organiserName: 'Morgan' },
      { previousWinnerName: nonWinner.displayName, reason: 'Declined' },
    ]);
  });

  test('a deleted winner shows as "Former rider", and a redraw skips deleted accounts', async () => {
    const riders = await createEntrants(api, [1, 2, 3]);
    const { winnerUserId } = (await organiser.closeMonthAndDraw()).prizes[0];
    const remainingRider = riders.find(({ id }) => id !== winnerUserId);
    for (const rider of riders) {
      if (rider !== remainingRider) await api.dependencies.database.users.deleteById(rider.id);
    }

    const { pool, prizes } = await organiser.getJson(buildDrawPath());
    expect(pool.filter((entry) => entry.userId === null)).toHaveLength(2);
    expect(prizes[0].winner).toEqual({ displayName: 'Former rider', email: null });
    expect((await remainingRider.getJson('/prizes')).pastWinners).toMatchObject([
      { displayName: 'Former rider', isCurrentUser: false },
    ]);
    expect((await organiser.redrawPrize(prize)).body.winnerUserId).toBe(remainingRider.id);
  });
});
