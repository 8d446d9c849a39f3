import {
  computeCreditMeters,
  convertKmToMeters,
  type Coordinate,
  decodePolyline,
  type EndPlaces,
  findEndPlaces,
  isValidCoordinate,
  isWellFormedPolyline,
  type JourneyUpload,
  MAX_POLYLINE_METERS,
  MAX_POLYLINE_VERTEX_COUNT,
  measureLineMeters,
} from '@goodspoke/core';
import type { Dependencies } from '../dependencies';
import { ApiError } from '../errors';
import { loadTrail } from './trails';

interface JourneyMeasurement extends EndPlaces {
  totalMeters: number;
  trailMeters: number;
  trailVersion: string;
}

function createInvalidPolylineError(message: string): ApiError {
  return new ApiError(400, {
    code: 'invalid_polyline',
    message,
    userMessage: 'This ride’s route couldn’t be read.',
  });
}

function createOversizedPolylineError(message: string): ApiError {
  return new ApiError(413, {
    code: 'polyline_too_large',
    message,
    userMessage: 'This ride’s route is too long to upload.',
  });
}

function decodeUploadPath(polyline: string): Coordinate[] {
  const path = decodePolyline(polyline);
  if (path.length > MAX_POLYLINE_VERTEX_COUNT) {
    throw createOversizedPolylineError(
      `polyline vertexCount ${path.length} exceeds MAX_POLYLINE_VERTEX_COUNT (${MAX_POLYLINE_VERTEX_COUNT})`,
    );
  }
  if (!isWellFormedPolyline(polyline)) {
    throw createInvalidPolylineError(
      'polyline is truncated or has a character outside the encoding',
    );
  }
  const invalidIndex = path.findIndex((vertex) => !isValidCoordinate(vertex));
  if (invalidIndex >= 0) {
    throw createInvalidPolylineError(
      `polyline vertex ${invalidIndex} is outside the latitude or longitude range`,
    );
  }
  const lengthMeters = Math.round(measureLineMeters(path));
  if (lengthMeters > MAX_POLYLINE_METERS) {
    throw createOversizedPolylineError(
      `polyline lengthMeters ${lengthMeters} exceeds MAX_POLYLINE_METERS (${MAX_POLYLINE_METERS})`,
    );
  }
  return path;
}

/** Recomputes an upload's credit against the trail version that the phone scored it with. */
export async function measureUpload(
  dependencies: Dependencies,
  upload: JourneyUpload,
): Promise<JourneyMeasurement> {
  const path = decodeUploadPath(upload.polyline);
  const { trailIndex } = await loadTrail(dependencies, upload.trailVersion);
  const trailMeters = computeCreditMeters(trailIndex, convertKmToMeters(upload.trailKm), path);
  return {
    trailMeters,
    totalMeters: Math.max(trailMeters, convertKmToMeters(upload.totalKm)),
    trailVersion: trailIndex.version,
    ...findEndPlaces(path),
  };
}
