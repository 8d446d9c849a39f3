import { seedDemoData } from '@goodspoke/dev/demo/seedDemoData';
import { TEST_LOGINS } from '@goodspoke/dev/protocol';
import { createTestChallenge } from '../../support/testChallenge';
import { createTestUser } from '../../support/testUsers';

async function visitTabs({ phone, captureScene }) {
  await captureScene('dashboard', 'Synced');
  await phone.openTab('Stats');
  await captureScene('stats', 'Distance by month');
  await phone.openTab('Leaderboards');
  await captureScene('leaderboards', '(you)');
  await phone.selectOption('Teams');
  await phone.selectOption('All time');
  await captureScene('leaderboards-teams', '(your team)');
  await phone.openTab('Guide');
  await phone.selectOption('Wildlife');
  await phone.page.getByTestId('guide-entry-card').last().locator('img').waitFor();
  await captureScene('guide', /red squirrels/i);
  await phone.getByTestId('guide-entry-card').first().click();
  await captureScene('guide-entry', /red squirrels/i);
  await phone.pressButton('Back');
  await phone.openTab('More');
  await captureScene('more', 'Settings');
}

async function visitTeam({ phone, captureScene }) {
  await phone.openMoreItem('Teams');
  await captureScene('team', 'Team code');
  await phone.pressButton('Rename team');
  await captureScene('team-rename-dialog', 'Team name');
  await phone.pressButton('Cancel');
  await phone
    .getButton(/^Remove/)
    .first()
    .click();
  await captureScene('team-removal-dialog', 'The team gets a new code');
  await phone.pressButton('Cancel');
  await phone.pressButton('Leave team');
  await captureScene('team-leave-dialog', 'Leave this team?');
  await phone.pressButton('Stay in team');
  await phone.pressButton('Back');
}

async function visitPrizes({ phone, captureScene }) {
  await phone.openMoreItem('Prizes');
  await captureScene('prizes', 'Prize draw rules');
  await phone.pressButton('Back');
}

async function visitRide({ phone, captureScene }) {
  await phone.openTab('Dashboard');
  await phone.pressButton('Start ride');
  await captureScene('live-ride-waiting', 'Waiting for GPS');
  await phone.callSimulator('simulateRide', { distanceMeters: 18_400 });
  await captureScene('live-ride', 'On the trail');
  await phone.pressButton('Stop');
  await captureScene('ride-summary', 'Money saved');
  await phone.pressButton('Discard');
  await captureScene('ride-discard-dialog', 'Discard this ride?');
  await phone.pressButton('Keep ride');
  await phone.setAirplaneMode(true);
  await phone.pressButton('Save');
}

async function visitOfflineScreens({ phone, captureScene }) {
  await captureScene('dashboard-offline', 'more waiting to upload');
  await phone.recordRide({ distanceMeters: 1000, startMeters: 1000, eastOffsetMeters: -500 });
  await captureScene('ride-summary-rejected', 'Not on the trail');
  await phone.pressButton('Save');
  await phone.openTab('Leaderboards');
  await captureScene('leaderboards-offline', 'Offline. Last updated');
  await phone.openMoreItem('History');
  await captureScene('history-offline', 'Waiting to upload');
  await phone.getByTestId('history-journey-card').nth(1).click();
  await captureScene('ride-detail', 'Upload now');
  await phone.pressButton('Delete ride');
  await captureScene('ride-deletion-dialog', 'Delete this ride?');
  await phone.pressButtons('Keep ride', 'Back', 'Back');
}

async function visitReachedTarget({ api, phone, captureScene }) {
  const organiser = await createTestUser(api, { role: 'admin' });
  const { communityKm, charityName } = await organiser.getJson('/challenge/current');
  // The pending journey takes the total past this target.
  await createTestChallenge(api, { targetKm: Math.ceil(communityKm / 10) * 10, charityName });
  await phone.openTab('Dashboard');
  await phone.setAirplaneMode(false);
  await captureScene('dashboard-target-reached', 'Target reached');
}

export const RIDER_SCENARIO = {
  name: 'rider',
  async seedData({ dependencies, pool }, demoOptions) {
    await seedDemoData(dependencies, demoOptions);
    // Winners are random, and the Prizes scene needs a recent win.
    await pool.query(
      `UPDATE prizes SET winner_user_id = (SELECT id FROM users WHERE auth_subject = $1)
       WHERE month = '2027-04' AND title = 'Full bike service'`,
      [TEST_LOGINS.captain],
    );
  },
  async visitScenes(context) {
    await context.phone.signIn({ authSubject: TEST_LOGINS.captain });
    await visitTabs(context);
    await visitTeam(context);
    await visitPrizes(context);
    await visitRide(context);
    await visitOfflineScreens(context);
    await visitReachedTarget(context);
  },
};
