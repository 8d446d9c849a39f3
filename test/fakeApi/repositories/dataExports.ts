export function createDataExportRepository(tables) {
  return {
    getLinkedRecords: async (userId) => ({
      memberships: tables
        .listRows('memberships', { userId })
        .map(({ teamId, joinedAt, leftAt }) => {
          const { name, captainId } = tables.findRow('teams', { id: teamId });
          return {
            teamName: name,
            joinedAt,
            leftAt,
            isCaptain: leftAt === null && captainId === userId,
          };
        }),
      deletedJourneys: tables
        .listRows('tombstones', { userId })
        .map(({ journeyId }) => ({ id: journeyId })),
      drawEntries: tables
        .listRows('drawEntries', { userId })
        .map(({ month, draw, meters }) => ({ month, draw, meters }))
        .sort((left, right) => (left.month + left.draw).localeCompare(right.month + right.draw)),
      prizeWins: tables
        .listRows('prizes', { winnerUserId: userId })
        .map(({ month, draw, title, description, awardedAt }) => ({
          month,
          draw,
          title,
          description,
          awardedAt,
        })),
      redrawnPrizes: tables
        .listRows('redraws', { previousWinnerId: userId })
        .map(({ prizeId, reason, redrawnAt }) => {
          const { month, draw, title } = tables.findRow('prizes', { id: prizeId });
          return { month, draw, title, reason, redrawnAt };
        }),
      organiserActions: tables
        .listRows('auditLog', (entry) => entry.actorId === userId || entry.subjectUserId === userId)
        .map(({ action, details, createdAt, actorId }) => ({
          action,
          details,
          createdAt,
          isOwnAction: actorId === userId,
        })),
      sessions: [
        ...new Map(
          tables
            .listRows('refreshTokens', { userId })
            .map(({ familyId, expiresAt }) => [familyId, { expiresAt }]),
        ).values(),
      ],
    }),
  };
}
