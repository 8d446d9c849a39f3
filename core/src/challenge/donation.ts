import { roundToDecimals } from '../stats/units';

export function computeDonationGbp(targetKm: number, ratePerKm: number): number {
  return roundToDecimals(targetKm * ratePerKm, 2);
}
