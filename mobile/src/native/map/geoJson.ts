import { type Coordinate, decodePolyline } from '@goodspoke/core';
import type { CameraBounds } from '@rnmapbox/maps';
import { getPointBounds, mergeBounds } from '../../utils/mapGeometry';

// About 100 m, which limits the zoom on a very short path.
const BOUNDS_MARGIN_DEGREES = 0.001;

export function toPosition({ lat, lon }: Coordinate): GeoJSON.Position {
  return [lon, lat];
}

export function buildLineGeometry(polylines: string[]): GeoJSON.MultiLineString {
  return {
    type: 'MultiLineString',
    coordinates: polylines
      .map((polyline) => decodePolyline(polyline).map(toPosition))
      // GeoJSON requires two positions per line.
      .filter((line) => line.length >= 2),
  };
}

/** Returns undefined if `polylines` has no vertex. */
export function measureCameraBounds(polylines: string[]): CameraBounds | undefined {
  const vertices = polylines.flatMap(decodePolyline);
  if (vertices.length === 0) return undefined;
  const { minX, minY, maxX, maxY } = mergeBounds(
    vertices.map(({ lat, lon }) => getPointBounds({ x: lon, y: lat })),
  );
  return {
    sw: [minX - BOUNDS_MARGIN_DEGREES, minY - BOUNDS_MARGIN_DEGREES],
    ne: [maxX + BOUNDS_MARGIN_DEGREES, maxY + BOUNDS_MARGIN_DEGREES],
  };
}
