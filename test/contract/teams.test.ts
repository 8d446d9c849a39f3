import { MINUTE_MS, teamSchema } from '@goodspoke/core';
import { buildJourneyUpload } from '@goodspoke/dev/demo/journeyUpload';
import { createTestTeam } from '../support/testTeams';
import { createTestUser } from '../support/testUsers';
import { describeContract } from './describeContract';

async function expectErrorCode(request, status, code) {
  expect((await request.expect(status)).body.error.code).toBe(code);
}

const listStatuses = (responses) => responses.map(({ status }) => status).sort();

describeContract('/teams', (api) => {
  const createUsers = (userCount) =>
    Promise.all(
      Array.from({ length: userCount }, (_value, index) =>
        createTestUser(api, { displayName: `Rider ${index + 1}` }),
      ),
    );

  test('counts only journeys that start during a membership, by month and all time', async () => {
    const [captain, member] = await createUsers(2);
    await member.uploadJourney(5);
    const { id, joinCode } = await createTestTeam([captain], '  Harbour   Riders ');
    expect(joinCode).toMatch(/^[A-HJ-NP-Z2-9]{6}$/);
    const typedCode = ` ${joinCode.slice(0, 3)} - ${joinCode.slice(3)}\n`.toLowerCase();
    await member.post('/teams/join', { joinCode: typedCode }).expect(200);
    await member.uploadJourney(3);
    api.clock.setTime('2027-07-02T08:00:00Z');
    await captain.uploadJourney(2);

    const team = await member.getJson('/teams/current');
    expect(team).toEqual(teamSchema.parse(team));
    expect(team).toMatchObject({
      name: 'Harbour Riders',
      captainId: captain.id,
      month: '2027-07',
      monthKm: 2,
      allTimeKm: 5,
      members: [
        { userId: captain.id, displayName: 'Rider 1', monthKm: 2, allTimeKm: 2 },
        { userId: member.id, displayName: 'Rider 2', monthKm: 0, allTimeKm: 3 },
      ],
    });
    expect((await member.getJson('/me')).teamId).toBe(id);
  });

  test('R22: credits a delayed upload to the team at startedAt after the user changes team', async () => {
    const [user, firstCaptain, secondCaptain] = await createUsers(3);
    await createTestTeam([firstCaptain, user], 'Team A');
    const offlineUpload = buildJourneyUpload(api.clock.getTimeMs(), { distanceMeters: 4000 });
    api.clock.setTime(offlineUpload.endedAt);
    await user.post('/teams/leave').expect(204);
    await createTestTeam([secondCaptain, user], 'Team B');
    await user.post('/journeys', offlineUpload).expect(201);
    await user.uploadJourney(3);

    expect((await firstCaptain.getJson('/teams/current')).monthKm).toBe(4);
    expect((await secondCaptain.getJson('/teams/current')).monthKm).toBe(3);
    expect((await user.getJson('/me/stats')).monthTotals.km).toBe(7);
  });

  test('R23: admits one of five concurrent joins to a team of 29, and replaces a deleted captain', async () => {
    const users = await createUsers(34);
    const { joinCode } = await createTestTeam(users.slice(0, 29));
    const responses = await Promise.all(
      users.slice(29).map((user) => user.post('/teams/join', { joinCode })),
    );
    expect(listStatuses(responses)).toEqual([200, 409, 409, 409, 409]);
    expect(responses.find(({ status }) => status === 409).body.error.userMessage).toBe(
      'That team is full. A team can have up to 30 riders.',
    );
    expect((await users[0].getJson('/teams/current')).members).toHaveLength(30);

    await users[0].delete('/me').expect(204);
    expect((await users[5].getJson('/teams/current')).captainId).toBe(users[1].id);
  });

  test('measures seniority from the latest join, and deletes the team with its last member', async () => {
    const [captain, rejoiningMember, member] = await createUsers(3);
    const { joinCode } = await createTestTeam([captain, rejoiningMember, member]);
    const journey = await captain.uploadJourney(2);
    await rejoiningMember.post('/teams/leave').expect(204);
    await rejoiningMember.post('/teams/join', { joinCode }).expect(200);
    await captain.post('/teams/leave').expect(204);
    await captain.post('/teams/leave').expect(204);
    await expectErrorCode(captain.get('/teams/current'), 404, 'not_in_team');
    expect(await member.getJson('/teams/current')).toMatchObject({
      captainId: member.id,
      monthKm: 2,
    });

    await Promise.all(
      [member, rejoiningMember].map((user) => user.post('/teams/leave').expect(204)),
    );
    await expectErrorCode(captain.post('/teams/join', { joinCode }), 404, 'join_code_not_found');
    expect((await createTestTeam([captain])).allTimeKm).toBe(0);
    await captain.delete(`/journeys/${journey.id}`).expect(204);
    expect((await captain.getJson('/teams/current')).allTimeKm).toBe(0);
  });

  test('keeps names unique across case, spacing, apostrophes and concurrent requests', async () => {
    const [captain, otherCaptain, ...users] = await createUsers(5);
    await createTestTeam([captain], "Zoë's Crew");
    await createTestTeam([otherCaptain]);
    for (const name of ['ZOË’S   crew', "Zoe\u0308's Cr\u200Bew"]) {
      await expectErrorCode(users[0].post('/teams', { name }), 409, 'team_name_taken');
      await expectErrorCode(otherCaptain.put('/teams/current', { name }), 409, 'team_name_taken');
    }
    for (const name of ['ab', 'x'.repeat(41), '   ', null]) {
      await users[0].post('/teams', { name }).expect(400);
    }
    await captain.put('/teams/current', { name: "ZOË'S CREW" }).expect(200);
    expect((await captain.getJson('/teams/current')).name).toBe("ZOË'S CREW");

    const responses = await Promise.all(users.map((user) => user.post('/teams', { name: 'Same' })));
    expect(listStatuses(responses)).toEqual([201, 409, 409]);
  });

  test('allows one team per user, and treats a repeated join as a retry', async () => {
    const [captain, otherCaptain, member] = await createUsers(3);
    const team = await createTestTeam([captain, member]);
    const { joinCode } = await createTestTeam([otherCaptain], 'Other');
    await expectErrorCode(member.post('/teams', { name: 'Third' }), 409, 'already_in_team');
    await expectErrorCode(member.post('/teams/join', { joinCode }), 409, 'already_in_team');
    await member.post('/teams/join', { joinCode: team.joinCode }).expect(200, team);
  });

  test('lets only the captain rename and remove, and replaces the code on removal', async () => {
    const [captain, member, otherCaptain] = await createUsers(3);
    const { joinCode } = await createTestTeam([captain, member]);
    await createTestTeam([otherCaptain], 'Other');
    const removeMember = (actor, { id }) => actor.delete(`/teams/current/members/${id}`);
    await expectErrorCode(member.put('/teams/current', { name: 'Mine' }), 403, 'not_team_captain');
    await expectErrorCode(removeMember(member, captain), 403, 'not_team_captain');
    await expectErrorCode(removeMember(otherCaptain, member), 404, 'member_not_found');
    await expectErrorCode(removeMember(captain, captain), 409, 'cannot_remove_captain');

    await member.uploadJourney(2);
    await removeMember(captain, member).expect(204);
    api.clock.advanceTime(MINUTE_MS);
    await member.uploadJourney(3);
    expect(await captain.getJson('/teams/current')).toMatchObject({
      monthKm: 2,
      members: [{ userId: captain.id }],
    });
    await expectErrorCode(member.post('/teams/join', { joinCode }), 404, 'join_code_not_found');
  });

  test('returns 429 after 20 unknown codes, not counting valid ones', async () => {
    const [captain, member] = await createUsers(2);
    const { joinCode } = await createTestTeam([captain, member]);
    await member.post('/teams/leave').expect(204);
    for (let attemptIndex = 0; attemptIndex < 20; attemptIndex++) {
      await member.post('/teams/join', { joinCode: '000000' }).expect(404);
    }
    await expectErrorCode(member.post('/teams/join', { joinCode }), 429, 'rate_limited');
  });
});
