export function createDonationRepository(tables) {
  return {
    listDonations: async () =>
      tables.listRows('donations').sort((left, right) => left.month.localeCompare(right.month)),
    upsertDonation: async (record) =>
      tables.upsertRow('donations', { month: record.month }, record),
  };
}
