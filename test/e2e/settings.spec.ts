import { expect, test } from './fixtures';

test('settings apply and survive a relaunch, and the data export arrives', async ({
  api,
  phone,
  rider,
}) => {
  await phone.openMoreItem('Settings');
  await phone.pressButton('Edit profile');
  await phone.fillField('Display name', 'Robin H');
  await phone.fillField('Weight', '72,5');
  await phone.pressButton('Close');
  await phone.pressButton('Keep editing');
  await phone.pressButton('Save');
  await expect(phone.getByText('72.5 kg')).toBeVisible();
  expect(await rider.getJson('/me')).toMatchObject({ displayName: 'Robin H', weightKg: 72.5 });

  await phone.pressButton(/^E-mail me my data/);
  await phone.confirmDialog();
  await expect(phone.getByText(`On its way to ${rider.authSubject}`)).toBeVisible();

  await phone.callSimulator('updateSettings', { areNotificationsAllowed: false });
  await phone.pressButton('Open settings');
  expect(await phone.page.evaluate(() => window.simulator.device.permissions.requests)).toContain(
    'notifications settings',
  );
  const notificationSwitch = phone.page.getByRole('switch', { name: 'Notifications' });
  await notificationSwitch.click();
  await phone.selectOption('Dark');

  await phone.relaunchApp();
  await phone.openMoreItem('Settings');
  await expect(notificationSwitch).not.toBeChecked();
  await expect(phone.getByTestId('settings-screen')).toHaveCSS(
    'background-color',
    'rgb(16, 18, 20)',
  );
  await expect.poll(() => api.inbox.messages.at(-1).subject).toBe('Your Goodspoke data');
});

test('signing out warns about a pending ride, and deleting the account returns to Welcome', async ({
  phone,
  rider,
}) => {
  await phone.setAirplaneMode(true);
  await phone.recordAndSaveRide(1);
  await phone.openMoreItem('Settings');
  await phone.pressButton(/^Sign out/);
  await expect(phone.getByText('1 ride is still waiting to upload')).toBeVisible();
  await phone.confirmDialog();
  await expect(phone.getByTestId('welcome-screen')).toBeVisible();

  await phone.setAirplaneMode(false);
  await phone.signIn(rider);
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('1.0 km');
  await phone.openMoreItem('Settings');
  await phone.pressButton(/^Delete account/);
  await phone.confirmDialog();
  await expect(phone.getByTestId('welcome-screen')).toBeVisible();
  await expect(phone.getByText('Your account has been deleted')).toBeVisible();
  await rider.get('/me').expect(401);
});

test('the focused field and its hint stay in view when the viewport shrinks', async ({
  phone,
  rider: _rider,
}) => {
  await phone.openMoreItem('Settings');
  await phone.pressButton('Edit profile');
  await phone.fillField('Contact e-mail', 'robin@example.org');
  await phone.page.setViewportSize({ width: 390, height: 300 });
  await expect(phone.getByText('if you win a prize')).toBeInViewport({ ratio: 1 });
  await expect(phone.getButton('Save')).toBeInViewport({ ratio: 1 });
});
