import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('monthly rider counts', (api) => {
  function uploadJourneyOn(rider, date) {
    api.clock.setTime(`${date}T08:00Z`);
    return rider.uploadJourney(1);
  }

  async function expectCounts(expectedRiderCounts, expectedNewRiderCounts) {
    const months = ['2027-06', '2027-07', '2027-08'];
    const records = await api.dependencies.database.reports.listMonthRecords(months);
    expect(records.map((record) => record.riderCount)).toEqual(expectedRiderCounts);
    expect(records.map((record) => record.newRiderCount)).toEqual(expectedNewRiderCounts);
  }

  test("follow each rider's first month through uploads and deletions in any order", async () => {
    const rider = await createTestUser(api);
    const deleteJourney = ({ id }) => rider.delete(`/journeys/${id}`).expect(204);
    const firstJulyJourney = await uploadJourneyOn(rider, '2027-07-01');
    const secondJulyJourney = await uploadJourneyOn(rider, '2027-07-02');
    await expectCounts([0, 1, 0], [0, 1, 0]);
    const juneJourney = await uploadJourneyOn(rider, '2027-06-30');
    await expectCounts([1, 1, 0], [1, 0, 0]);
    const augustJourney = await uploadJourneyOn(rider, '2027-08-10');
    await deleteJourney(firstJulyJourney);
    await expectCounts([1, 1, 1], [1, 0, 0]);
    await deleteJourney(secondJulyJourney);
    await expectCounts([1, 0, 1], [1, 0, 0]);
    await deleteJourney(juneJourney);
    await expectCounts([0, 0, 1], [0, 0, 1]);

    const lateUpload = buildJourneyUpload(Date.parse('2027-06-01'), { distanceMeters: 1000 });
    await rider.post('/journeys', lateUpload).expect(201);
    await expectCounts([0, 0, 1], [0, 0, 1]);
    await deleteJourney(augustJourney);
    await expectCounts([0, 0, 0], [0, 0, 0]);

    for (const date of ['2027-07-03', '2027-07-04', '2027-08-11']) {
      await uploadJourneyOn(rider, date);
    }
    await uploadJourneyOn(await createTestUser(api), '2027-08-11');
    await expectCounts([0, 1, 2], [0, 1, 1]);
    await rider.delete('/me').expect(204);
    await expectCounts([0, 0, 1], [0, 0, 1]);
  });
});
