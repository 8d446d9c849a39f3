import { findLatestCode } from '@goodspoke/dev/protocol';
import { createTestUser } from '../../support/testUsers';

const EMAIL = 'morgan.featherstonehaugh@example.org';

async function visitSignIn({ api, phone, captureScene }) {
  await captureScene('welcome', 'Ride the island trail');
  await phone.pressButtons('Sign in with e-mail', 'Send code');
  await captureScene('sign-in-email', 'Enter an e-mail address');
  await phone.fillField('E-mail address', EMAIL);
  await phone.pressButton('Send code');
  await captureScene('sign-in-code', 'Enter your code');
  await phone.fillField('6-digit code', findLatestCode(api.inbox.messages, EMAIL));
  await phone.pressButton('Sign in');
  await captureScene('profile-setup', 'Your profile');
  await phone.fillField('Display name', 'Morgan');
  await phone.pressButton('Save and continue');
}

async function visitRiderScreens({ phone, captureScene }) {
  await captureScene('dashboard', 'target is coming soon');
  await phone.pressButtons('Start ride', 'Stop');
  await captureScene('ride-summary', 'No distance recorded');
  await phone.pressButtons('Done', 'History');
  await captureScene('history', 'No rides yet');
  await phone.pressButtons('Back', 'Prizes');
  await captureScene('prizes', 'Winners will appear here');
  await phone.pressButtons('Back', 'Teams');
  await captureScene('teams', 'not in a team');
  await phone.pressButton('Create a team');
  await captureScene('team-creation-dialog', 'Team name');
  await phone.pressButtons('Cancel', 'Join with a code');
  await captureScene('team-join-dialog', 'Team code');
  await phone.pressButtons('Cancel', 'Back');
  await phone.openTab('Stats');
  await captureScene('stats', 'No rides yet');
  await phone.openTab('Leaderboards');
  await captureScene('leaderboards', 'No rides yet');
  await phone.openTab('Guide');
  await captureScene('guide', 'Nothing here yet');
}

async function visitAdminScreens({ phone, captureScene }) {
  await phone.openMoreItem('Admin');
  await captureScene('admin-home', 'Set the June target');
  for (const [buttonName, sceneName, expectedText] of [
    [/^June 2027/, 'admin-month', 'No target yet'],
    [/^Teams/, 'admin-teams', 'No teams yet'],
    [/^Funder report/, 'admin-report', 'Nothing to report yet'],
    [/^Audit log/, 'admin-audit-log', 'Nothing recorded yet'],
  ]) {
    await phone.pressButton(buttonName);
    await captureScene(sceneName, expectedText);
    await phone.pressButton('Back');
  }
  await phone.pressButton('Back');
}

async function visitSettings({ phone, captureScene }) {
  await phone.openMoreItem('Settings');
  await captureScene('settings', 'Island Cycling Team');
  await phone.pressButton('Edit profile');
  await captureScene('profile-editor', 'Display name');
  await phone.pressButtons('Close', /^E-mail me my data/);
  await captureScene('data-export-dialog', 'E-mail your data?');
  await phone.pressButtons('Cancel', /^Sign out/);
  await captureScene('sign-out-dialog', 'Sign out?');
  await phone.pressButtons('Stay signed in', /^Delete account/);
  await captureScene('account-deletion-dialog', 'Delete your account?');
  await phone.confirmDialog();
  await captureScene('welcome-account-deleted', 'Your account has been deleted');
}

/** The first account on a new server, from sign-in to deletion. */
export const EMPTY_STATE_SCENARIO = {
  name: 'empty',
  seedData: (api) => createTestUser(api, { email: EMAIL, displayName: null, role: 'admin' }),
  async visitScenes(context) {
    await visitSignIn(context);
    await visitRiderScreens(context);
    await visitAdminScreens(context);
    await visitSettings(context);
  },
};
