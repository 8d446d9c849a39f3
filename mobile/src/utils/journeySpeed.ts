import {
  computeAverageSpeed,
  convertKmToMeters,
  convertMetersToKm,
  type DistanceUnit,
  HOUR_MS,
  isUnusualSpeed,
  type Journey,
  MAX_USUAL_SPEED_METERS_PER_SECOND,
  SECOND_MS,
} from '@goodspoke/core';
import { formatDistanceValue } from './formatNumber';

const SPEED_UNITS: Record<DistanceUnit, string> = { km: 'km/h', mi: 'mph' };

interface JourneySpeed {
  durationMs: number;
  metersPerSecond: number;
  anomaly: 'fast' | 'slow' | null;
}

export function measureJourneySpeed({ startedAt, endedAt, totalKm }: Journey): JourneySpeed {
  const durationMs = Date.parse(endedAt) - Date.parse(startedAt);
  const metersPerSecond = computeAverageSpeed(convertKmToMeters(totalKm), durationMs);
  const anomaly = metersPerSecond > MAX_USUAL_SPEED_METERS_PER_SECOND ? 'fast' : 'slow';
  return { durationMs, metersPerSecond, anomaly: isUnusualSpeed(metersPerSecond) ? anomaly : null };
}

/** "18.0 km/h" or "11.2 mph", with a non-breaking space. */
export function formatSpeed(metersPerSecond: number, unit: DistanceUnit): string {
  const kmPerHour = convertMetersToKm((metersPerSecond * HOUR_MS) / SECOND_MS);
  return `${formatDistanceValue(kmPerHour, unit)}\u00A0${SPEED_UNITS[unit]}`;
}
