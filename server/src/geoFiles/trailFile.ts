import { createHash } from 'node:crypto';
import path from 'node:path';
import {
  type Coordinate,
  decodePolyline,
  encodePolyline,
  measureLineMeters,
  type Trail,
} from '@goodspoke/core';
import { gpx, kml } from '@tmcw/togeojson';
import { OperatorError } from '../errors';
import { parseXml, readGeoFile } from './geoFile';
import { extractLines } from './geoJsonLines';

export const MAX_TRAIL_POINT_COUNT = 100_000;
export const MAX_TRAIL_KM = 1000;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new OperatorError(`File is not valid UTF-8 JSON: ${(error as Error).message}`);
  }
}

function convertToGeoJson(text: string, extension: string): unknown {
  switch (extension.toLowerCase()) {
    case '.gpx':
      return gpx(parseXml(text));
    case '.kml':
      return kml(parseXml(text));
    case '.geojson':
    case '.json':
      return parseJson(text);
    default:
      throw new OperatorError(
        `Unsupported file extension "${extension}"; expected .gpx, .kml, .geojson or .json (unzip a .kmz first)`,
      );
  }
}

function measureLinesKm(lines: Coordinate[][]): number {
  return lines.reduce((sum, line) => sum + measureLineMeters(line), 0) / 1000;
}

export function buildTrail(candidateLines: Coordinate[][]): Trail {
  const lines = candidateLines.filter((line) => measureLineMeters(line) > 0);
  if (lines.length === 0)
    throw new OperatorError(
      'File has no line: expected a track, route or LineString with 2 or more distinct points',
    );
  const pointCount = lines.reduce((sum, line) => sum + line.length, 0);
  if (pointCount > MAX_TRAIL_POINT_COUNT)
    throw new OperatorError(
      `pointCount ${pointCount} exceeds MAX_TRAIL_POINT_COUNT (${MAX_TRAIL_POINT_COUNT})`,
    );
  const lengthKm = measureLinesKm(lines);
  if (lengthKm > MAX_TRAIL_KM)
    throw new OperatorError(
      `Trail length ${lengthKm.toFixed(2)} km exceeds MAX_TRAIL_KM (${MAX_TRAIL_KM})`,
    );

  const segments = lines.map((line, index) => ({ id: index + 1, polyline: encodePolyline(line) }));
  return {
    version: createHash('sha256').update(JSON.stringify(segments)).digest('hex').slice(0, 16),
    segments,
  };
}

export function parseTrail(text: string, extension: string): Trail {
  return buildTrail(extractLines(convertToGeoJson(text, extension)));
}

export async function readTrailFile(filePath: string): Promise<Trail> {
  return parseTrail(await readGeoFile(filePath), path.extname(filePath));
}

export function describeTrail({ version, segments }: Trail): string {
  const lengthKm = measureLinesKm(segments.map((segment) => decodePolyline(segment.polyline)));
  return `${segments.length} ${segments.length === 1 ? 'segment' : 'segments'}, ${lengthKm.toFixed(2)} km (version ${version})`;
}
