import { randomUUID } from 'node:crypto';
import {
  buildUploadPath,
  encodePolyline,
  type JourneyUpload,
  SECOND_MS,
  toIsoString,
} from '@goodspoke/core';
import { generateTrackPoints, type RideOptions } from '../simulator/trackPoints';

/** Builds an upload whose path is slightly longer than its claim, so it earns exactly `distanceMeters`. */
export function buildJourneyUpload(startedAtMs: number, options: RideOptions): JourneyUpload {
  const { distanceMeters, speedMs = 5 } = options;
  const points = generateTrackPoints(0, {
    ...options,
    distanceMeters: distanceMeters * 1.005,
    speedMs: 20,
  });
  return {
    id: randomUUID(),
    startedAt: toIsoString(startedAtMs),
    endedAt: toIsoString(startedAtMs + (distanceMeters / speedMs) * SECOND_MS),
    source: 'manual',
    polyline: encodePolyline(buildUploadPath([points])),
    totalKm: distanceMeters / 1000,
    trailKm: distanceMeters / 1000,
  };
}
