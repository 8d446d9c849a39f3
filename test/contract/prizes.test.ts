import { prizeOverviewSchema } from '@goodspoke/core';
import { createDrawOrganiser, createEntrants, TEST_PRIZE } from '../support/testPrizes';
import { describeContract } from './describeContract';

describeContract('prizes', (api) => {
  test('a draw freezes its set of prizes but not their text', async () => {
    const organiser = await createDrawOrganiser(api);
    const [rider] = await createEntrants(api, [1]);
    const putPrize = (prize, fields) =>
      organiser.put(`/admin/prizes/${prize.id}`, { ...TEST_PRIZE, ...fields });
    const drawnPrize = await organiser.createPrize();
    const movedPrize = await organiser.createPrize();
    await putPrize(movedPrize, { draw: 'min10km' }).expect(200);
    await organiser.closeMonthAndDraw('top20');

    await organiser.post('/admin/prizes', TEST_PRIZE).expect(409);
    await organiser.delete(`/admin/prizes/${drawnPrize.id}`).expect(409);
    await putPrize(drawnPrize, { month: '2027-07' }).expect(409);
    await putPrize(movedPrize, { draw: 'top20' }).expect(409);
    await putPrize(drawnPrize, { title: 'Service\r\nBcc: someone' }).expect(400);
    await putPrize(drawnPrize, { title: ' Gold  service ' }).expect(200);
    await organiser.delete(`/admin/prizes/${movedPrize.id}`).expect(204);
    await putPrize(movedPrize).expect(404);
    expect((await organiser.getJson('/admin/prizes?month=2027-06')).prizes).toMatchObject([
      { title: 'Gold service', winnerUserId: rider.id },
    ]);
  });

  test('GET /prizes shows prizes, then a pending draw, then the winner by name only', async () => {
    const organiser = await createDrawOrganiser(api);
    const [rider] = await createEntrants(api, [4]);
    const prize = await organiser.createPrize();
    expect(prizeOverviewSchema.parse(await rider.getJson('/prizes'))).toMatchObject({
      month: '2027-06',
      prizes: [prize],
      entryStatus: { monthKm: 4, isInTop20: true, hasMin10kmEntry: false },
      pastWinners: [],
    });

    api.clock.setTime('2027-07-02T12:00:00Z');
    expect(await rider.getJson('/prizes')).toMatchObject({
      prizes: [],
      pendingDrawMonth: '2027-06',
    });

    const { drawnAt } = await organiser.closeMonthAndDraw();
    const overview = await organiser.getJson('/prizes');
    expect(overview.pendingDrawMonth).toBeNull();
    expect(overview.pastWinners).toEqual([
      {
        prizeId: prize.id,
        month: '2027-06',
        draw: 'top20',
        title: prize.title,
        awardedAt: drawnAt,
        displayName: 'Rider 1',
        isCurrentUser: false,
      },
    ]);

    api.clock.setTime('2028-07-02T12:00:00Z');
    expect((await organiser.getJson('/prizes')).pastWinners).toEqual([]);
    expect((await rider.getJson('/prizes')).pastWinners).toMatchObject([{ isCurrentUser: true }]);
  });
});
