import { createTestChallenge } from '../../support/testChallenge';
import { createTestUser } from '../../support/testUsers';

const EMAIL = 'robin@example.org';
const FAILING_URL_PATTERN = /\/(challenge\/current|me\/stats|leaderboard)/;
const SERVER_ERROR = {
  code: 'internal_error',
  message: 'injected failure',
  userMessage: 'Something went wrong at our end. Please try again.',
};

async function visitServerErrors({ phone, captureScene }) {
  await phone.page.route(FAILING_URL_PATTERN, (route) =>
    route.fulfill({ status: 500, json: { error: SERVER_ERROR } }),
  );
  await phone.callSimulator('signIn', EMAIL);
  await captureScene('dashboard-error', /^Try again$/);
  await phone.openTab('Stats');
  await captureScene('stats-error', /^Try again$/);
  await phone.openTab('Leaderboards');
  await captureScene('leaderboards-error', /^Try again$/);
  await phone.page.unroute(FAILING_URL_PATTERN);
}

async function visitPermissionDenials({ phone, captureScene }) {
  await phone.openTab('Dashboard');
  await phone.selectOption('Off');
  await captureScene('tracking-off', 'Tracking is off');
  await phone.callSimulator('updateSettings', {
    locationAnswer: 'foreground',
    areNotificationsAllowed: false,
  });
  await phone.selectOption('Automatic');
  await captureScene('automatic-dialog', 'Track rides automatically?');
  await phone.confirmDialog();
  await captureScene('automatic-denied', 'switched to Manual');
  await phone.openMoreItem('Settings');
  await captureScene('notifications-denied', 'blocking notifications');
}

async function visitLinkFallback({ phone, captureScene }) {
  await phone.page.evaluate(() => {
    window.simulator.device.linkOpener.openUrl = (url) =>
      Promise.reject(new Error(`no handler for url ${url}`));
  });
  await phone.pressButton('Privacy notice');
  await captureScene('link-fallback-dialog', '/privacy');
  await phone.pressButton('Close');
}

async function visitOfflineScreens({ phone, captureScene }) {
  await phone.setAirplaneMode(true);
  await phone.pressButtons('Edit profile', 'Save');
  await captureScene('save-offline', 'reach Goodspoke');
  await phone.pressButtons('Close', 'Back', /^Admin/);
  await captureScene('admin-offline', 'reach Goodspoke');
}

async function visitLaunchFailure({ phone, captureScene }) {
  await phone.callSimulator('updateSettings', { isDiskFull: true });
  await phone.page.addInitScript(() => {
    // Without a stored database, the launch has migrations to write.
    indexedDB.deleteDatabase('keyval-store');
    const logError = console.error;
    console.error = (...values) => values[0] === 'launchApp failed' || logError(...values);
  });
  await phone.relaunchApp();
  await captureScene('launch', 'free storage');
}

export const FAILURE_SCENARIO = {
  name: 'failure',
  async seedData(api) {
    await createTestChallenge(api);
    await createTestUser(api, { email: EMAIL, role: 'admin' });
  },
  async visitScenes(context) {
    await visitServerErrors(context);
    await visitPermissionDenials(context);
    await visitLinkFallback(context);
    await visitOfflineScreens(context);
    await visitLaunchFailure(context);
  },
};
