import {
  convertMetersToKm,
  type Journey,
  MIN_CREDIT_METERS,
  REJECT_REASONS,
  type ScoredJourney,
  toIsoString,
} from '@goodspoke/core';
import { v5 as createNameBasedUuid } from 'uuid';
import type { Recording } from './RecordingRepository';

/** Known only to the phone that recorded the journey. */
type LocalDetail = Pick<ScoredJourney, 'displayPolylines' | 'uncountedMeters' | 'trailVersion'>;

export interface LocalJourney extends Omit<Journey, 'status'> {
  status: Journey['status'] | 'pending_upload';
  localDetail: LocalDetail | null;
}

/** The id derives from the recording and `partIndex`, so a repeated save cannot duplicate a journey. */
export function buildLocalJourney(
  recording: Recording,
  scored: ScoredJourney,
  partIndex: number,
): LocalJourney {
  const { displayPolylines, uncountedMeters, trailVersion, startPlace, endPlace, polyline } =
    scored;
  const hasMinCredit = scored.trailMeters >= MIN_CREDIT_METERS;
  return {
    id: createNameBasedUuid(String(partIndex), recording.id),
    userId: recording.userId,
    source: recording.source,
    startedAt: toIsoString(scored.startedAtMs),
    endedAt: toIsoString(scored.endedAtMs),
    totalKm: convertMetersToKm(scored.totalMeters),
    trailKm: convertMetersToKm(scored.trailMeters),
    startPlace,
    endPlace,
    polyline,
    status: hasMinCredit ? 'pending_upload' : 'rejected',
    rejectReason: hasMinCredit ? null : REJECT_REASONS.notOnTrail,
    isLateUpload: false,
    localDetail: { displayPolylines, uncountedMeters, trailVersion },
  };
}

/** Returns the whole path if this phone recorded the journey, and otherwise the upload path. */
export function listJourneyPolylines(journey: LocalJourney): string[] {
  return journey.localDetail?.displayPolylines ?? [journey.polyline];
}
