import { createTestChallenge } from '../support/testChallenge';
import { createTestUser } from '../support/testUsers';
import { expect, NARROW_VIEWPORT, test } from './fixtures';

test('acceptance check 7: target reached', async ({ api, openPhone }) => {
  await createTestChallenge(api, { targetKm: 20 });
  const [user, otherUser] = [await createTestUser(api), await createTestUser(api)];
  await otherUser.uploadJourney(19);
  const [phone, otherPhone] = [await openPhone(), await openPhone()];
  await phone.signIn(user);
  await otherPhone.signIn(otherUser);
  await expect(otherPhone.getByTestId('dashboard-challenge-card')).toHaveText(
    /16 days left19of 20\skm.*£2 goes to Harbour Hospice when we reach the target/,
  );
  expect(await phone.listNotifications()).toEqual([]);

  await phone.recordAndSaveRide(2);
  await expect
    .poll(async () => (await user.getJson('/challenge/current')).targetReachedAt)
    .not.toBeNull();
  await otherPhone.callSimulator('resumeApp');
  for (const currentPhone of [phone, otherPhone]) {
    await expect(currentPhone.getByTestId('dashboard-target-reached-badge')).toBeVisible();
    await expect
      .poll(() => currentPhone.listNotifications())
      .toEqual([
        {
          title: 'June target reached!',
          body: 'Together we rode 20\u00A0km, so £2 goes to Harbour Hospice.',
        },
      ]);
  }
});

test('acceptance check 8: 10 km badge', async ({ api, phone }) => {
  const user = await createTestUser(api);
  await user.uploadJourney(9.5);
  await phone.signIn(user);
  const badge = phone.getByTestId('entry-min10km-badge');
  await expect(badge).toHaveText('10 km entry · 0.5 km to go');
  await phone.recordAndSaveRide(1);
  await expect(badge).toHaveText('10 km entry');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('10.5 km');
});

test('Start ride is in view on a small phone, also without a challenge response', async ({
  api,
  openPhone,
}) => {
  await createTestChallenge(api);
  const phone = await openPhone({ viewport: NARROW_VIEWPORT });
  await phone.page.route('**/challenge/current', (route) => route.abort());
  await phone.callSimulator('signIn', (await createTestUser(api)).authSubject);
  await expect(phone.getByText('You’re offline')).toBeVisible();
  await expect(phone.getButton('Start ride')).toBeInViewport({ ratio: 1 });

  await phone.page.unroute('**/challenge/current');
  await phone.pressButton('Try again');
  await expect(phone.getByTestId('dashboard-challenge-card')).toBeVisible();
  await expect(phone.getButton('Start ride')).toBeInViewport({ ratio: 1 });
});
