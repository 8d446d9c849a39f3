import type { EntryStatus } from '../api/challenge';
import { MIN_CREDIT_METERS } from '../journey/rejection';
import { convertMetersToKm } from '../stats/units';

export const TOP_DRAW_MAX_RANK = 20;
export const DISTANCE_DRAW_MIN_METERS = 10_000;
export const DISTANCE_DRAW_MIN_KM = convertMetersToKm(DISTANCE_DRAW_MIN_METERS);

export interface MonthStanding {
  meters: number;
  /** One more than the number of higher totals, so ties share a rank; null without distance. */
  rank: number | null;
  /** The 20th highest total, or null while fewer than 20 users have distance. */
  cutoffMeters: number | null;
}

export function computeEntryStatus({ meters, rank, cutoffMeters }: MonthStanding): EntryStatus {
  const isInTop20 = rank !== null && rank <= TOP_DRAW_MAX_RANK;
  return {
    monthKm: convertMetersToKm(meters),
    rank,
    isInTop20,
    hasMin10kmEntry: meters >= DISTANCE_DRAW_MIN_METERS,
    kmToTop20: isInTop20 ? 0 : convertMetersToKm((cutoffMeters ?? MIN_CREDIT_METERS) - meters),
  };
}
