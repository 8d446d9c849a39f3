import {
  convertKmToUnit,
  type DistanceUnit,
  type EndPlaces,
  type Journey,
  type UncountedCause,
} from '@goodspoke/core';
import { formatDayAndTime, formatDuration } from './formatDate';
import { formatDistance } from './formatNumber';

/** Smaller distances would be shown as 0.0. */
const MIN_LISTED_DISTANCE = 0.05;

const CAUSE_LABELS: Record<UncountedCause, string> = {
  off_trail: 'off the trail',
  low_accuracy: 'weak GPS',
  above_max_speed: 'too fast for a bike',
  below_min_speed: 'too slow to count',
};

export function formatJourneyTitle({ startPlace, endPlace }: EndPlaces): string {
  if (startPlace && endPlace) {
    return startPlace === endPlace ? `${startPlace} ride` : `${startPlace} to ${endPlace}`;
  }
  if (startPlace) return `Ride from ${startPlace}`;
  return endPlace ? `Ride to ${endPlace}` : 'Ride';
}

/** "0.9 km off the trail, 0.3 km weak GPS", or an empty string if everything counted. */
export function formatUncountedCauses(
  uncountedKm: number,
  shortPartKm: number,
  getCauseMeters: (cause: UncountedCause) => number,
  unit: DistanceUnit,
): string {
  const causes = (Object.keys(CAUSE_LABELS) as UncountedCause[]).map((cause) => ({
    label: CAUSE_LABELS[cause],
    km: getCauseMeters(cause) / 1000,
  }));
  // The remainder is the zigzag that simplifying the upload path removes.
  const remainder = {
    label: 'GPS drift',
    km: causes.reduce((km, cause) => km - cause.km, uncountedKm),
  };
  return [...causes, remainder, { label: 'in a part too short to count', km: shortPartKm }]
    .filter(({ km }) => convertKmToUnit(km, unit) >= MIN_LISTED_DISTANCE)
    .map(({ label, km }) => `${formatDistance(km, unit)} ${label}`)
    .join(', ');
}

/** "Today, 08:12 · 1 h 21 min" */
export function formatJourneyTimes(
  { startedAt, endedAt }: Pick<Journey, 'startedAt' | 'endedAt'>,
  nowMs: number,
): string {
  const startedAtMs = Date.parse(startedAt);
  return `${formatDayAndTime(startedAtMs, nowMs)} · ${formatDuration(Date.parse(endedAt) - startedAtMs)}`;
}
