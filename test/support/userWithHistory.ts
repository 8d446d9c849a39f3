import { createTestTeam } from './testTeams';
import { TEST_MONTH } from './testTime';
import { createTestUser } from './testUsers';

/** Creates a user whom every kind of row refers to: a captain who won two prizes and lost one in a redraw. */
export async function createUserWithHistory(api) {
  const user = await createTestUser(api, { displayName: 'Zoë Quillfeather', weightKg: 83.217 });
  const teammate = await createTestUser(api, { displayName: 'Teammate' });
  const admin = await createTestUser(api, { role: 'admin' });
  const { body: profile } = await user.put('/me', { email: 'prizes@example.org' }).expect(200);
  await createTestTeam([user, teammate]);
  const journeys = [await user.uploadJourney(7), await user.uploadJourney(5)];
  const deletedJourney = await user.uploadJourney(1);
  await user.delete(`/journeys/${deletedJourney.id}`).expect(204);
  await teammate.uploadJourney(3, { startMeters: 20_000 });

  // Only `user` enters min10km, and each of the two top20 entrants wins one prize.
  for (const draw of ['min10km', 'top20', 'top20']) {
    await admin
      .post('/admin/prizes', {
        month: TEST_MONTH,
        draw,
        title: 'Cream tea',
        description: 'For two.',
      })
      .expect(201);
  }
  api.clock.setTime('2027-07-05T08:00:00Z');
  await admin.post(`/admin/months/${TEST_MONTH}/draws/min10km`);
  const { body: draw } = await admin.post(`/admin/months/${TEST_MONTH}/draws/top20`);
  const prize = draw.prizes.find(({ winnerUserId }) => winnerUserId === user.id);
  await admin
    .post(`/admin/prizes/${prize.id}/redraw`, { reason: `${user.displayName} declined` })
    .expect(200);
  return { user: { ...user, email: profile.email }, teammate, journeys, deletedJourney };
}
