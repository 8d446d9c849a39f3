import { MINUTE_MS } from '@goodspoke/core';
import { FakeClock } from '@goodspoke/dev/fakes/FakeClock';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { startApiForEachTest } from '../../test/contract/describeContract';
import { createFakeApi } from '../../test/fakeApi/createFakeApi';
import { createTestUser } from '../../test/support/testUsers';
import { App } from '../src/App';
import { launchTestApp } from './support/testApp';

const api = startApiForEachTest(createFakeApi);

function waitUntilIdle(app) {
  return act(() => app.device.connectivity.waitUntilIdle());
}

async function pressControl(role, name) {
  fireEvent.press(await screen.findByRole(role, { name }));
}

function expectText(testId, expectedText) {
  return waitFor(() => expect(screen.getByTestId(testId)).toHaveTextContent(expectedText));
}

async function renderAppWithJourney(deviceOptions = {}) {
  const user = await createTestUser(api);
  await user.uploadJourney(4);
  const app = await launchTestApp(api, deviceOptions);
  await app.signIn(user);
  render(<App runtime={app} />);
  await expectText('dashboard-month-distance-text', '4.0 km');
  return app;
}

test('stored totals are shown offline after a relaunch, until their month ends', async () => {
  const firstApp = await renderAppWithJourney();
  await pressControl('tab', 'Stats');
  await expectText('stats-month-card', /4\.0 km.*0\.7 kg.*£1\.20.*80Calories/);
  await pressControl('tab', 'Leaderboards');
  await pressControl('radio', 'All time');
  await expectText('leaderboards-list-row', /4\.00 km/);
  await waitUntilIdle(firstApp);
  screen.unmount();

  api.switches.isOffline = true;
  api.clock.setTime('2027-06-30T22:59:30Z');
  const { storage, database } = firstApp.device;
  const app = await launchTestApp(api, { storage, database });
  render(<App runtime={app} />);
  await expectText('dashboard-month-distance-text', '4.0 km');
  await pressControl('tab', 'Stats');
  await pressControl('radio', 'miles');
  await expectText('stats-month-distance-text', '2.5 mi');
  await pressControl('tab', 'Leaderboards');
  await expectText('leaderboards-list-row', '1Robin (you)2.49 mi');
  await expectText('offline-notice', /Offline\. Last updated Tue 15 Jun at 09:13/);

  await waitUntilIdle(app);
  act(() => api.clock.advanceTime(MINUTE_MS));
  await screen.findByText('You’re offline');
  expect(screen.queryByTestId(/leaderboards-(list|pinned)-row/)).toBeNull();
  await pressControl('radio', 'All time');
  await expectText('leaderboards-list-row', /2\.49 mi/);
  await pressControl('tab', 'Stats');
  await expectText('stats-month-card', 'This monthNot updated yet');
  await expectText('stats-all-time-distance-text', '2.5 mi');
  await pressControl('tab', 'Dashboard');
  await expectText('dashboard-placeholder-card', /You’re offline/);
  expect(screen.queryByTestId('dashboard-month-distance-text')).toBeNull();
  await waitUntilIdle(app);
});

test('an open Dashboard refreshes at the start of the UK month', async () => {
  api.clock.setTime('2027-06-30T22:46:00Z');
  const app = await renderAppWithJourney();
  await expectText('dashboard-challenge-card', /June challenge1 day left/);
  await waitUntilIdle(app);
  act(() => api.clock.advanceTime(MINUTE_MS));
  await expectText('dashboard-challenge-card', /July challenge31 days left/);
  await expectText('dashboard-month-distance-text', '0.0 km');
  await waitUntilIdle(app);
});

test("shows the server's month when the device clock is in another month", async () => {
  const app = await renderAppWithJourney({ clock: new FakeClock(Date.parse('2027-08-10')) });
  await expectText('dashboard-challenge-card', /June challenge4\.0/);
  await waitUntilIdle(app);
});
