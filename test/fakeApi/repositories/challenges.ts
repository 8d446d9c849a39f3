import { ALL_TIME_PERIOD } from '@goodspoke/server/src/db/TotalRepository';

export function createChallengeRepository(tables) {
  return {
    findByMonth: async (month) => tables.findRow('challenges', { month }),
    listChallenges: async () => tables.listRows('challenges'),
    listCommunityTotals: async () =>
      tables
        .listRows(
          'communityTotals',
          ({ period, meters }) => period !== ALL_TIME_PERIOD && meters > 0,
        )
        .map(({ period, meters }) => ({ month: period, meters })),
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
