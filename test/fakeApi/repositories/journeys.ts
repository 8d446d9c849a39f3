const getSortKey = ({ startedAt, id }) => `${startedAt} ${id}`;

export function createJourneyRepository(tables) {
  return {
    findById: async (id) => tables.findRow('journeys', { id }),
    listByUser: async (userId, before, limit) =>
      tables
        .listRows('journeys', { userId })
        .filter((journey) => !before || getSortKey(journey) < getSortKey(before))
        .sort((left, right) => (getSortKey(left) < getSortKey(right) ? 1 : -1))
        .slice(0, limit),
    listCreditsByUser: async (userId) => tables.listRows('journeys', { userId }),
    hasSyncedOverlap: async (userId, startedAt, endedAt) =>
      tables
        .listRows('journeys', { userId, status: 'synced' })
        .some((journey) => journey.startedAt < endedAt && startedAt < journey.endedAt),
    insertIfAbsent: async (record) => {
      if (tables.findRow('journeys', { id: record.id })) return false;
      tables.insertRow('journeys', record);
      return true;
    },
    markRejected: async (id, rejectReason) =>
      void tables.updateRows('journeys', { id }, { status: 'rejected', rejectReason }),
    deleteById: async (id) => tables.deleteRows('journeys', { id }),
    insertTombstone: async (userId, journeyId) =>
      tables.upsertRow('tombstones', { userId, journeyId }, {}),
    hasTombstone: async (userId, journeyId) =>
      tables.findRow('tombstones', { userId, journeyId }) !== null,
  };
}
