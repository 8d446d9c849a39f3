import {
  computeSavings,
  convertMetersToKm,
  getMonth,
  type StatsTotal,
  type User,
  type UserStats,
} from '@goodspoke/core';
import { ALL_TIME_PERIOD, type PeriodTotal } from '../db/TotalRepository';
import type { Dependencies } from '../dependencies';

function toStatsTotal(total: PeriodTotal | undefined, weightKg: number | null): StatsTotal {
  const km = convertMetersToKm(total?.meters ?? 0);
  return { km, ...computeSavings(km, weightKg), journeyCount: total?.journeyCount ?? 0 };
}

export async function getUserStats(
  { database, clock }: Dependencies,
  { id, weightKg }: User,
): Promise<UserStats> {
  const month = getMonth(clock.getTimeMs());
  const totals = await database.totals.listByUser(id);
  return {
    month,
    monthTotals: toStatsTotal(
      totals.find(({ period }) => period === month),
      weightKg,
    ),
    allTimeTotals: toStatsTotal(
      totals.find(({ period }) => period === ALL_TIME_PERIOD),
      weightKg,
    ),
    totalsByMonth: totals
      .filter(({ period }) => period !== ALL_TIME_PERIOD)
      .map((total) => ({ month: total.period, ...toStatsTotal(total, weightKg) })),
  };
}
