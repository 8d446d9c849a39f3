import { TOP_DRAW_MAX_RANK } from '@goodspoke/core';

export function createTotalRepository(tables) {
  function addDelta(tableName, key, { period, meters, journeyCount }) {
    const total = tables.findRow(tableName, { ...key, period }) ?? { meters: 0, journeyCount: 0 };
    tables.upsertRow(
      tableName,
      { ...key, period },
      { meters: total.meters + meters, journeyCount: total.journeyCount + journeyCount },
    );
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
    },
    addToCommunity: async (deltas) =>
      deltas.forEach((delta) => addDelta('communityTotals', {}, delta)),
    addToAnonymous: async (deltas) =>
      deltas.forEach((delta) => addDelta('anonymousTotals', {}, delta)),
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
