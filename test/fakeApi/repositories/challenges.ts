export function createChallengeRepository(tables) {
  return {
    findByMonth: async (month) => tables.findRow('challenges', { month }),
    upsertChallenge: async (record) =>
      tables.upsertRow('challenges', { month: record.month }, record),
    markReachedTargets: async (months, now) => {
      tables.updateRows(
        'challenges',
        ({ month, targetMeters, targetReachedAt }) =>
          months.includes(month) &&
          !targetReachedAt &&
          tables.findRow('communityTotals', { period: month })?.meters >= targetMeters,
        { targetReachedAt: now },
      );
    },
  };
}
