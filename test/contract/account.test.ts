import { buildDataExportMail } from '@goodspoke/server/src/services/dataExport';
import supertest from 'supertest';
import { createTestTeam } from '../support/testTeams';
import { TEST_MONTH } from '../support/testTime';
import { createTestUser, requestCode } from '../support/testUsers';
import { createUserWithHistory } from '../support/userWithHistory';
import { waitUntil } from '../support/waitUntil';
import { describeContract } from './describeContract';

describeContract('account', (api) => {
  async function signIn({ authSubject: email }) {
    const code = await requestCode(api, email);
    return (await supertest(api.baseUrl).post('/auth/verify').send({ email, code }).expect(200))
      .body;
  }

  test('DELETE /me revokes tokens and removes distance from all teams but not the community', async () => {
    const [user, formerTeammate, teammate] = await Promise.all(
      [1, 2, 3].map(() => createTestUser(api)),
    );
    await createTestTeam([formerTeammate, user], 'Former');
    await user.uploadJourney(4);
    await user.post('/teams/leave').expect(204);
    await createTestTeam([user, teammate]);
    await user.uploadJourney(3);
    await teammate.uploadJourney(2);
    const session = await signIn(user);

    await user.delete('/me').expect(204);
    await user.get('/me').expect(401);
    await supertest(api.baseUrl)
      .post('/auth/refresh')
      .send({ refreshToken: session.refreshToken })
      .expect(401);
    expect(await formerTeammate.getJson('/teams/current')).toMatchObject({
      monthKm: 0,
      allTimeKm: 0,
    });
    expect(await teammate.getJson('/teams/current')).toMatchObject({ monthKm: 2, allTimeKm: 2 });
    expect((await teammate.getJson('/challenge/current')).communityKm).toBe(9);
    expect(await buildDataExportMail(api.dependencies, user.id)).toBeNull();

    await teammate.delete('/me').expect(204);
    const newUser = await createTestUser(api, { email: user.email });
    expect((await createTestTeam([newUser])).allTimeKm).toBe(0);
    expect(await newUser.getJson('/challenge/current')).toMatchObject({
      communityKm: 9,
      entryStatus: { monthKm: 0 },
    });
  });

  test("POST /me/export mails all of the user's data, and nobody else's, to authSubject", async () => {
    const { user, teammate, journeys, deletedJourney } = await createUserWithHistory(api);
    await signIn(user);
    await user.post('/me/export').expect(202);
    const { to, attachments } = await waitUntil(() =>
      api.inbox.messages.find(({ subject }) => subject === 'Your Goodspoke data'),
    );

    expect(to).toBe(user.authSubject);
    const { content } = attachments.find(({ filename }) => filename === 'goodspoke-data.json');
    expect(JSON.parse(content)).toMatchObject({
      user: await user.getJson('/me'),
      allTimeTotals: { km: 12 },
      totalsByMonth: [{ month: TEST_MONTH, km: 12 }],
      journeys: journeys.toReversed(),
      deletedJourneys: [{ id: deletedJourney.id }],
      memberships: [{ teamName: 'Harbour Riders', leftAt: null, isCaptain: true }],
      drawEntries: [
        { month: TEST_MONTH, draw: 'min10km', km: 12 },
        { month: TEST_MONTH, draw: 'top20', km: 12 },
      ],
      prizeWins: [{ draw: 'min10km', title: 'Cream tea' }],
      redrawnPrizes: [{ draw: 'top20', reason: 'Zoë Quillfeather declined' }],
      organiserActions: [{ action: 'prize_redrawn', isOwnAction: false }],
      sessions: [{ expiresAt: '2028-01-01T08:00:00.000Z' }],
    });
    expect(content).not.toMatch(new RegExp(`${teammate.id}|${teammate.displayName}`));
  });

  test('POST /me/export returns 429 on the sixth request in an hour', async () => {
    const user = await createTestUser(api);
    for (let requestIndex = 0; requestIndex < 5; requestIndex++) {
      await user.post('/me/export').expect(202);
    }
    await user.post('/me/export').expect(429);
  });
});
