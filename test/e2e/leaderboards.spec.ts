import { createRankedUsers } from '../support/testTotals';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

const HIGHLIGHT_COLOR = 'rgb(226, 249, 246)';

test('acceptance check 11: leaderboard toggle', async ({ api, phone }) => {
  const user = await createTestUser(api);
  const otherUser = await createTestUser(api, { displayName: 'Priya' });
  await user.post('/teams', { name: 'Harbour Riders' });
  await otherUser.post('/teams', { name: 'Chain Gang' });
  await user.uploadJourney(8);
  api.clock.setTime('2027-07-10T08:00:00Z');
  await user.uploadJourney(2);
  await otherUser.uploadJourney(5);
  await phone.signIn(user);
  await phone.openTab('Leaderboards');

  async function expectRows(expectedTexts, ownIndex) {
    const rows = phone.getByTestId('leaderboards-list-row');
    await expect(rows).toHaveText(expectedTexts);
    await expect(rows.nth(ownIndex)).toHaveCSS('background-color', HIGHLIGHT_COLOR);
    await expect(rows.nth(1 - ownIndex)).not.toHaveCSS('background-color', HIGHLIGHT_COLOR);
    await expect(phone.getByTestId('leaderboards-pinned-row')).toHaveText(expectedTexts[ownIndex]);
  }

  await expectRows(['1Priya5.00 km', '2Robin (you)2.00 km'], 1);
  await phone.selectOption('Teams');
  await expectRows(['1Chain Gang5.00 km', '2Harbour Riders (your team)2.00 km'], 1);
  await phone.selectOption('All time');
  await expectRows(['1Harbour Riders (your team)10.00 km', '2Chain Gang5.00 km'], 0);
  await phone.selectOption('Riders');
  await expectRows(['1Robin (you)10.00 km', '2Priya5.00 km'], 0);
});

test('the own row stays in view while the list pages down to it', async ({ api, phone }) => {
  const users = await createRankedUsers(
    api,
    Array.from({ length: 110 }, (_value, index) => 20_000 - index * 100),
  );
  await phone.signIn(users.at(-1));
  await phone.openTab('Leaderboards');
  const expectedText = '110Rider 110 (you)9.10\u00A0km';
  await expect(phone.getByTestId('leaderboards-pinned-row')).toHaveText(expectedText);
  await expect(async () => {
    const lastRow = phone.getByTestId('leaderboards-list-row').last();
    await lastRow.scrollIntoViewIfNeeded();
    expect(await lastRow.textContent()).toBe(expectedText);
  }).toPass({ intervals: [100], timeout: 60_000 });
  await expect(phone.getByTestId('leaderboards-pinned-row')).toBeInViewport({ ratio: 1 });
});
