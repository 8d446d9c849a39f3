import { convertKmToUnit, type DistanceUnit, roundToDecimals } from '@goodspoke/core';

// Constructing Intl.NumberFormat is slow on Hermes, so there is one per decimal count.
const numberFormats: Intl.NumberFormat[] = [];

export function formatNumber(value: number, decimalCount = 0): string {
  numberFormats[decimalCount] ??= new Intl.NumberFormat('en-GB', {
    minimumFractionDigits: decimalCount,
    maximumFractionDigits: decimalCount,
  });
  return numberFormats[decimalCount].format(roundToDecimals(value, decimalCount));
}

/** "42.6" */
export function formatDistanceValue(km: number, unit: DistanceUnit, decimalCount = 1): string {
  return formatNumber(convertKmToUnit(km, unit), decimalCount);
}

/** "42.6 km", with a non-breaking space. */
export function formatDistance(km: number, unit: DistanceUnit, decimalCount = 1): string {
  return `${formatDistanceValue(km, unit, decimalCount)}\u00A0${unit}`;
}

/** "£500" or "£6.84" */
export function formatMoney(amountGbp: number): string {
  return `£${formatNumber(amountGbp, Number.isInteger(amountGbp) ? 0 : 2)}`;
}

/** "3.9 kg" or "105 kg" */
export function formatMass(massKg: number): string {
  return `${formatNumber(massKg, massKg < 100 ? 1 : 0)}\u00A0kg`;
}

/** "1 ride" or "1,200 rides" */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}
