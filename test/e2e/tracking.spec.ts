import { MINUTE_MS } from '@goodspoke/core';
import { expect, test } from './fixtures';

function listPermissionRequests(phone) {
  return phone.page.evaluate(() => window.simulator.device.permissions.requests);
}

test('acceptance check 5: automatic denied', async ({ phone, rider: _rider }) => {
  await phone.callSimulator('updateSettings', { locationAnswer: 'foreground' });
  await phone.selectOption('Automatic');
  await expect(
    phone.page.getByText(/even when the app is closed.*drain your battery/s),
  ).toBeVisible();
  expect(await listPermissionRequests(phone)).toEqual(['notifications']);
  await phone.confirmDialog();

  await expect(phone.getByTestId('tracking-automatic-denied-banner')).toContainText(
    'switched to Manual',
  );
  await expect(phone.page.getByRole('radio', { name: 'Manual' })).toBeChecked();
  await phone.pressButton('Open settings');
  expect(await listPermissionRequests(phone)).toEqual([
    'notifications',
    'foreground location',
    'background location',
    'application settings',
  ]);
});

test('acceptance check 6: offline upload', async ({ phone, rider }) => {
  await rider.uploadJourney(2);
  await phone.callSimulator('resumeApp');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('2.0 km');
  await expect(phone.getByTestId('dashboard-latest-ride-card')).toBeVisible();

  await phone.setAirplaneMode(true);
  await phone.recordRide({ distanceMeters: 3000 });
  await phone.relaunchApp();
  await expect(phone.getButton('Discard')).toBeVisible();
  await phone.pressButton('Save');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('2.0 km');
  await expect(phone.getByTestId('dashboard-pending-distance-text')).toContainText('3.0 km');
  await expect(phone.getByTestId('offline-notice')).toContainText('Offline. Last updated');
  await phone.openMoreItem('History');
  const cards = phone.getByTestId('history-journey-card');
  await expect(cards).toHaveText([/Waiting to upload.*3\.0\skm/, /Synced.*2\.0\skm/]);

  await phone.setAirplaneMode(false);
  await expect(cards).toHaveText([/Synced/, /Synced/]);
  await phone.pressButton('Back');
  await phone.openTab('Dashboard');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('5.0 km');
});

test('an automatic ride is detected, survives a relaunch, ends and syncs', async ({
  phone,
  rider,
}) => {
  const statusText = phone.getByTestId('dashboard-tracking-status-text');
  await phone.selectOption('Automatic');
  await phone.confirmDialog();
  await expect(statusText).toHaveText('Waiting for a ride');
  await phone.callSimulator('simulateRide', { distanceMeters: 2000 });
  await phone.relaunchApp();
  await expect(statusText).toHaveText('Recording your ride');

  await phone.pressButton('View ride');
  await phone.callSimulator('simulateRide', { distanceMeters: 1000 });
  await expect(phone.getByTestId('live-ride-status-text')).toHaveText('On the trail');
  await phone.callSimulator('simulateStop', 6 * MINUTE_MS);

  await expect(statusText).toHaveText('Waiting for a ride');
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText(/^2\.[78]\skm$/);
  expect((await rider.getJson('/journeys')).journeys).toMatchObject([
    { source: 'auto', status: 'synced' },
  ]);
  await expect
    .poll(() => phone.listNotifications())
    .toMatchObject([{ title: expect.stringMatching(/^Ride saved: 2\.[78]\skm/) }]);
});
