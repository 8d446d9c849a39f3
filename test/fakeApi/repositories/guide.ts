export function createGuideRepository(tables) {
  return {
    lockGuide: async () => {},
    listEntries: async () =>
      tables
        .listRows('guideEntries')
        .sort((left, right) => left.sortOrder - right.sortOrder || left.id.localeCompare(right.id)),
    findById: async (id) => tables.findRow('guideEntries', { id }),
    upsertEntry: async (record) => tables.upsertRow('guideEntries', { id: record.id }, record),
    updateSortOrders: async (entryIds) =>
      entryIds.forEach((id, sortOrder) => tables.updateRows('guideEntries', { id }, { sortOrder })),
    deleteEntry: async (id) => tables.deleteRows('guideEntries', { id }),
    isStarterInstalled: async () => tables.listRows('starterGuideInstallation').length > 0,
    markStarterInstalled: async () =>
      tables.insertRow('starterGuideInstallation', { isInstalled: true }),
  };
}
