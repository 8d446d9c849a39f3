import type { AdminMonth } from '../api/adminMonths';
import { roundToDecimals } from '../stats/units';

export function computeDonationGbp(targetKm: number, ratePerKm: number): number {
  return roundToDecimals(targetKm * ratePerKm, 2);
}

/** Returns what the charity is still owed; 0 until the target is reached. */
export function computeOutstandingGbp({
  targetReachedAt,
  donationGbp,
  payment,
}: AdminMonth): number {
  if (targetReachedAt === null || donationGbp === null) return 0;
  return Math.max(0, roundToDecimals(donationGbp - (payment?.amountGbp ?? 0), 2));
}
