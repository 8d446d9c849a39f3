export function createTeamRepository(tables) {
  return {
    lockByIds: async (teamIds) =>
      tables
        .listRows('teams', (team) => teamIds.includes(team.id))
        .map((team) => team.id)
        .sort(),
  };
}
