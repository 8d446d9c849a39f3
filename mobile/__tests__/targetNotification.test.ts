import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createTestChallenge } from '../../test/support/testChallenge';
import { createTestUser } from '../../test/support/testUsers';
import { signOut } from '../src/store/sessionThunks';
import { preferencesChanged } from '../src/store/slices/preferencesSlice';
import { launchSignedInApp, launchTestApp } from './support/testApp';

const JUNE_TITLE = 'June target reached!';

const api = startApiForEachTest(createFakeApi);
beforeEach(() => createTestChallenge(api, { targetKm: 1 }));

async function uploadAsOtherUser(km) {
  await (await createTestUser(api)).uploadJourney(km);
}

async function listTitles({ device }) {
  await device.connectivity.waitUntilIdle();
  return device.notifier.notifications.map(({ title }) => title);
}

function resumeAndListTitles(app) {
  app.device.resumeEvents.emit();
  return listTitles(app);
}

test('an upload with no screen mounted notifies, also after a second sign-in', async () => {
  const { app, user } = await launchSignedInApp(api);
  await app.store.dispatch(signOut());
  await app.signIn(user);
  await app.recordAndSaveRide(2);
  expect(await listTitles(app)).toEqual([JUNE_TITLE]);
});

test('notifies once per targetReachedAt value, across relaunches', async () => {
  const { app } = await launchSignedInApp(api);
  await uploadAsOtherUser(2);
  expect(await resumeAndListTitles(app)).toEqual([JUNE_TITLE]);
  expect(await resumeAndListTitles(app)).toEqual([JUNE_TITLE]);

  const { storage, database } = app.device;
  const relaunchedApp = await launchTestApp(api, { storage, database });
  expect(await listTitles(relaunchedApp)).toEqual([]);
  await createTestChallenge(api, { targetKm: 3 });
  await uploadAsOtherUser(2);
  expect(await resumeAndListTitles(relaunchedApp)).toEqual([JUNE_TITLE]);
});

test('notifies about the previous month only if the account existed at targetReachedAt', async () => {
  const { app } = await launchSignedInApp(api);
  await uploadAsOtherUser(2);
  api.clock.setTime('2027-07-02T08:00:00Z');
  expect(await resumeAndListTitles(app)).toEqual([JUNE_TITLE]);
  expect(await listTitles((await launchSignedInApp(api)).app)).toEqual([]);
});

test('defers the notification until the system permission is granted', async () => {
  const { app } = await launchSignedInApp(api);
  app.device.permissions.areNotificationsAllowed = false;
  await uploadAsOtherUser(2);
  expect(await resumeAndListTitles(app)).toEqual([]);
  app.device.permissions.areNotificationsAllowed = true;
  expect(await resumeAndListTitles(app)).toEqual([JUNE_TITLE]);
});

test('does not notify when areNotificationsEnabled is false', async () => {
  const { app } = await launchSignedInApp(api);
  app.store.dispatch(preferencesChanged({ areNotificationsEnabled: false }));
  await uploadAsOtherUser(2);
  expect(await resumeAndListTitles(app)).toEqual([]);
});
