import { MINUTE_MS } from '@goodspoke/core';
import { createTestTeam } from '../support/testTeams';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

test('acceptance check 10: teams', async ({ api, phone, rider, openPhone }) => {
  const secondRider = await createTestUser(api, { displayName: 'Maggie' });
  await secondRider.uploadJourney(5);
  await phone.openMoreItem('Teams');
  await phone.pressButton('Create a team');
  await phone.fillField('Team name', 'Harbour Riders');
  await phone.pressButton('Create team');
  const joinCode = await phone.getByTestId('team-join-code-text').textContent();
  expect(joinCode).toBe((await rider.getJson('/teams/current')).joinCode);

  const secondPhone = await openPhone();
  await secondPhone.signIn(secondRider);
  await secondPhone.openMoreItem('Teams');
  await secondPhone.pressButton('Join with a code');
  await secondPhone.fillField('Team code', '000000');
  await secondPhone.pressButton('Join team');
  await expect(secondPhone.getByText('No team has that code')).toBeVisible();
  await secondPhone.fillField('Team code', ` ${joinCode.toLowerCase()} `);
  await secondPhone.pressButton('Join team');
  await expect(secondPhone.getByTestId('team-member-row')).toHaveText([
    /RobinCaptain/,
    /Maggie \(you\)/,
  ]);
  await expect(secondPhone.getByTestId('team-distance-text')).toHaveText('0.0');

  await secondPhone.pressButton('Back');
  await secondPhone.openTab('Dashboard');
  // The phone's clock lags the server's by one response time, so the ride could predate the join.
  await secondPhone.callSimulator('advanceTime', MINUTE_MS);
  await secondPhone.recordAndSaveRide(3);
  await expect(secondPhone.getByTestId('dashboard-month-distance-text')).toHaveText('8.0 km');
  await phone.callSimulator('resumeApp');
  await expect(phone.getByTestId('team-distance-text')).toHaveText('3.0');
  await expect(phone.getByTestId('team-member-row')).toHaveText([
    /Maggie3\.0\skm/,
    /Robin.*0\.0\skm/,
  ]);
});

test('a captain shares, renames, removes, reads the team offline and leaves', async ({
  api,
  phone,
  rider,
}) => {
  const member = await createTestUser(api, { displayName: 'Maggie' });
  const { joinCode } = await createTestTeam([rider, member]);
  await member.uploadJourney(2);
  await phone.openMoreItem('Teams');
  await phone.pressButton('Share code');
  expect(await phone.page.evaluate(() => window.simulator.device.sharedTexts)).toEqual([
    expect.stringContaining(joinCode),
  ]);

  await phone.pressButton('Rename team');
  await phone.fillField('Team name', 'Quay Riders');
  await phone.pressButton('Save name');
  await phone.pressButton('Remove Maggie');
  await phone.confirmDialog();
  await expect(phone.getByTestId('team-former-members-row')).toContainText('2.0 km');
  await expect(phone.getByTestId('team-join-code-text')).not.toHaveText(joinCode);

  await phone.setAirplaneMode(true);
  await phone.relaunchApp();
  await phone.openMoreItem('Teams');
  await expect(phone.getByText('Quay Riders')).toBeVisible();
  await expect(phone.getByTestId('offline-notice')).toContainText('Last updated today');

  await phone.page.evaluate(() => {
    window.simulator.device.clock.setTime('2027-07-01T08:00:00Z');
    window.simulator.device.resumeEvents.emit();
  });
  await expect(phone.getByTestId('teams-screen')).toHaveText(/Quay Riders2\.0km all time/);
  await expect(phone.getByText('This month')).toHaveCount(0);

  await phone.setAirplaneMode(false);
  await phone.pressButton('Leave team');
  await expect(phone.getByText('the team and its distance will be deleted')).toBeVisible();
  await phone.confirmDialog();
  await expect(phone.getByText('You’re not in a team')).toBeVisible();
});
