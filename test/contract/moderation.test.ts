import { randomUUID } from 'node:crypto';
import { SEARCH_PAGE_SIZE } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

describeContract('moderation', (api) => {
  let admin;
  beforeEach(async () => {
    admin = await createTestUser(api, { displayName: 'Morgan', role: 'admin' });
  });
  const rejectJourney = (journeyId, reason = 'Car journey') =>
    admin.post(`/admin/journeys/${journeyId}/reject`, { reason });

  test('search matches literal text in names and addresses, prefix matches first', async () => {
    for (const displayName of [
      '100% Zoë',
      'Sam_K',
      'SamuK',
      'O’Neil \\o/',
      'Joanna',
      'Ann',
      '𝐑𝐮𝐝𝐞',
    ]) {
      await createTestUser(api, { displayName });
    }
    const rider = await createTestUser(api, { displayName: 'Kit', email: 'login@island.test' });
    await rider.put('/me', { email: 'contact@island.test' }).expect(200);

    for (const [query, expectedNames] of [
      ['%', ['100% Zoë']],
      ['％', ['100% Zoë']],
      ['m_k', ['Sam_K']],
      ['\\', ['O’Neil \\o/']],
      ["o'neil", ['O’Neil \\o/']],
      ['  100%   ZOE ', ['100% Zoë']],
      ['ann', ['Ann', 'Joanna']],
      ['rude', ['𝐑𝐮𝐝𝐞']],
      ['LOGIN@island', ['Kit']],
      ['contact@', ['Kit']],
      ['nobody', []],
    ]) {
      const { users } = await admin.getJson(`/admin/users?query=${encodeURIComponent(query)}`);
      expect([query, users.map((user) => user.displayName)]).toEqual([query, expectedNames]);
    }
    for (const parameters of ['query=%00', `query=${'x'.repeat(255)}`, 'cursor=invalid']) {
      await admin.get(`/admin/users?${parameters}`).expect(400);
    }
  });

  test('search pages across prefix and infix matches without gaps', async () => {
    const riderCount = SEARCH_PAGE_SIZE + 4;
    for (let index = 0; index < riderCount; index++) {
      await createTestUser(api, { displayName: index < 2 ? 'Big Robin' : 'Robin' });
    }
    const firstPage = await admin.getJson('/admin/users?query=robin');
    const lastPage = await admin.getJson(`/admin/users?query=robin&cursor=${firstPage.nextCursor}`);
    expect(new Set([...firstPage.users, ...lastPage.users].map(({ id }) => id)).size).toBe(
      riderCount,
    );
    expect(lastPage.users.map((user) => user.displayName)).toEqual([
      'Robin',
      'Robin',
      'Big Robin',
      'Big Robin',
    ]);
    expect(lastPage.nextCursor).toBeNull();
  });

  test('renames a user and a team, and never returns weightKg or joinCode', async () => {
    const rider = await createTestUser(api, { weightKg: 72 });
    const { body: team } = await rider.post('/teams', { name: '100% Rude' });
    await admin.post('/teams', { name: 'Council Crew' });
    await rider.uploadJourney(4);

    await admin.put(`/admin/teams/${team.id}`, { name: 'council  crew' }).expect(409);
    await admin.put(`/admin/teams/${randomUUID()}`, { name: 'Missing' }).expect(404);
    const expectedTeam = {
      id: team.id,
      name: '100% Polite',
      captainName: 'Robin',
      memberCount: 1,
      allTimeKm: 4,
    };
    await admin.put(`/admin/teams/${team.id}`, { name: ' 100% Polite' }).expect(200, expectedTeam);
    expect((await admin.getJson('/admin/teams?query=%25')).teams).toEqual([expectedTeam]);

    const userPath = `/admin/users/${rider.id}`;
    await admin.put(userPath, { displayName: 'x' }).expect(400);
    await admin.put(`/admin/users/${randomUUID()}`, { displayName: 'Missing' }).expect(404);
    const expectedUser = {
      id: rider.id,
      authSubject: rider.authSubject,
      email: rider.email,
      createdAt: rider.createdAt,
      displayName: 'Rider 7',
      role: 'rider',
      teamName: '100% Polite',
      monthKm: 4,
      allTimeKm: 4,
      journeyCount: 1,
    };
    await admin.put(userPath, { displayName: ' Rider 7', role: 'admin' }).expect(200, expectedUser);
    expect(await admin.getJson(userPath)).toEqual(expectedUser);
    expect((await admin.getJson('/admin/users?query=rider')).users).toEqual([expectedUser]);
    expect(await rider.getJson('/me')).toMatchObject({ displayName: 'Rider 7', weightKg: 72 });
  });

  test('a rejection shows its reason to the rider and leaves every total once', async () => {
    const rider = await createTestUser(api);
    await rider.post('/teams', { name: 'Harbour Riders' });
    await rider.uploadJourney(7);
    const journey = await rider.uploadJourney(4);

    await rejectJourney(journey.id, ' ').expect(400);
    await rejectJourney(randomUUID()).expect(404);
    await admin.get(`/admin/users/${randomUUID()}/journeys`).expect(404);
    const expectedJourney = { ...journey, status: 'rejected', rejectReason: 'Car journey' };
    await Promise.all([1, 2, 3].map(() => rejectJourney(journey.id).expect(200, expectedJourney)));
    await rejectJourney(journey.id, 'Another reason').expect(409);

    const page = await rider.getJson('/journeys');
    expect(page.journeys[0]).toEqual(expectedJourney);
    expect(await admin.getJson(`/admin/users/${rider.id}/journeys`)).toEqual(page);
    expect(await admin.getJson(`/admin/journeys/${journey.id}`)).toEqual(expectedJourney);
    expect((await admin.getJson('/admin/audit-log')).entries).toHaveLength(1);

    await rider.delete(`/journeys/${journey.id}`).expect(204);
    expect(await rider.getJson('/challenge/current')).toMatchObject({
      communityKm: 7,
      entryStatus: { monthKm: 7, hasMin10kmEntry: false },
    });
    expect(await rider.getJson('/teams/current')).toMatchObject({
      monthKm: 7,
      allTimeKm: 7,
      members: [{ allTimeKm: 7 }],
    });
  });

  test('rejecting a late upload, or concurrently with a deletion, keeps totals exact', async () => {
    const rider = await createTestUser(api);
    await rider.uploadJourney(3);
    const lateUpload = buildJourneyUpload(Date.parse('2027-05-20T08:00Z'), {
      distanceMeters: 2000,
    });
    await rider.post('/journeys', lateUpload).expect(201);
    await rejectJourney(lateUpload.id).expect(200);
    expect((await rider.post('/journeys', lateUpload)).body.status).toBe('rejected');
    for (let index = 0; index < 5; index++) {
      const { id } = await rider.uploadJourney(1);
      const [rejection] = await Promise.all([
        rejectJourney(id),
        rider.delete(`/journeys/${id}`).expect(204),
      ]);
      expect([200, 404]).toContain(rejection.status);
    }
    expect((await rider.getJson('/me/stats')).allTimeTotals).toMatchObject({
      km: 3,
      journeyCount: 1,
    });
    expect(await api.dependencies.database.totals.getCommunityMeters('2027-05')).toBe(0);
  });
});
