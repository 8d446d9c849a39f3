const compareEntries = (left, right) =>
  right.meters - left.meters || left.refId.localeCompare(right.refId);

export function createLeaderboardRepository(tables) {
  function listEntries(scope, period) {
    return tables
      .listRows(`${scope}Totals`, (total) => total.period === period && total.meters > 0)
      .map(({ [`${scope}Id`]: refId, meters }) => {
        const owner = tables.findRow(`${scope}s`, { id: refId });
        return { refId, meters, name: scope === 'user' ? owner.displayName : owner.name };
      })
      .sort(compareEntries);
  }

  return {
    getEntryPage: async ({ scope, period, after, limit, currentRefId }) => {
      const entries = listEntries(scope, period);
      const countHigher = ({ meters }) => entries.filter((entry) => entry.meters > meters).length;
      const remainingEntries = entries.filter(
        (entry) => !after || compareEntries(entry, after) > 0,
      );
      const currentEntry = entries.find((entry) => entry.refId === currentRefId) ?? null;
      return {
        entries: remainingEntries.slice(0, limit),
        higherCount: remainingEntries[0] ? countHigher(remainingEntries[0]) : 0,
        precedingCount: entries.length - remainingEntries.length,
        currentEntry: currentEntry && { ...currentEntry, rank: countHigher(currentEntry) + 1 },
      };
    },
  };
}
