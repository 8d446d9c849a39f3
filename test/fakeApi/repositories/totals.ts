import { TOP_DRAW_MAX_RANK } from '@goodspoke/core';

export function createTotalRepository(tables) {
  function addDelta(tableName, ownerKey, { userId, teamId, period, ...increments }) {
    const key = { ...ownerKey, period };
    const total = tables.findRow(tableName, key) ?? { meters: 0, journeyCount: 0 };
    for (const [name, increment] of Object.entries(increments)) {
      total[name] = (total[name] ?? 0) + increment;
    }
    tables.upsertRow(tableName, key, total);
  }

  const getCommunityMeters = async (period) =>
    tables.findRow('communityTotals', { period })?.meters ?? 0;

  return {
    addToUsersAndTeams: async (deltas) => {
      for (const { userId, teamId, ...delta } of deltas) {
        addDelta('userTotals', { userId }, delta);
        if (teamId === null) continue;
        addDelta('teamTotals', { teamId }, delta);
        addDelta('memberTotals', { teamId, userId }, delta);
      }
      return tables.listRows('userTotals', (total) =>
        deltas.some(({ userId, period }) => total.userId === userId && total.period === period),
      );
    },
    addToCommunity: async (deltas) =>
      deltas.forEach((delta) => addDelta('communityTotals', {}, delta)),
    findFirstMonth: async (userId, excludedMonths) =>
      tables
        .listRows('userTotals', (total) => total.userId === userId && total.meters > 0)
        .map((total) => total.period)
        .filter((period) => period !== 'all' && !excludedMonths.includes(period))
        .sort()[0] ?? null,
    listByUser: async (userId) =>
      tables
        .listRows('userTotals', { userId })
        .filter((total) => total.journeyCount > 0)
        .sort((left, right) => left.period.localeCompare(right.period)),
    getCommunityMeters,
    lockCommunityMeters: getCommunityMeters,
    getMonthStanding: async (userId, period) => {
      const meters = tables.findRow('userTotals', { userId, period })?.meters ?? 0;
      const rankedMeters = tables
        .listRows('userTotals', { period })
        .map((total) => total.meters)
        .filter(Boolean)
        .sort((left, right) => right - left);
      return {
        meters,
        rank: meters > 0 ? rankedMeters.indexOf(meters) + 1 : null,
        cutoffMeters: rankedMeters[TOP_DRAW_MAX_RANK - 1] ?? null,
      };
    },
  };
}
