import { createTestChallenge } from '../support/testChallenge';
import { TEST_MONTH } from '../support/testTime';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('donations', (api) => {
  test('an underpayment stays due, and a payment keeps the target reached', async () => {
    await createTestChallenge(api, { targetKm: 4, ratePerKm: 80 });
    const admin = await createTestUser(api, { role: 'admin' });
    await admin.uploadJourney(5);
    const monthPath = `/admin/months/${TEST_MONTH}`;
    await admin
      .put(`${monthPath}/donation`, {
        amountGbp: 32,
        paymentDate: '2027-06-15',
        paymentReference: 'A1',
      })
      .expect(200);
    expect((await admin.getJson('/admin/months')).dueTasks).toContainEqual(
      expect.objectContaining({ kind: 'record_donation', donationGbp: 288 }),
    );

    const challenge = await admin.getJson(monthPath);
    await admin.put(monthPath, { ...challenge, targetKm: 6 }).expect(409);
    await admin.put(monthPath, { ...challenge, targetKm: 5 }).expect(200);
  });
});
