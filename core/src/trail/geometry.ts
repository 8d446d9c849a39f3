import CheapRuler from 'cheap-ruler';
import simplify from 'simplify-js';

/** A WGS 84 position in degrees. */
export interface Coordinate {
  lat: number;
  lon: number;
}

/** Metres east (`x`) and north (`y`) of a projection's origin. */
export interface PlanarPoint {
  x: number;
  y: number;
}

export function measureDistanceMeters(from: Coordinate, to: Coordinate): number {
  const ruler = new CheapRuler((from.lat + to.lat) / 2, 'meters');
  return ruler.distance([from.lon, from.lat], [to.lon, to.lat]);
}

/** Returns each pair of consecutive vertices. */
export function listEdges<Vertex>(line: readonly Vertex[]): [Vertex, Vertex][] {
  return line.slice(1).map((vertex, index) => [line[index] as Vertex, vertex]);
}

export function measureLineMeters(line: readonly Coordinate[]): number {
  return listEdges(line).reduce((sum, [from, to]) => sum + measureDistanceMeters(from, to), 0);
}

export function interpolateCoordinate(
  from: Coordinate,
  to: Coordinate,
  fraction: number,
): Coordinate {
  return {
    lat: from.lat + (to.lat - from.lat) * fraction,
    lon: from.lon + (to.lon - from.lon) * fraction,
  };
}

/** Creates an equirectangular projection, accurate within tens of kilometres of `origin`. */
export function createProjection(origin: Coordinate): (coordinate: Coordinate) => PlanarPoint {
  const { kx, ky } = new CheapRuler(origin.lat, 'meters');
  return ({ lat, lon }) => ({ x: (lon - origin.lon) * kx, y: (lat - origin.lat) * ky });
}

export function offsetCoordinate(
  origin: Coordinate,
  eastMeters: number,
  northMeters: number,
): Coordinate {
  const [lon, lat] = new CheapRuler(origin.lat, 'meters').offset(
    [origin.lon, origin.lat],
    eastMeters,
    northMeters,
  );
  return { lat, lon };
}

/** Douglas-Peucker simplification. The result is a subset of `line` that keeps both ends. */
export function simplifyLine(line: readonly Coordinate[], toleranceMeters: number): Coordinate[] {
  if (!line[0]) return [];
  const projectCoordinate = createProjection(line[0]);
  const points = line.map((coordinate) => ({ ...projectCoordinate(coordinate), coordinate }));
  return (simplify(points, toleranceMeters, true) as typeof points).map(
    (point) => point.coordinate,
  );
}
