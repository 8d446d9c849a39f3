const isMonthTotal = ({ period, meters }) => period !== 'all' && meters > 0;

export function createReportRepository(tables) {
  const listAwardedPrizes = () => tables.listRows('prizes', (prize) => Boolean(prize.awardedAt));

  function buildMonthRecord(month) {
    const communityTotal = tables.findRow('communityTotals', { period: month });
    const challenge = tables.findRow('challenges', { month });
    return {
      month,
      riderCount: communityTotal?.riderCount ?? 0,
      newRiderCount: communityTotal?.newRiderCount ?? 0,
      journeyCount: communityTotal?.journeyCount ?? 0,
      communityMeters: communityTotal?.meters ?? 0,
      charityName: challenge?.charityName ?? null,
      targetMeters: challenge?.targetMeters ?? null,
      ratePerKm: challenge?.ratePerKm ?? null,
      isTargetReached: Boolean(challenge?.targetReachedAt),
      donationPaidGbp: tables.findRow('donations', { month })?.amountGbp ?? 0,
      awardedPrizeCount: listAwardedPrizes().filter((prize) => prize.month === month).length,
    };
  }

  return {
    findFirstMonth: async () =>
      [
        ...[...tables.listRows('challenges'), ...listAwardedPrizes()].map((row) => row.month),
        ...tables.listRows('communityTotals', isMonthTotal).map((total) => total.period),
      ].sort()[0] ?? null,
    listMonthRecords: async (months) => months.map(buildMonthRecord),
  };
}
