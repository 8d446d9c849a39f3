const MILES_PER_KM = 0.621371;

export const DISTANCE_UNITS = ['km', 'mi'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

/** Rounds half up. `toPrecision` removes binary error first, so 1.005 rounds to 1.01. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  return Math.round(Number((value * factor).toPrecision(14))) / factor;
}

export function convertMetersToKm(meters: number): number {
  return Math.round(meters) / 1000;
}

export function convertKmToMeters(km: number): number {
  return Math.round(km * 1000);
}

export function convertKmToUnit(km: number, unit: DistanceUnit): number {
  return unit === 'mi' ? km * MILES_PER_KM : km;
}
