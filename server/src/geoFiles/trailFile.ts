import { createHash } from 'node:crypto';
import path from 'node:path';
import {
  convertMetersToKm,
  type Coordinate,
  decodePolyline,
  encodePolyline,
  findEndPlaces,
  measureLineMeters,
  type Trail,
  TrailIndex,
} from '@goodspoke/core';
import { OperatorError } from '../errors';
import { readGeoFile } from './geoFile';
import { readGeoJsonShapes } from './geoJsonShapes';
import { readGpxShapes } from './gpxShapes';
import { readKmlShapes } from './kmlShapes';
import { assertWithinLimit } from './limits';
import type { Shape } from './Shape';

function readShapes(text: string, extension: string): Iterable<Shape> {
  switch (extension.toLowerCase()) {
    case '.gpx':
      return readGpxShapes(text);
    case '.kml':
      return readKmlShapes(text);
    case '.geojson':
    case '.json':
      return readGeoJsonShapes(text);
    default:
      throw new OperatorError(
        `Unsupported file extension "${extension}"; expected .gpx, .kml, .geojson or .json (unzip a .kmz first)`,
      );
  }
}

function measureLinesKm(lines: Coordinate[][]): number {
  return convertMetersToKm(lines.reduce((sum, line) => sum + measureLineMeters(line), 0));
}

function assertAxisOrder(line: Coordinate[]): void {
  const { startPlace } = findEndPlaces(
    line.slice(0, 1).map(({ lat, lon }) => ({ lat: lon, lon: lat })),
  );
  if (startPlace) {
    throw new OperatorError(
      `Latitude and longitude are swapped: ${JSON.stringify(line[0])} is near ${startPlace} only when reversed; KML and GeoJSON put longitude first`,
    );
  }
}

/** Each line becomes one segment; separate lines are never joined. */
function buildTrail(lines: Coordinate[][]): Trail {
  if (lines.length === 0) {
    throw new OperatorError(
      'File has no line: expected a track, route or LineString with 2 or more distinct points',
    );
  }
  lines.forEach(assertAxisOrder);
  assertWithinLimit('lengthKm', measureLinesKm(lines));
  const segments = lines.map((line, index) => ({ id: index + 1, polyline: encodePolyline(line) }));
  return {
    version: createHash('sha256').update(JSON.stringify(segments)).digest('hex').slice(0, 16),
    segments,
  };
}

/** Route planners save a track together with a route of its via points, which would add shortcuts. */
function removeRedundantRoutes(routes: Coordinate[][], tracks: Coordinate[][]): Coordinate[][] {
  if (routes.length === 0 || tracks.length === 0) return routes;
  const trackIndex = new TrailIndex(buildTrail(tracks));
  return routes.filter((route) => !route.every((point) => trackIndex.isOnTrail(point)));
}

function selectTrailLines(shapes: Iterable<Shape>): Coordinate[][] {
  const linesByKind: Record<Shape['kind'], Coordinate[][]> = {
    line: [],
    route: [],
    outer_ring: [],
    inner_ring: [],
  };
  let pointCount = 0;
  for (const { kind, coordinates } of shapes) {
    pointCount += coordinates.length;
    assertWithinLimit('pointCount', pointCount);
    if (measureLineMeters(coordinates) > 0) linesByKind[kind].push(coordinates);
  }
  const { line: lines, route: routes, outer_ring: polygons, inner_ring: holes } = linesByKind;
  if (polygons.length === 0) return [...lines, ...removeRedundantRoutes(routes, lines)];
  // Google My Maps saves a line that ends at its start as a polygon.
  if (polygons.length === 1 && holes.length === 0 && lines.length === 0) return polygons;
  throw new OperatorError(
    `Ambiguous polygons (polygonCount ${polygons.length}, holeCount ${holes.length}, lineCount ${lines.length}): each could be a loop of the trail or an area; redraw loops as lines and remove areas`,
  );
}

export function parseTrail(text: string, extension: string): Trail {
  return buildTrail(selectTrailLines(readShapes(text, extension)));
}

export async function readTrailFile(filePath: string): Promise<Trail> {
  return parseTrail(await readGeoFile(filePath), path.extname(filePath));
}

export function describeTrail({ version, segments }: Trail): string {
  const lengthKm = measureLinesKm(segments.map((segment) => decodePolyline(segment.polyline)));
  return `${segments.length} ${segments.length === 1 ? 'segment' : 'segments'}, ${lengthKm.toFixed(2)} km (version ${version})`;
}
