import { readDistances } from './teams';

export function createMembershipRepository(tables) {
  return {
    findTeamIdAt: async (userId, time) =>
      tables
        .listRows('memberships', { userId })
        .find(({ joinedAt, leftAt }) => joinedAt <= time && (leftAt === null || leftAt > time))
        ?.teamId ?? null,
    listTeamIds: async (userId) => [
      ...new Set(tables.listRows('memberships', { userId }).map(({ teamId }) => teamId)),
    ],
    listMembers: async (teamId, month) =>
      tables
        .listRows('memberships', { teamId, leftAt: null })
        .sort((left, right) => left.joinedAt.localeCompare(right.joinedAt))
        .map(({ userId }) => ({
          userId,
          displayName: tables.findRow('users', { id: userId }).displayName,
          ...readDistances(tables, 'memberTotals', { teamId, userId }, month),
        })),
    openMembership: async (teamId, userId, joinedAt) =>
      tables.insertRow('memberships', { teamId, userId, joinedAt, leftAt: null }),
    closeMembership: async (userId, leftAt) =>
      void tables.updateRows('memberships', { userId, leftAt: null }, { leftAt }),
  };
}
