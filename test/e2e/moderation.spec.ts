import { SEARCH_PAGE_SIZE } from '@goodspoke/core';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

test.beforeEach(async ({ api, phone }) => {
  await phone.signIn(await createTestUser(api, { displayName: 'Morgan', role: 'admin' }));
  await phone.openMoreItem('Admin');
});

test('an admin rejects a journey, renames its user and team, and reads the audit log', async ({
  api,
  phone,
}) => {
  const driver = await createTestUser(api, { displayName: 'Speedy' });
  await driver.post('/teams', { name: 'Rude Crew' });
  await driver.uploadJourney(3);
  await driver.uploadJourney(4, { speedMs: 12 });
  await (await createTestUser(api)).post('/teams', { name: 'Harbour Riders' });

  await phone.pressButton(/^Riders/);
  await phone.fillField('Find a rider', 'speed');
  await expect(phone.getByTestId('admin-riders-rider-card')).toHaveText([/Speedy.*2 rides/]);
  await phone.getByTestId('admin-riders-rider-card').click();
  await phone.pressButton(/Unusually fast: 43\.2\skm\/h/);
  await phone.pressButton('Reject this ride');
  await phone.pressButton('Reject ride');
  await expect(phone.getByText(/The reason can.t be blank/)).toBeVisible();
  await phone.fillField('Reason', 'Car journey');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Reject ride');
  await expect(phone.getByText('Check your connection')).toBeVisible();
  await phone.setAirplaneMode(false);
  await phone.pressButton('Reject ride');
  await expect(phone.getByText('This ride doesn’t count: Car journey')).toBeVisible();
  await phone.pressButton('Back');
  await expect(phone.getByTestId('admin-rider-totals-card')).toHaveText(/^3\.0\skm/);

  await phone.pressButton('Rename rider');
  await phone.fillField('Display name', 'Steady');
  await phone.pressButton('Save name');
  await expect(phone.getByTestId('admin-rider-detail-screen')).toContainText('Steady');
  await phone.pressButton('Back');
  await expect(phone.getByText('No riders found')).toBeVisible();
  await phone.pressButton('Back');

  await phone.pressButton(/^Teams/);
  await phone.pressButton(/^Rude Crew/);
  await phone.fillField('Team name', 'harbour riders');
  await phone.pressButton('Save name');
  await expect(phone.getByText('Another team already has that name')).toBeVisible();
  await phone.fillField('Team name', 'Polite Crew');
  await phone.pressButton('Save name');
  await expect(phone.getButton(/^Polite Crew/)).toBeVisible();
  await phone.pressButton('Back');

  await phone.pressButton(/^Audit log/);
  await expect(phone.getByTestId('admin-audit-log-entry-card')).toHaveText([
    /Morgan renamed the team now called Polite Crew\./,
    /Morgan renamed the rider now called Steady\./,
    /Morgan rejected Steady’s 4\.0\skm ride of 15 June 2027\./,
  ]);
  await driver.delete('/me').expect(204);
  await phone.getByTestId('admin-audit-log-entry-card').last().click();
  await expect(phone.getByText('This rider deleted their account')).toBeVisible();
});

test('the rider list loads the next page at its end', async ({ api, phone }) => {
  for (let index = 0; index < SEARCH_PAGE_SIZE; index++) await createTestUser(api);
  await createTestUser(api, { displayName: 'Zoë' });
  await phone.pressButton(/^Riders/);
  const lastCard = phone.getByTestId('admin-riders-rider-card').last();
  await expect(async () => {
    await lastCard.scrollIntoViewIfNeeded();
    expect(await lastCard.textContent()).toContain('Zoë');
  }).toPass({ intervals: [100], timeout: 60_000 });
});
