import polylineCodec from '@mapbox/polyline';
import type { Coordinate } from './geometry';

// Each vertex is two values; a value is up to five continuation characters and a terminal one.
const POLYLINE_PATTERN = /^(?:[_-~]{0,5}[?-^][_-~]{0,5}[?-^])*$/;

/** Encodes with Google's polyline algorithm at precision 5. */
export function encodePolyline(line: readonly Coordinate[]): string {
  return polylineCodec.encode(line.map(({ lat, lon }) => [lat, lon]));
}

export function decodePolyline(polyline: string): Coordinate[] {
  return polylineCodec.decode(polyline).map(([lat, lon]) => ({ lat, lon }));
}

/** The decoder returns coordinates for any string, so untrusted input needs this check first. */
export function isWellFormedPolyline(polyline: string): boolean {
  return POLYLINE_PATTERN.test(polyline);
}

export function isValidCoordinate({ lat, lon }: Coordinate): boolean {
  return Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
}
