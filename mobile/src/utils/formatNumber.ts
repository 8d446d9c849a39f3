import {
  convertKmToUnit,
  DISTANCE_DRAW_MIN_KM,
  type DistanceUnit,
  formatMoney,
  formatNumber,
  roundToDecimals,
} from '@goodspoke/core';

export { formatMoney, formatNumber };

/** Rounds to the nearest value, except that a `km` below `goalKm` is never rounded up to the goal. */
export function formatProgressValue(
  km: number,
  goalKm: number,
  unit: DistanceUnit,
  decimalCount = 1,
): string {
  const value = convertKmToUnit(km, unit);
  if (km >= goalKm) return formatNumber(value, decimalCount);
  const roundedGoal = roundToDecimals(convertKmToUnit(goalKm, unit), decimalCount);
  const maxValue = Math.max(0, roundedGoal - 10 ** -decimalCount);
  return formatNumber(Math.min(value, maxValue), decimalCount);
}

/** "42.6". With decimals, only a distance that earns the draw entry reads as 10 km: 9.96 is "9.9". */
export function formatDistanceValue(km: number, unit: DistanceUnit, decimalCount = 1): string {
  return decimalCount === 0
    ? formatNumber(convertKmToUnit(km, unit))
    : formatProgressValue(km, DISTANCE_DRAW_MIN_KM, unit, decimalCount);
}

/** "42.6 km", with a non-breaking space. */
export function formatDistance(km: number, unit: DistanceUnit, decimalCount = 1): string {
  return `${formatDistanceValue(km, unit, decimalCount)}\u00A0${unit}`;
}

/** At least "0.1 km". Halves round down, so that a total and its remainder add up to the goal. */
export function formatRemainingDistance(km: number, unit: DistanceUnit): string {
  const value = Math.max(0.1, -roundToDecimals(-convertKmToUnit(km, unit), 1));
  return `${formatNumber(value, 1)}\u00A0${unit}`;
}

/** "3.9 kg" or "105 kg" */
export function formatMass(massKg: number): string {
  return `${formatNumber(massKg, massKg < 100 ? 1 : 0)}\u00A0kg`;
}

/** "1 ride" or "1,200 rides" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
