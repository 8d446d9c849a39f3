import { PREVIEW_PATH } from '@goodspoke/dev/protocol';
import { expect, test } from './fixtures';

test('the panel signs a new rider in and simulates a lap across a relaunch', async ({
  api,
  page,
}) => {
  await page.setViewportSize({ width: 1280, height: 900 });
  await page.goto(api.baseUrl + PREVIEW_PATH);
  const app = page.getByTitle('Phone').contentFrame();

  await page.getByRole('button', { name: 'New rider' }).click();
  await expect(page.getByText('is your Goodspoke sign-in code')).toBeVisible();
  await app.getByRole('textbox', { name: 'Display name' }).fill('Robin');
  await app.getByRole('button', { name: 'Save and continue' }).click();
  await app.getByRole('button', { name: 'Start ride' }).click();
  await page.getByRole('button', { name: 'Full lap' }).click();
  await expect(page.getByRole('button', { name: 'Full lap' })).toBeEnabled({ timeout: 60_000 });
  await app.getByRole('button', { name: 'Stop' }).click();
  await expect(app.getByTestId('ride-summary-screen')).toBeVisible();

  await Promise.all([
    page.waitForEvent('framenavigated'),
    page.getByRole('button', { name: 'Kill and relaunch' }).click(),
  ]);
  await app.getByRole('button', { name: 'Save' }).click();
  await expect(app.getByTestId('dashboard-month-distance-text')).toHaveText(/^49\.\d\skm$/);
});
