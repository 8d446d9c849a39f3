import {
  computeAverageSpeed,
  DISTANCE_DRAW_MIN_METERS,
  isUnusualSpeed,
  TOP_DRAW_MAX_RANK,
} from '@goodspoke/core';

export function createDrawRepository(tables) {
  const findName = (id) => tables.findRow('users', { id })?.displayName ?? null;
  const toEntry = ({ userId, meters }) => ({ userId, meters, displayName: findName(userId) });

  return {
    lockDraws: async () => {},
    lockEntrants: async (userIds) => userIds.every((id) => tables.findRow('users', { id })),
    findDraw: async ({ month, draw }) => {
      const record = tables.findRow('draws', { month, draw });
      return record && { ...record, organiserName: findName(record.organiserId) };
    },
    listSummaries: async () => {
      const summaries = new Map();
      for (const { month, draw } of tables.listRows('prizes')) {
        summaries.set(month + draw, {
          month,
          draw,
          prizeCount: tables.listRows('prizes', { month, draw }).length,
          drawnAt: tables.findRow('draws', { month, draw })?.drawnAt ?? null,
        });
      }
      return [...summaries.values()];
    },
    listLiveEntries: async ({ month, draw }) => {
      const totals = tables
        .listRows('userTotals', ({ period, meters }) => period === month && meters > 0)
        .sort((left, right) => right.meters - left.meters || (left.userId < right.userId ? -1 : 1));
      const minMeters =
        draw === 'top20' ? (totals[TOP_DRAW_MAX_RANK - 1]?.meters ?? 1) : DISTANCE_DRAW_MIN_METERS;
      return totals.filter((total) => total.meters >= minMeters).map(toEntry);
    },
    listStoredEntries: async ({ month, draw }) =>
      tables.listRows('drawEntries', { month, draw }).map(toEntry),
    listStoredEntrantIds: async ({ month, draw }) =>
      tables.listRows('drawEntries', { month, draw }).flatMap((entry) => entry.userId ?? []),
    listUnusualSpeedUserIds: async (month) =>
      tables
        .listRows('journeys', { month, status: 'synced', isLateUpload: false })
        .filter(({ totalMeters, startedAt, endedAt }) =>
          isUnusualSpeed(
            computeAverageSpeed(totalMeters, Date.parse(endedAt) - Date.parse(startedAt)),
          ),
        )
        .map((journey) => journey.userId),
    insertDraw: async (record, entries) => {
      tables.insertRow('draws', record);
      for (const { userId, meters } of entries) {
        tables.insertRow('drawEntries', { month: record.month, draw: record.draw, userId, meters });
      }
    },
    listRedraws: async ({ month, draw }) =>
      tables
        .listRows('redraws', ({ prizeId }) =>
          tables.findRow('prizes', { id: prizeId, month, draw }),
        )
        .map((redraw) => ({
          ...redraw,
          previousWinnerName: findName(redraw.previousWinnerId),
          organiserName: findName(redraw.organiserId),
        })),
    insertRedraw: async (record) => tables.insertRow('redraws', record),
  };
}
