export function createMembershipRepository(tables) {
  return {
    findTeamIdAt: async (userId, time) =>
      tables
        .listRows('memberships', { userId })
        .find(({ joinedAt, leftAt }) => joinedAt <= time && (leftAt === null || leftAt > time))
        ?.teamId ?? null,
  };
}
