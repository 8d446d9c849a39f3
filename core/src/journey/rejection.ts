import { DAY_MS, HOUR_MS, SECOND_MS } from '../time';
import { MAX_SPEED_METERS_PER_SECOND } from './segments';

export const MIN_CREDIT_METERS = 500;
export const MAX_JOURNEY_DURATION_MS = 6 * HOUR_MS;
const MAX_CLOCK_SKEW_MS = DAY_MS;

export const REJECT_REASONS = {
  notOnTrail: 'Not on the trail',
  tooFast: 'Too fast for a bike ride',
  overlap: 'Overlaps another ride',
  futureDate: "Your phone's date is in the future",
} as const;

interface MeasuredJourney {
  startedAtMs: number;
  endedAtMs: number;
  trailMeters: number;
}

/** Applies every rejection rule except overlap, which needs the user's other journeys. */
export function findRejectReason(
  { startedAtMs, endedAtMs, trailMeters }: MeasuredJourney,
  nowMs: number,
): string | null {
  if (trailMeters < MIN_CREDIT_METERS) return REJECT_REASONS.notOnTrail;
  if (trailMeters > (MAX_SPEED_METERS_PER_SECOND * (endedAtMs - startedAtMs)) / SECOND_MS) {
    return REJECT_REASONS.tooFast;
  }
  return startedAtMs > nowMs + MAX_CLOCK_SKEW_MS ? REJECT_REASONS.futureDate : null;
}
