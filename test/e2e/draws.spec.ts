import { TEST_MONTH } from '../support/testTime';
import { createTestUser } from '../support/testUsers';
import { expect, test } from './fixtures';

test('acceptance check 9: top-20 tie', async ({ api, openPhone }) => {
  const organiser = await createTestUser(api, { displayName: 'Morgan', role: 'admin' });
  const leaders = Array.from({ length: 19 }, (_value, index) => [`Rider ${index}`, 3 + index / 10]);
  for (const [displayName, km] of [...leaders, ['Tied A', 2], ['Tied B', 2], ['Last', 1.999]]) {
    await (await createTestUser(api, { displayName })).uploadJourney(km);
  }
  await organiser
    .post('/admin/prizes', {
      month: TEST_MONTH,
      draw: 'top20',
      title: 'Bike service',
      description: '',
    })
    .expect(201);

  // Tall enough for the virtualised list to mount every entrant.
  const phone = await openPhone({ viewport: { width: 390, height: 2400 } });
  await phone.signIn(organiser);
  await phone.callSimulator('advancePastMonthClose');
  await phone.openMoreItem('Admin');
  await phone.pressButton(/^Run the Top 20 draw/);
  await phone.pressButton('Run the draw');
  await phone.confirmDialog();

  await expect(phone.getByText('at random from 21 riders')).toBeVisible();
  const entrantCards = phone.getByTestId('admin-draw-entrant-card');
  await expect(entrantCards).toHaveCount(21);
  await expect(entrantCards.filter({ hasText: /Tied [AB]/ })).toHaveCount(2);
});
