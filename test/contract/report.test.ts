import { buildReportMail } from '@goodspoke/server/src/services/reportMail';
import { createTestChallenge } from '../support/testChallenge';
import { createDrawOrganiser } from '../support/testPrizes';
import { createTestUser } from '../support/testUsers';
import { waitUntil } from '../support/waitUntil';
import { describeContract } from './describeContract';

const HEADER_LINE =
  '\uFEFFMonth,Riders,New riders,Rides,Distance (km),Target (km),Target reached,CO2 saved (kg),Charity,Donation due (£),Donation paid (£),Prizes awarded';

describeContract('funder report', (api) => {
  test('has one row per month up to the current one, with formulas escaped', async () => {
    const admin = await createDrawOrganiser(api);
    const listCsvLines = async () =>
      (
        await admin.get('/admin/report.csv').expect('Content-Type', 'text/csv; charset=utf-8')
      ).text.split('\r\n');
    expect(await listCsvLines()).toEqual([HEADER_LINE, '']);

    const [regularRider, rejectedRider, deletedRider] = await Promise.all(
      [1, 2, 3].map(() => createTestUser(api)),
    );
    await createTestChallenge(api, { targetKm: 10, ratePerKm: 2.55, charityName: '=SUM(1,"2")' });
    await createTestChallenge(api, { month: '2027-08', charityName: 'Café;=1' });
    await createTestChallenge(api, { month: '2027-09' });
    await regularRider.uploadJourney(3.8);
    await regularRider.uploadJourney(4.6);
    await deletedRider.uploadJourney(2);
    const { id } = await rejectedRider.uploadJourney(5);
    await admin.post(`/admin/journeys/${id}/reject`, { reason: 'Car journey' }).expect(200);
    for (const draw of ['top20', 'top20', 'min10km']) await admin.createPrize({ draw });
    await admin.closeMonthAndDraw('top20');
    await deletedRider.delete('/me').expect(204);

    api.clock.setTime('2027-07-31T23:10Z');
    await regularRider.uploadJourney(1);
    await rejectedRider.uploadJourney(2);
    await api.dependencies.database.donations.upsertDonation({
      month: '2027-06',
      amountGbp: 25,
      paymentDate: '2027-07-10',
      paymentReference: 'BACS 1',
    });

    expect(await listCsvLines()).toEqual([
      HEADER_LINE,
      `2027-06,1,1,3,10.4,10,Yes,1.768,"'=SUM(1,""2"")",25.5,25,2`,
      '2027-07,0,0,0,0,,No,0,,0,0,0',
      '2027-08,2,1,2,3,5000,No,0.51,"Café;=1",0,0,0',
      '',
    ]);
  });

  test('is e-mailed to the sign-in address, and only to an admin', async () => {
    const admin = await createTestUser(api, { role: 'admin' });
    await admin.put('/me', { email: 'unverified@example.org' }).expect(200);
    await createTestChallenge(api);
    await admin.post('/admin/report/email').expect(202);
    const { text: content } = await admin.get('/admin/report.csv');
    expect(await waitUntil(() => api.inbox.messages[0])).toMatchObject({
      to: admin.authSubject,
      attachments: [{ filename: 'goodspoke-report-2027-06-15.csv', content }],
    });

    await api.dependencies.database.users.updateUser({ ...admin, role: 'rider' });
    expect(await buildReportMail(api.dependencies, admin.id)).toBeNull();
  });
});
