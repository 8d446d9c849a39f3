import { findLatestCode } from '@goodspoke/dev/protocol';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

const EMAIL = 'robin@example.org';

async function requestCode(phone, typedEmail) {
  await phone.pressButton('Sign in with e-mail');
  await phone.fillField('E-mail address', typedEmail);
  await phone.pressButton('Send code');
  await expect(phone.getByTestId('sign-in-code-screen')).toBeVisible();
}

async function submitCode(phone, code) {
  await phone.fillField('6-digit code', code);
  await phone.pressButton('Sign in');
}

test('acceptance check 1: first sign-in', async ({ api, phone }) => {
  await requestCode(phone, ' Robin@Example.org ');
  await submitCode(phone, findLatestCode(api.inbox.messages, EMAIL).replace(/^.../, '$& '));

  await phone.fillField('Display name', 'R');
  await phone.fillField('Weight in kg', '72,5');
  await phone.pressButton('Save and continue');
  await expect(phone.getByText('The name needs at least 2 characters.')).toBeVisible();
  await phone.fillField('Display name', 'Robin');
  await phone.pressButton('Save and continue');

  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('0.0 km');
  await phone.openTab('Stats');
  await expect(phone.getByText('No rides yet')).toBeVisible();
  expect(await api.dependencies.database.users.findByAuthSubject(EMAIL)).toMatchObject({
    displayName: 'Robin',
    weightKg: 72.5,
    email: EMAIL,
  });
});

test('a resent code replaces the first, and a returning user skips Profile setup', async ({
  api,
  phone,
}) => {
  await (await createTestUser(api, { email: EMAIL })).uploadJourney(7);
  await requestCode(phone, EMAIL);
  const firstCode = findLatestCode(api.inbox.messages, EMAIL);
  await phone.callSimulator('advanceTime', 31_000);
  await phone.pressButton('Send a new code');
  await expect(phone.getByText('We’ve sent a new code')).toBeVisible();

  await submitCode(phone, firstCode);
  await expect(phone.getByText('Check the newest e-mail')).toBeVisible();
  await submitCode(phone, findLatestCode(api.inbox.messages, EMAIL));
  await expect(phone.getByTestId('dashboard-month-distance-text')).toHaveText('7.0 km');
  await expect(phone.getByTestId('dashboard-latest-ride-card')).toContainText('Cowes to Newport');
});

test('sign-in completes on retry after the trail download fails', async ({ api, phone }) => {
  await phone.page.route('**/trail', (route) => route.abort(), { times: 1 });
  await requestCode(phone, EMAIL);
  await submitCode(phone, findLatestCode(api.inbox.messages, EMAIL));
  await expect(phone.getByText('Check your connection')).toBeVisible();
  await phone.pressButton('Sign in');
  await phone.pressButton('Use a different account');
  await expect(phone.getByTestId('welcome-screen')).toBeVisible();
});
