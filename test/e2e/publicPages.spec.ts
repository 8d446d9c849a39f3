import { PUBLIC_PAGES } from '@goodspoke/core';
import { findLatestCode } from '@goodspoke/dev/protocol';
import { createTestChallenge } from '../support/testChallenge';
import { createTestUser } from '../support/testUsers';
import { expect, NARROW_VIEWPORT, test } from './fixtures';

const PAGE_PATHS = [
  ...Object.values(PUBLIC_PAGES).map(({ path }) => path),
  '/delete-account/confirm',
];

test('pages fit 320 points and load only own assets', async ({ api, page }) => {
  const charityName = '<i>Cats</i> & <script>Dogs</script>';
  await createTestChallenge(api, { charityName });
  const problems = [];
  const origins = new Set();
  page.on('console', (message) => problems.push(message.text()));
  page.on('request', (request) => origins.add(new URL(request.url()).origin));
  await page.setViewportSize(NARROW_VIEWPORT);

  for (const path of PAGE_PATHS) {
    await page.goto(api.baseUrl + path);
    if (path === '/') await expect(page.getByText(charityName)).toBeVisible();
    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  }
  expect(
    await page.evaluate(async () => [...(await document.fonts.ready)].map(({ status }) => status)),
  ).toEqual(['loaded']);
  expect([...origins]).toEqual([api.baseUrl]);
  expect(problems).toEqual([]);
});

test('Welcome opens the prize draw rules', async ({ phone }) => {
  const pageOpened = phone.page.context().waitForEvent('page');
  await phone.page.getByRole('link', { name: 'Prize draw rules' }).click();
  await expect((await pageOpened).getByText('Apple and Google are not sponsors')).toBeVisible();
});

test('Settings shows the organiser’s address offline when no mail app opens', async ({
  api,
  phone,
}) => {
  await phone.signIn(await createTestUser(api));
  await phone.openMoreItem('Settings');
  await expect(phone.getByText('Island Cycling Team')).toBeVisible();
  await phone.setAirplaneMode(true);
  await phone.relaunchApp();
  await phone.page.evaluate(() => {
    window.simulator.device.linkOpener.openUrl = (url) => {
      window.requestedUrl = url;
      return Promise.reject(new Error(`no handler for url ${url}`));
    };
  });
  await phone.openMoreItem('Settings');
  await phone.pressButton(/^Contact the organiser/);
  await expect(phone.page.getByText('hello@goodspoke.test')).toBeVisible();
  expect(await phone.page.evaluate(() => window.requestedUrl)).toBe('mailto:hello@goodspoke.test');
});

test.describe('without JavaScript', () => {
  test.use({ javaScriptEnabled: false });

  test('an account is deleted through the web page', async ({ api, page }) => {
    const rider = await createTestUser(api);
    await rider.uploadJourney(4);
    const pressButton = (name) => page.getByRole('button', { name }).click();

    await page.goto(`${api.baseUrl}/delete-account`);
    await page.getByLabel('e-mail address').fill(rider.authSubject);
    await pressButton('E-mail me a code');
    await page.getByLabel('6-digit code').fill('12');
    await pressButton('Delete my account');
    await expect(page.getByLabel('6-digit code')).toHaveAccessibleDescription(/^Enter the 6-digit/);

    await pressButton('Send a new code');
    await expect(page.getByLabel('6-digit code')).toBeEmpty();
    expect(api.inbox.messages).toHaveLength(2);
    await page
      .getByLabel('6-digit code')
      .fill(findLatestCode(api.inbox.messages, rider.authSubject));
    await pressButton('Delete my account');
    await expect(page.getByRole('heading')).toHaveText('Your account has been deleted');
    await rider.get('/me').expect(401);

    await page.goto(api.baseUrl);
    await expect(page.getByText('4 km so far')).toBeVisible();
  });
});
