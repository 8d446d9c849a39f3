/** Creates a team captained by the first of `users`; the others join in order. */
export async function createTestTeam([captain, ...members], name = 'Harbour Riders') {
  let { body: team } = await captain.post('/teams', { name }).expect(201);
  for (const member of members) {
    team = (await member.post('/teams/join', { joinCode: team.joinCode }).expect(200)).body;
  }
  return team;
}
